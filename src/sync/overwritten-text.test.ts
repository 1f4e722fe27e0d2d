import { eraseBooks } from "@/storage/deleted-book-storage";
import { deleteRecords } from "@/storage/record-writes";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import {
    createSignedInDevice,
    createTestServer,
    editRecord,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

const HOUR_MS = 60 * 60 * 1000;

let server, phone, tablet;

beforeEach(async () => {
    // With timers frozen, a device syncs only when a test says so.
    jest.useFakeTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    tablet = await createSignedInDevice(server);
});

async function createSharedRecord(type, fields = {}) {
    const record = await createRecord(phone.database, type, fields);
    await syncDevices(phone, tablet);
    return record;
}

async function listNoteTexts(device) {
    return (await listLiveRecords(device.database, "note")).map((note) => note.text).sort();
}

describe("unsynced text that loses to a newer version", () => {
    async function editOnBothDevices(type, losingChanges, winningChanges) {
        await editRecord(phone, type, losingChanges);
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, type, winningChanges);
        await syncDevices(tablet, phone, tablet);
    }

    test("is kept as a second Note", async () => {
        const { id } = await createSharedRecord("note");

        await editOnBothDevices("note", { id, text: "Earlier" }, { id, text: "Later" });

        expect(await listNoteTexts(tablet)).toEqual(["Earlier", "Later"]);
    });

    test("is kept as a Note when it was a review", async () => {
        const { id } = await createSharedRecord("read");

        await editOnBothDevices("read", { id, review: "Wise and funny." }, { id, rating: 5 });

        expect(await listNoteTexts(tablet)).toEqual(["Wise and funny."]);
    });

    test("is not repeated when the winner contains it", async () => {
        const { id } = await createSharedRecord("read", { review: "Wise." });

        await editOnBothDevices("read", { id, rating: 4 }, { id, review: "Wise. Funny too." });

        expect(await listNoteTexts(tablet)).toEqual([]);
    });

    test("is kept when the winner is a tombstone", async () => {
        const { id } = await createSharedRecord("note");
        await editRecord(phone, "note", { id, text: "Edited" });
        server.clock.advanceTime(HOUR_MS);
        await tablet.database.write((transaction) => deleteRecords(transaction, "note", [id]));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Edited"]);
    });

    test("is discarded when its book was deleted forever", async () => {
        const book = await createSharedRecord("book");
        const { id } = await createSharedRecord("note", { bookId: book.id });
        await editRecord(phone, "note", { id, text: "Edited" });
        server.clock.advanceTime(HOUR_MS);
        await tablet.database.write((transaction) => eraseBooks(transaction, [book.id]));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual([]);
    });
});

describe("synced text that an unsynced edit replaces", () => {
    test("is kept as a Note when the editing device had not received it", async () => {
        const { id } = await createSharedRecord("read");
        await editRecord(phone, "read", { id, review: "Wise and funny." });
        await syncDevices(phone);
        server.clock.advanceTime(HOUR_MS);

        await editRecord(tablet, "read", { id, rating: 5 });
        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Wise and funny."]);
    });

    test("is discarded when the editing device had pushed it", async () => {
        const { id } = await createSharedRecord("note", { text: "Earlier" });

        await editRecord(phone, "note", { id, text: "Later" });
        await syncDevices(phone);

        expect(await listNoteTexts(phone)).toEqual(["Later"]);
    });

    test("is discarded when a new sign-in pulls it again", async () => {
        const { id } = await createSharedRecord("note", { text: "Earlier" });

        await editRecord(tablet, "note", { id, text: "Later" });
        await signInDevice(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Later"]);
    });

    test("is discarded when a restored server returns it", async () => {
        const { id } = await createSharedRecord("note", { text: "Earlier" });
        const restoreBackup = server.createBackup();
        await editRecord(tablet, "note", { id, text: "Later" });
        await syncDevices(tablet);
        restoreBackup();

        await syncDevices(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Later"]);
    });
});
