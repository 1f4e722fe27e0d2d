import { eraseBooks, setBooksDeleted } from "@/storage/deleted-book-storage";
import { deleteRead } from "@/storage/read-storage";
import { deleteRecords, updateRecord } from "@/storage/record-writes";
import { books } from "@/storage/schema/books";
import { dumpLibrary, exportDevice, openBackup, restoreDevice } from "@tests/support/backups";
import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { previewRestore } from "./restore-preview";

// Both devices start with the same book and open Read, and share a clock, so a later statement is a later version.
let source, target, book, read;

beforeEach(async () => {
    source = await createTestDevice();
    target = await createTestDevice({ services: { clock: source.clock } });
    ({ book, read } = await createReadingBook(source.database));
    await mergeSource();
});

async function mergeSource(options) {
    await restoreDevice(target, await exportDevice(source), options);
}

function editBook(device, fields) {
    return device.database.write((transaction) => updateRecord(transaction, "book", { id: book.id, ...fields }));
}

function listTargetRecords(type) {
    return listLiveRecords(target.database, type);
}

test("marks restored rows dirty", async () => {
    expect(await target.database.connection.select().from(books)).toMatchObject([{ isDirty: true }]);
});

test("keeps a book that only the device has", async () => {
    await createRecord(target.database, "book", { title: "Passing" });

    await mergeSource();

    expect(await listTargetRecords("book")).toMatchObject([{ title: "Middlemarch" }, { title: "Passing" }]);
});

test("keeps a later edit on the device", async () => {
    await editBook(source, { title: "Earlier" });
    await editBook(target, { title: "Later" });

    await mergeSource();

    expect(await listTargetRecords("book")).toMatchObject([{ title: "Later" }]);
});

test("takes a later edit from the backup with its timestamp", async () => {
    await editBook(target, { title: "Earlier" });
    await editBook(source, { title: "Later" });

    await mergeSource();

    expect(await listTargetRecords("book")).toEqual(await listLiveRecords(source.database, "book"));
});

test("takes a later deletion from the backup", async () => {
    await source.database.write((transaction) => setBooksDeleted(transaction, [book.id], true));

    await mergeSource();

    expect(await listTargetRecords("book")).toEqual([]);
});

test("changes nothing when repeated", async () => {
    const expected = await dumpLibrary(target);

    await mergeSource({ shouldUndelete: true });

    expect(await dumpLibrary(target)).toEqual(expected);
});

test("leaves a book that was deleted since the backup deleted", async () => {
    await editBook(target, { deleted: true });

    await mergeSource();

    expect(await listTargetRecords("book")).toEqual([]);
});

test("undeletes an erased book and its Read as versions later than their tombstones", async () => {
    await target.database.write((transaction) => eraseBooks(transaction, [book.id]));
    const [tombstone] = (await dumpLibrary(target)).records.book;
    target.clock.advanceTime(-60_000);

    await mergeSource({ shouldUndelete: true });

    expect(await listTargetRecords("book")).toMatchObject([
        { title: "Middlemarch", updatedAt: tombstone.updatedAt + 1 },
    ]);
    expect(await listTargetRecords("read")).toMatchObject([{ id: read.id }]);
});

test("keeps the later edits of a book that it brings back from Recently deleted", async () => {
    await editBook(target, { title: "Edited", deleted: true });

    await mergeSource({ shouldUndelete: true });

    expect(await listTargetRecords("book")).toMatchObject([{ title: "Edited" }]);
});

test("moves a book back to Reading when it undeletes the open Read", async () => {
    await target.database.write((transaction) => deleteRead(transaction, read.id));

    await mergeSource({ shouldUndelete: true });

    expect(await listTargetRecords("book")).toMatchObject([{ status: "reading" }]);
});

test("adds no quote to a book that stays erased", async () => {
    await createRecord(source.database, "quote", { bookId: book.id });
    await target.database.write((transaction) => eraseBooks(transaction, [book.id]));

    await mergeSource();

    expect(await listTargetRecords("quote")).toEqual([]);
});

test("adds no Session to a Read that stays deleted", async () => {
    await createRecord(source.database, "session", { bookId: book.id, readId: read.id });
    await target.database.write((transaction) => deleteRead(transaction, read.id));

    await mergeSource();

    expect(await listTargetRecords("session")).toEqual([]);
});

test("leaves one open Read when each side has its own", async () => {
    await createRecord(source.database, "read", { bookId: book.id });

    await mergeSource();

    expect(await listTargetRecords("read")).toMatchObject([{ id: read.id }]);
});

test("finishes a book whose Read was finished in the backup, although the device edited the book later", async () => {
    await source.database.write((transaction) =>
        updateRecord(transaction, "read", { id: read.id, outcome: "finished" }),
    );
    await editBook(target, { title: "Edited" });

    await mergeSource();

    expect(await listTargetRecords("book")).toMatchObject([{ title: "Edited", status: "finished" }]);
});

test("previews what is added, updated, removed and deleted since", async () => {
    const note = await createRecord(source.database, "note", { bookId: book.id });
    const shelf = await createRecord(source.database, "shelf");
    await mergeSource();
    await createRecord(source.database, "quote", { bookId: book.id });
    await editBook(source, { title: "Edited" });
    await source.database.write((transaction) => deleteRecords(transaction, "note", [note.id]));
    await target.database.write((transaction) => deleteRecords(transaction, "shelf", [shelf.id]));

    const preview = await previewRestore(target.database.connection, await openBackup(await exportDevice(source)));

    expect(preview.mergeSummary).toEqual({
        added: "1 quote",
        updated: "1 book",
        removed: "1 note",
        deletedSince: "1 shelf",
    });
});
