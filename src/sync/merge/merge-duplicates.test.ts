import { READER_CARD_ID } from "@/models/reader-card";
import { getLocalValue, setLocalValue } from "@/storage/local-value-storage";
import { getTimerValue } from "@/storage/reading-timer-storage";
import { createFinishedBook, createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import {
    createJpegBytes,
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    dropResponse,
    editRecord,
    freezeSyncTimers,
    loadRecord,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

const TIMER = { resumedAt: 1000, accumulatedMs: 0 };

let server, phone, tablet;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    tablet = await createSyncDevice(server);
});

async function countLoggedPages(device) {
    const sessions = await listLiveRecords(device.database, "session");
    return sessions.reduce((pageCount, { fromPos, toPos }) => pageCount + toPos - fromPos, 0);
}

describe("the same shelf name on two devices", () => {
    let olderShelf, newerShelf;

    beforeEach(async () => {
        await signInDevice(tablet);
        olderShelf = await createRecord(phone.database, "shelf", { name: "Book club" });
        newerShelf = await createRecord(tablet.database, "shelf", { name: "Book Club" });
    });

    test("becomes one shelf with the books of both", async () => {
        await createRecord(phone.database, "book", { shelfIds: [olderShelf.id] });
        await createRecord(tablet.database, "book", { title: "Emma", shelfIds: [newerShelf.id] });

        await syncDevices(tablet, phone, tablet);

        expect(await listLiveRecords(tablet.database, "shelf")).toEqual([olderShelf]);
        const books = await listLiveRecords(tablet.database, "book");
        expect(books.map((book) => book.shelfIds)).toEqual([[olderShelf.id], [olderShelf.id]]);
    });

    test("keeps an offline edit to a book that the merge moved", async () => {
        const { id } = await createRecord(tablet.database, "book", { shelfIds: [newerShelf.id] });
        await syncDevices(tablet);
        await editRecord(tablet, "book", { id, title: "Edited" });

        await syncDevices(phone, tablet, phone);

        expect(await loadRecord(phone, "book", id)).toMatchObject({ title: "Edited", shelfIds: [olderShelf.id] });
    });
});

describe("the same book started on two offline devices", () => {
    let olderRead, newerIds;

    beforeEach(async () => {
        const book = await createRecord(phone.database, "book");
        await syncDevices(phone);
        await signInDevice(tablet);
        olderRead = await createRecord(phone.database, "read", { bookId: book.id });
        const newerRead = await createRecord(tablet.database, "read", { bookId: book.id, rating: 4 });
        newerIds = { bookId: book.id, readId: newerRead.id };
        await createRecord(phone.database, "session", { bookId: book.id, readId: olderRead.id, toPos: 30 });
        await createRecord(tablet.database, "session", { ...newerIds, toPos: 50 });
    });

    test("has one open Read, the older, with the other's rating", async () => {
        await syncDevices(tablet, phone, tablet);

        expect(await listLiveRecords(tablet.database, "read")).toMatchObject([{ id: olderRead.id, rating: 4 }]);
    });

    test("counts no page twice", async () => {
        await syncDevices(tablet, phone, tablet);

        expect(await countLoggedPages(tablet)).toBe(50);
    });

    test("keeps progress that was logged offline after the merge", async () => {
        await syncDevices(tablet, phone);
        const { id } = await createRecord(tablet.database, "session", { ...newerIds, toPos: 80 });

        await syncDevices(tablet, phone);

        expect(await loadRecord(phone, "session", id)).toMatchObject({ readId: olderRead.id, fromPos: 50 });
    });

    test("never turns listened minutes into pages", async () => {
        await editRecord(tablet, "read", { id: newerIds.readId, format: "audio" });

        await syncDevices(tablet, phone);

        expect(await listLiveRecords(phone.database, "read")).toMatchObject([{ format: "print" }, { format: "audio" }]);
    });
});

