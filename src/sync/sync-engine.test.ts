import { insertRecords } from "@/storage/record-writes";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import {
    countUnsynced,
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    getPhase,
    listServerRecords,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";
import { failStatements } from "@tests/support/test-device";

const MINUTE_MS = 60_000;

let server, phone;

beforeEach(async () => {
    jest.useFakeTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    await jest.advanceTimersByTimeAsync(1000);
    phone.transport.fetch.mockClear();
});

afterEach(() => jest.restoreAllMocks());

function recordProgress(device) {
    const progressList = [];
    device.account.subscribe(() => progressList.push(device.account.getState().status?.progress));
    return () => progressList.filter(Boolean);
}

function createBooks(bookCount) {
    const books = Array.from({ length: bookCount }, (_, index) => ({ title: `Volume ${index}` }));
    return phone.database.write((transaction) => insertRecords(transaction, "book", books));
}

test("a write reaches another device within a second, unprompted", async () => {
    const tablet = await createSignedInDevice(server);

    await createRecord(phone.database, "book");
    await jest.advanceTimersByTimeAsync(1000);

    expect(await listLiveRecords(tablet.database, "book")).toHaveLength(1);
});

test("an idle device makes no request", async () => {
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    expect(phone.transport.fetch).not.toHaveBeenCalled();
});

test("simultaneous requests share one sync", async () => {
    await Promise.all([phone.account.requestSync(), phone.account.requestSync(), phone.account.requestSync()]);

    expect(phone.transport.fetch).toHaveBeenCalledTimes(1);
});

test("a request times out at 15 seconds", async () => {
    server.switches.delayMs = MINUTE_MS;
    phone.account.requestSync();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(getPhase(phone)).toBe("syncing");
    await jest.advanceTimersByTimeAsync(1);
    expect(getPhase(phone)).toBe("waiting");
});

test("a local write does not wait for a slow request", async () => {
    server.switches.delayMs = MINUTE_MS;
    phone.account.requestSync();
    await jest.advanceTimersByTimeAsync(1000);

    await createRecord(phone.database, "book");

    expect(await listLiveRecords(phone.database, "book")).toHaveLength(1);
});

test("retries double their delay", async () => {
    jest.spyOn(Math, "random").mockReturnValue(0);
    const startTime = Date.now();
    const requestTimes = [];
    phone.transport.fetch.mockImplementation(async () => {
        requestTimes.push(Date.now() - startTime);
        return new Response("Bad Gateway", { status: 502 });
    });

    await syncDevices(phone);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(requestTimes).toEqual([0, 2000, 6000, 14_000, 30_000]);
});

test("a change made during an outage is sent by a retry", async () => {
    server.switches.isOffline = true;
    await createRecord(phone.database, "book");
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    server.switches.isOffline = false;
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(await listServerRecords(server)).toHaveLength(1);
});

test("a closed WebSocket is opened again", async () => {
    const [, handlers] = phone.transport.openSocket.mock.lastCall;

    handlers.onClose(1006);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.transport.openSocket).toHaveBeenCalledTimes(2);
});

test("a page that could not be stored is pulled again", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const tablet = await createSignedInDevice(server);
    await createRecord(phone.database, "book");
    const failure = failStatements(tablet, /insert into "book_tags"/);
    await syncDevices(phone, tablet);
    expect(getPhase(tablet)).toBe("failed");

    failure.mockRestore();
    await syncDevices(tablet);

    expect(await listLiveRecords(tablet.database, "book")).toHaveLength(1);
});

describe("a 401", () => {
    beforeEach(async () => {
        await createRecord(phone.database, "book");
        server.switches.isUnauthorized = true;
        await syncDevices(phone);
    });

    test("keeps the change pending", async () => {
        expect(getPhase(phone)).toBe("unauthorized");
        expect(await countUnsynced(phone)).toMatchObject({ pendingCount: 1 });
    });

    test("is not retried", async () => {
        await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

        expect(phone.transport.fetch).toHaveBeenCalledTimes(1);
    });

    test("ends with the next sign-in, which sends the change", async () => {
        server.switches.isUnauthorized = false;

        await signInDevice(phone);

        expect(await listServerRecords(server)).toHaveLength(1);
    });
});

describe("a library of several batches", () => {
    test("reports the progress of its push", async () => {
        await createBooks(600);
        const listProgress = recordProgress(phone);

        await syncDevices(phone);

        expect(listProgress()).toEqual([
            { step: "push", completedCount: 0, totalCount: 600 },
            { step: "push", completedCount: 500, totalCount: 600 },
        ]);
    });

    test("is pulled whole, with progress", async () => {
        await createBooks(600);
        await syncDevices(phone);
        const tablet = await createSyncDevice(server);
        const listProgress = recordProgress(tablet);

        await signInDevice(tablet);

        expect(await listLiveRecords(tablet.database, "book")).toHaveLength(600);
        expect(listProgress()).toEqual([{ step: "pull", completedCount: 500, totalCount: null }]);
    });
});
