import { getGoalId } from "@/models/goal";
import { READER_CARD_ID } from "@/models/reader-card";
import { findBookDetail } from "@/storage/book-detail-storage";
import { deleteRecords, insertRecords, putRecords } from "@/storage/record-writes";
import { listSessionDates } from "@/storage/session-storage";
import { listRejectedChanges } from "@/storage/unsynced-storage";
import {
    buildRecord,
    createFinishedBook,
    createReadingBook,
    createRecord,
    listLiveRecords,
} from "@tests/support/factories";
import {
    countUnsynced,
    createSharedRecord,
    createSignedInDevice,
    createTestServer,
    dropResponse,
    editRecord,
    freezeSyncTimers,
    interceptResponse,
    listServerRecords,
    loadRecord,
    syncDevices,
} from "@tests/support/sync-devices";

import { encodeRecord } from "./record-codec";

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

let server, phone, tablet;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    tablet = await createSignedInDevice(server);
});

describe("clocks", () => {
    test("an edit on a slow clock wins over the version that it replaced", async () => {
        const { id } = await createSharedRecord([phone, tablet], "book");
        tablet.setClockSkew(-DAY_MS);

        await editRecord(tablet, "book", { id, title: "Edited" });
        await syncDevices(tablet, phone);

        expect(await loadRecord(phone, "book", id)).toMatchObject({ title: "Edited" });
    });

    test("an edit on a clock over 5 minutes ahead is restamped to the server's time and delivered", async () => {
        phone.setClockSkew(DAY_MS);

        const { id } = await createSharedRecord([phone, tablet], "book");

        expect((await loadRecord(tablet, "book", id)).updatedAt).toBeLessThan(server.clock.getTime());
    });

    test("a measured clock offset lets the later of two edits win", async () => {
        tablet.setClockSkew(-DAY_MS);
        const { id } = await createSharedRecord([phone, tablet], "book");

        await editRecord(phone, "book", { id, title: "Earlier" });
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, "book", { id, title: "Later" });
        await syncDevices(phone, tablet, phone);

        expect(await loadRecord(phone, "book", id)).toMatchObject({ title: "Later" });
    });

    test("equal timestamps are decided by changeId on every device", async () => {
        const putVersion = (device, fields) =>
            device.database.write((transaction) =>
                putRecords(transaction, "book", [buildRecord("book", fields)], "local"),
            );
        await putVersion(phone, { changeId: "a", title: "Lesser" });
        await putVersion(tablet, { changeId: "b", title: "Greater" });

        await syncDevices(phone, tablet, phone);

        expect(await loadRecord(phone, "book", "book")).toMatchObject({ title: "Greater" });
        expect(await loadRecord(tablet, "book", "book")).toMatchObject({ title: "Greater" });
    });
});

describe("networks", () => {
    test("a late upload reaches a device that pulled after the edit was made", async () => {
        const { id } = await createRecord(phone.database, "book");
        server.clock.advanceTime(HOUR_MS);
        await createRecord(tablet.database, "shelf");
        await syncDevices(tablet, tablet);

        await syncDevices(phone, tablet);

        expect(await loadRecord(tablet, "book", id)).toMatchObject({ title: "Middlemarch" });
    });

    test("an edit during a push is pushed too", async () => {
        const { id } = await createRecord(phone.database, "book");
        interceptResponse(phone, "/sync/push", () => editRecord(phone, "book", { id, title: "Edited" }));

        await syncDevices(phone, tablet);

        expect(await loadRecord(tablet, "book", id)).toMatchObject({ title: "Edited" });
    });

    test("the sync after a lost response changes nothing on the server", async () => {
        await createRecord(phone.database, "note");
        dropResponse(phone, "/sync/push");
        await syncDevices(phone);
        const storedRecords = await listServerRecords(server);
        expect(await countUnsynced(phone)).toMatchObject({ pendingCount: 1 });

        await syncDevices(phone);

        expect(await listServerRecords(server)).toEqual(storedRecords);
        expect(await countUnsynced(phone)).toMatchObject({ pendingCount: 0 });
    });

    test("a stale push stores the winning version", async () => {
        const { id } = await createSharedRecord([phone, tablet], "book");
        await editRecord(phone, "book", { id, title: "Earlier" });
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, "book", { id, title: "Later" });
        interceptResponse(phone, "/sync/pull", () => syncDevices(tablet));

        await syncDevices(phone);

        expect(await loadRecord(phone, "book", id)).toMatchObject({ title: "Later" });
    });

    test("a device uploads what a restored server lost", async () => {
        const restoreBackup = server.createBackup();
        const book = await createSharedRecord([phone, tablet], "book");
        restoreBackup();

        await syncDevices(tablet);

        expect(await listServerRecords(server)).toEqual([encodeRecord("book", book)]);
    });

    test("a restored server does not bring back a note that another device deleted", async () => {
        const restoreBackup = server.createBackup();
        const { id } = await createSharedRecord([phone, tablet], "note");
        await phone.database.write((transaction) => deleteRecords(transaction, "note", [id]));
        restoreBackup();

        await syncDevices(phone, tablet);

        expect(await listLiveRecords(tablet.database, "note")).toEqual([]);
    });

    test("no push of long notes exceeds the server's 5 MB", async () => {
        const notes = Array(40).fill({ bookId: "book", date: "2026-01-01", text: "本".repeat(50_000) });
        await phone.database.write((transaction) => insertRecords(transaction, "note", notes));
        const bodySizes = [];
        phone.transport.fetch.mockImplementation(async (request) => {
            bodySizes.push((await request.clone().arrayBuffer()).byteLength);
            return server.fetch(request);
        });

        await syncDevices(phone);

        expect(await listServerRecords(server)).toHaveLength(40);
        expect(Math.max(...bodySizes)).toBeLessThan(5_000_000);
    });
});