describe("first sign-in with a book that the account already has", () => {
    async function signInTablet() {
        await syncDevices(phone);
        await signInDevice(tablet);
        await syncDevices(phone);
    }

    test("fills the account's empty fields and overwrites none", async () => {
        const { id } = await createRecord(phone.database, "book", { pageCount: 880, genres: ["Classics"] });
        await createRecord(tablet.database, "book", { pageCount: 904, publisher: "Penguin", genres: ["Literary"] });

        await signInTablet();

        expect(await listLiveRecords(phone.database, "book")).toMatchObject([
            { id, pageCount: 880, publisher: "Penguin", genres: ["Classics", "Literary"] },
        ]);
    });

    test.each(["read", "session", "quote", "note", "reviewCopy"])("keeps one of two equal %s records", async (type) => {
        for (const { database } of [phone, tablet]) {
            const { ids } = await createFinishedBook(database);
            for (const childType of ["session", "quote", "note", "reviewCopy"]) {
                await createRecord(database, childType, ids);
            }
        }

        await signInTablet();

        expect(await listLiveRecords(phone.database, type)).toHaveLength(1);
    });

    test("moves a Read that the account lacks, and with it the status", async () => {
        const { id } = await createRecord(phone.database, "book", { status: "want" });
        await createFinishedBook(tablet.database);

        await signInTablet();

        expect(await listLiveRecords(phone.database, "read")).toMatchObject([{ bookId: id }]);
        expect(await loadRecord(phone, "book", id)).toMatchObject({ status: "finished" });
    });

    test("counts the pages of two open Reads once", async () => {
        await createRecord(phone.database, "session", { ...(await createReadingBook(phone.database)).ids, toPos: 30 });
        await createRecord(tablet.database, "session", {
            ...(await createReadingBook(tablet.database)).ids,
            toPos: 50,
        });

        await signInTablet();

        expect(await countLoggedPages(phone)).toBe(50);
    });

    test("keeps a different review of the same Read as a Note", async () => {
        const { book } = await createFinishedBook(phone.database, {}, { review: "Wise." });
        await createFinishedBook(tablet.database, {}, { review: "Long." });

        await signInTablet();

        expect(await listLiveRecords(phone.database, "note")).toMatchObject([{ bookId: book.id, text: "Long." }]);
    });

    test("gives the account's book the local cover", async () => {
        const { id } = await createRecord(phone.database, "book");
        const cover = await tablet.services.coverStore.saveCover(createJpegBytes());
        await createRecord(tablet.database, "book", cover);

        await signInTablet();

        expect(await loadRecord(phone, "book", id)).toMatchObject(cover);
    });

    test("keeps the book on the Reader Card", async () => {
        const { id } = await createRecord(phone.database, "book");
        const localBook = await createRecord(tablet.database, "book");
        await createRecord(tablet.database, "readerCard", {
            id: READER_CARD_ID,
            coverBookIds: [localBook.id, null, null],
        });

        await signInTablet();

        expect(await loadRecord(phone, "readerCard", READER_CARD_ID)).toMatchObject({ coverBookIds: [id, null, null] });
    });

    test("keeps a running timer", async () => {
        const { id } = await createRecord(phone.database, "book");
        const { book } = await createReadingBook(tablet.database);
        await tablet.database.write((transaction) => setLocalValue(transaction, getTimerValue(book.id), TIMER));

        await signInTablet();

        expect(await getLocalValue(tablet.database.connection, getTimerValue(id))).toEqual(TIMER);
    });

    test("still merges when the first sync was interrupted", async () => {
        await createRecord(phone.database, "book");
        await createRecord(tablet.database, "book");
        dropResponse(tablet, "/sync/pull");

        await signInTablet();
        await syncDevices(tablet);

        expect(await listLiveRecords(tablet.database, "book")).toHaveLength(1);
    });

    test("leaves a second edition that is added after sign-in", async () => {
        await createRecord(phone.database, "book");
        await signInTablet();

        await createRecord(tablet.database, "book", { format: "audio" });
        await syncDevices(tablet, phone);

        expect(await listLiveRecords(phone.database, "book")).toHaveLength(2);
    });
});
