import { eraseBooks } from "@/storage/deleted-book-storage";
import { putRecords } from "@/storage/record-writes";
import { createFinishedBook, listLiveRecords } from "@tests/support/factories";
import {
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

test("keeps the account's copy of a restored book that was erased before the first sign-in", async () => {
    jest.useFakeTimers();
    const server = createTestServer();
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
