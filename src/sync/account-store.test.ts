import { createSyncApi } from "@/api/sync-api";
import { setLocalValue } from "@/storage/local-value-storage";
import { listRecords } from "@/storage/record-queries";
import { localValues } from "@/storage/schema/local-values";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import {
    countUnsynced,
    createCredentials,
    createJpegBytes,
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    editRecord,
    freezeSyncTimers,
    getPhase,
    interceptResponse,
    listServerRecords,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

import { belongsToOtherAccount } from "./library-ownership";

const OTHER_EMAIL = "other@example.com";

let server, phone, book;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSyncDevice(server);
    book = await createRecord(phone.database, "book", await phone.services.coverStore.saveCover(createJpegBytes()));
    await signInDevice(phone);
});

test("a missing token asks for a sign-in", async () => {
    await phone.services.tokenStore.deleteToken();

    await phone.account.loadAccount();

    expect(getPhase(phone)).toBe("unauthorized");
});

test("an unreadable keychain asks for a sign-in", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest.spyOn(phone.services.tokenStore, "getToken").mockRejectedValue(new Error("Could not decrypt the value"));

    await phone.account.loadAccount();

    expect(getPhase(phone)).toBe("unauthorized");
});

describe("sign-out", () => {
    test("revokes the token", async () => {
        const api = createSyncApi(server, await phone.services.tokenStore.getToken());

        await phone.account.signOut("keep");

        expect(await phone.services.tokenStore.getToken()).toBeNull();
        await expect(api.pullRecords(0, null)).rejects.toMatchObject({ code: "unauthorized" });
    });

    test("works offline", async () => {
        server.switches.isOffline = true;

        await phone.account.signOut("keep");

        expect(phone.account.getState()).toEqual({ kind: "signedOut" });
    });

    test("ends all requests", async () => {
        await phone.account.signOut("keep");
        jest.clearAllMocks();

        await createRecord(phone.database, "note");
        phone.account.resumeSync();
        await jest.advanceTimersByTimeAsync(600_000);

        expect(phone.transport.fetch).not.toHaveBeenCalled();
        expect(phone.transport.openSocket).not.toHaveBeenCalled();
    });

    test("leaves later edits for the next sign-in", async () => {
        await phone.account.signOut("keep");
        await editRecord(phone, "book", { id: book.id, title: "Edited" });

        await signInDevice(phone);

        expect(await listServerRecords(server)).toMatchObject([{ data: { title: "Edited" } }]);
    });
});

describe("sign-out that removes the local copy", () => {
    test("leaves no record, tombstone, local value or cover", async () => {
        await phone.database.write((transaction) => setLocalValue(transaction, { key: "draft" }, "Private"));

        await phone.account.signOut("remove");

        expect(await listRecords(phone.database.connection, "book")).toEqual([]);
        expect(await phone.database.connection.select().from(localValues)).toEqual([]);
        expect(await phone.services.coverStore.listCoverPaths()).toEqual([]);
    });

    test("leaves the account's library for the next sign-in", async () => {
        await phone.account.signOut("remove");

        await signInDevice(phone);

        expect(await listLiveRecords(phone.database, "book")).toEqual([book]);
    });

    test("discards a cover that was being downloaded", async () => {
        const tablet = await createSyncDevice(server);
        interceptResponse(tablet, "/covers/", () => tablet.account.signOut("remove"));

        await signInDevice(tablet);

        expect(await tablet.services.coverStore.listCoverPaths()).toEqual([]);
    });
});

describe("sign-in to a different account", () => {
    test.each([
        [OTHER_EMAIL, true],
        ["reader@example.com", false],
    ])("as %s needs consent: %s", async (email, expected) => {
        await phone.account.signOut("keep");
        const { account } = await createCredentials(server, email);

        expect(await belongsToOtherAccount(phone.database.connection, account)).toBe(expected);
    });

    test("uploads every record and cover", async () => {
        await signInDevice(phone, OTHER_EMAIL);

        const tablet = await createSignedInDevice(server, OTHER_EMAIL);

        expect(await listLiveRecords(tablet.database, "book")).toEqual([book]);
    });

    test("discards the old cursor", async () => {
        const tablet = await createSignedInDevice(server, OTHER_EMAIL);
        const shelf = await createRecord(tablet.database, "shelf");
        await syncDevices(tablet, phone);

        await signInDevice(phone, OTHER_EMAIL);

        expect(await listLiveRecords(phone.database, "shelf")).toEqual([shelf]);
    });

    test("discards a late response from the old account", async () => {
        const tablet = await createSyncDevice(server);
        interceptResponse(tablet, "/sync/pull", () => signInDevice(tablet, OTHER_EMAIL));

        await signInDevice(tablet);

        expect(await listLiveRecords(tablet.database, "book")).toEqual([]);
    });
});

describe("account deletion", () => {
    test("removes the server's data and keeps the local copy", async () => {
        await phone.account.deleteAccount();

        expect(await listServerRecords(server)).toEqual([]);
        expect(await listLiveRecords(phone.database, "book")).toEqual([book]);
    });

    test("marks the book and its cover unsynced", async () => {
        await phone.account.deleteAccount();

        expect(await countUnsynced(phone)).toMatchObject({ pendingCount: 2 });
    });

    test("makes the next sign-in with the same address need consent", async () => {
        await phone.account.deleteAccount();
        const { account } = await createCredentials(server);

        expect(await belongsToOtherAccount(phone.database.connection, account)).toBe(true);
    });

    test("stays signed in when the server is unreachable", async () => {
        server.switches.isOffline = true;

        await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: "unreachable" });

        expect(phone.account.getState().kind).toBe("signedIn");
    });

    test("asks the other devices to sign in again", async () => {
        const tablet = await createSignedInDevice(server);
        await jest.advanceTimersByTimeAsync(1000);

        await phone.account.deleteAccount();
        await jest.advanceTimersByTimeAsync(1000);

        expect(getPhase(tablet)).toBe("unauthorized");
    });
});