describe("a refused record", () => {
    const OVERSIZED_FIELDS = { unknownFields: { padding: "x".repeat(300_000) } };

    test("stays local and is listed with its reason", async () => {
        const { id } = await createSharedRecord([phone, tablet], "book", OVERSIZED_FIELDS);

        expect(await countUnsynced(phone)).toEqual({ pendingCount: 0, rejectedCount: 1 });
        expect(await listRejectedChanges(phone.database.connection)).toEqual([
            { type: "book", id, syncError: "record_too_large", book: { id, title: "Middlemarch" } },
        ]);
    });

    test("blocks no other record", async () => {
        await createRecord(phone.database, "book", { id: "invalid id" });

        const { id } = await createSharedRecord([phone, tablet], "book");

        expect(await listLiveRecords(tablet.database, "book")).toMatchObject([{ id }]);
    });

    test("is sent again after an edit", async () => {
        const { id } = await createSharedRecord([phone, tablet], "book", OVERSIZED_FIELDS);

        await editRecord(phone, "book", { id, unknownFields: null });
        await syncDevices(phone);

        expect(await listServerRecords(server)).toMatchObject([{ id }]);
    });
});

describe("order of arrival", () => {
    test("a new device overwrites neither the Reader Card nor the Goal", async () => {
        const card = await createSharedRecord([phone, tablet], "readerCard", {
            id: READER_CARD_ID,
            handle: "nightreader",
        });
        const goal = await createSharedRecord([phone, tablet], "goal", {
            id: getGoalId(2026),
            year: 2026,
            targetBookCount: 40,
        });

        await createSignedInDevice(server);

        expect(await listServerRecords(server)).toEqual([encodeRecord("readerCard", card), encodeRecord("goal", goal)]);
    });

    test("a Read that arrives before its book gives the book its rating", async () => {
        await createSharedRecord([phone, tablet], "read", { bookId: "late", outcome: "finished", rating: 4 });

        await createSharedRecord([phone, tablet], "book", { id: "late" });

        expect(await findBookDetail(tablet.database.connection, "late")).toMatchObject({ rating: 4 });
    });

    test("a Session that arrives after its book was deleted is not counted", async () => {
        const { book, ids } = await createReadingBook(phone.database);
        await syncDevices(phone, tablet);
        await editRecord(tablet, "book", { id: book.id, deleted: true });

        await createSharedRecord([phone, tablet], "session", ids);

        expect(await listSessionDates(tablet.database.connection)).toEqual([]);
    });

    test("an old version from a backup loses to the newer edit", async () => {
        const oldBook = await createSharedRecord([phone, tablet], "book");
        await editRecord(tablet, "book", { id: oldBook.id, title: "Edited" });
        await syncDevices(tablet);

        await phone.database.write((transaction) => putRecords(transaction, "book", [oldBook], "local"));
        await syncDevices(phone);

        expect(await loadRecord(phone, "book", oldBook.id)).toMatchObject({ title: "Edited" });
    });
});

describe("Recently deleted", () => {
    let book;

    beforeEach(async () => {
        ({ book } = await createFinishedBook(phone.database));
        await editRecord(phone, "book", { id: book.id, deleted: true });
        await syncDevices(phone, tablet);
    });

    test("is erased on every device after 30 days", async () => {
        server.clock.advanceTime(31 * DAY_MS);

        await syncDevices(phone, tablet);

        expect(await loadRecord(tablet, "book", book.id)).toMatchObject({ isErased: true, title: "" });
    });

    test("does not erase a book that another device recovered", async () => {
        await editRecord(tablet, "book", { id: book.id, deleted: false });
        await syncDevices(tablet);
        server.clock.advanceTime(31 * DAY_MS);

        await syncDevices(phone);

        expect(await loadRecord(phone, "book", book.id)).toMatchObject({ deleted: false });
    });

    test("is not erased early by a fast clock", async () => {
        phone.setClockSkew(60 * DAY_MS);

        await syncDevices(phone);

        expect(await loadRecord(phone, "book", book.id)).toMatchObject({ isErased: false });
    });
});
