import { eraseBooks } from "@/storage/deleted-book-storage";
import { putRecords } from "@/storage/record-writes";
import { exportDevice, restoreDevice } from "@tests/support/backups";
import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import {
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    freezeSyncTimers,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

let server;

beforeEach(() => {
    freezeSyncTimers();
    server = createTestServer();
});

test("keeps the account's copy of a restored book that was erased before the first sign-in", async () => {
    const tablet = await createSignedInDevice(server);
    const { book, read } = await createFinishedBook(tablet.database);
    await syncDevices(tablet);
    const phone = await createSyncDevice(server);
    await phone.database.write(async (transaction) => {
        await putRecords(transaction, "book", [book], "local");
        await putRecords(transaction, "read", [read], "local");
        await eraseBooks(transaction, [book.id]);
    });

    await signInDevice(phone);
    await syncDevices(phone, tablet);

    expect(await listLiveRecords(tablet.database, "book")).toEqual([book]);
    expect(await listLiveRecords(tablet.database, "read")).toEqual([read]);
});

test("pulls from the start after a backup has replaced the library", async () => {
    const phone = await createSignedInDevice(server);
    await createRecord(phone.database, "shelf");
    const backupBytes = await exportDevice(phone);
    const book = await createRecord(phone.database, "book");
    await syncDevices(phone, phone);
    await phone.account.signOut("keep");
    await restoreDevice(phone, backupBytes, { mode: "replace" });

    await signInDevice(phone);

    expect(await listLiveRecords(phone.database, "book")).toEqual([book]);
});
