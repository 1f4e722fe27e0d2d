import { createRecord } from "@tests/support/factories";
import {
    countUnsynced,
    createJpegBytes,
    createSignedInDevice,
    createTestServer,
    editRecord,
    freezeSyncTimers,
    getPhase,
    interceptResponse,
    listServerRecords,
    loadRecord,
    syncDevices,
} from "@tests/support/sync-devices";

let server, phone, tablet;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    tablet = await createSignedInDevice(server);
});

async function createBookWithCover(bytes = createJpegBytes()) {
    return createRecord(phone.database, "book", await phone.services.coverStore.saveCover(bytes));
}

async function readCover(device, bookId) {
    const { coverLocalPath } = await loadRecord(device, "book", bookId);
    return coverLocalPath && device.services.coverStore.readCover(coverLocalPath);
}

function listRequestMethods(device) {
    return device.transport.fetch.mock.calls.map(([request]) => request.method);
}

test("a replaced cover reaches the other device", async () => {
    const { id } = await createBookWithCover();
    await syncDevices(phone, tablet);

    await editRecord(phone, "book", { id, ...(await phone.services.coverStore.saveCover(createJpegBytes(2))) });
    await syncDevices(phone, tablet);

    expect(await readCover(tablet, id)).toEqual(createJpegBytes(2));
});

test("coverHash is pushed, and coverLocalPath is not", async () => {
    const { coverHash } = await createBookWithCover();

    await syncDevices(phone);

    const [{ data }] = await listServerRecords(server);
    expect(data).toMatchObject({ coverHash });
    expect(data).not.toHaveProperty("coverLocalPath");
});

test("a cover that was not uploaded yet is downloaded by a later sync", async () => {
    const { id } = await createBookWithCover();
    interceptResponse(phone, "/sync/push", () => syncDevices(tablet));
    await syncDevices(phone);
    expect(await readCover(tablet, id)).toBeNull();

    await syncDevices(tablet);

    expect(await readCover(tablet, id)).toEqual(createJpegBytes());
});

test("an edit to another field transfers no cover", async () => {
    const { id } = await createBookWithCover();
    await syncDevices(phone, tablet);
    await editRecord(phone, "book", { id, title: "Edited" });
    await syncDevices(phone);
    tablet.transport.fetch.mockClear();

    await syncDevices(tablet);

    expect(listRequestMethods(tablet)).toEqual(["GET"]);
});

test("a restored server gets its covers back", async () => {
    const restoreBackup = server.createBackup();
    const { id } = await createBookWithCover();
    await syncDevices(phone);
    restoreBackup();

    await syncDevices(phone, tablet);

    expect(await readCover(tablet, id)).toEqual(createJpegBytes());
});

test("a restored server that lost only a cover gets it back", async () => {
    const { id } = await createBookWithCover();
    let restoreBackup;
    interceptResponse(phone, "/sync/push", () => (restoreBackup = server.createBackup()));
    await syncDevices(phone);
    restoreBackup();

    await syncDevices(phone, tablet);

    expect(await readCover(tablet, id)).toEqual(createJpegBytes());
});

test("a server that is restored between two uploads gets both covers", async () => {
    await createBookWithCover(createJpegBytes(1));
    await createBookWithCover(createJpegBytes(2));
    interceptResponse(phone, "/sync/push", () => interceptResponse(phone, "/covers/", server.createBackup()));

    await syncDevices(phone, tablet);

    expect(await tablet.services.coverStore.listCoverPaths()).toHaveLength(2);
});

test("a file that does not match its hash is counted as refused and does not fail the sync", async () => {
    const { id } = await createBookWithCover();
    await editRecord(phone, "book", { id, coverHash: "0".repeat(64) });

    await syncDevices(phone);

    expect(getPhase(phone)).toBe("synced");
    expect(await countUnsynced(phone)).toEqual({ pendingCount: 0, rejectedCount: 1 });
});

test("a cover whose file is missing does not stay pending", async () => {
    const { coverLocalPath } = await createBookWithCover();
    await phone.services.coverStore.deleteCover(coverLocalPath);

    await syncDevices(phone);

    expect(await countUnsynced(phone)).toEqual({ pendingCount: 0, rejectedCount: 0 });
});

test("an edit is pushed before the remaining covers", async () => {
    await createBookWithCover(createJpegBytes(1));
    await createBookWithCover(createJpegBytes(2));
    let nextSync;
    interceptResponse(phone, "/covers/", async () => {
        await createRecord(phone.database, "note");
        nextSync = phone.account.requestSync();
    });

    await syncDevices(phone);
    await nextSync;

    expect(listRequestMethods(phone).slice(-2)).toEqual(["POST", "PUT"]);
});
