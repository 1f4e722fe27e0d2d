import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { findBookDetail } from "./book-detail-storage";
import { finishRead, reopenRead, restoreRead, saveRead } from "./read-storage";

async function addPastRead(fields) {
    const { database } = await createTestDevice();
    const { book } = await createFinishedBook(database, {}, { finishedAt: "2026-03-01", rating: 4 });
    const entry = { bookId: book.id, fields: { outcome: "finished", format: "print", ...fields } };
    await database.write((transaction) => saveRead(transaction, entry));
    return findBookDetail(database.connection, book.id);
}

test("orders an undated past read before the existing reads", async () => {
    const { reads } = await addPastRead({});

    expect(reads).toMatchObject([
        { finishedAt: null, readIndex: 0, isReread: false },
        { finishedAt: "2026-03-01", readIndex: 1, isReread: true },
    ]);
});

test("keeps the book's rating and status when an undated past read is added", async () => {
    expect(await addPastRead({ outcome: "dnf" })).toMatchObject({ rating: 4, book: { status: "finished" } });
});

test("takes the book's rating from a past read with a later date", async () => {
    expect(await addPastRead({ finishedAt: "2026-05-01", rating: 5 })).toMatchObject({ rating: 5 });
});

describe("reopening a finished read", () => {
    let database, bookId, snapshot;

    beforeEach(async () => {
        ({ database } = await createTestDevice());
        const { ids } = await createReadingBook(database);
        bookId = ids.bookId;
        await createRecord(database, "session", { ...ids, date: TODAY, toPos: 100 });
        const fields = { outcome: "finished", finishedAt: TODAY };
        await database.write((transaction) =>
            finishRead(transaction, { ...ids, fields, finalSession: { date: TODAY, toPos: 400 } }),
        );
        snapshot = await database.write((transaction) => reopenRead(transaction, { ...ids, status: "reading" }));
    });

    test("removes the pages that finishing logged", async () => {
        expect((await findBookDetail(database.connection, bookId)).sessions).toMatchObject([{ toPos: 100 }]);
    });

    test("can be undone", async () => {
        await database.write((transaction) => restoreRead(transaction, snapshot));

        expect(await findBookDetail(database.connection, bookId)).toMatchObject({
            book: { status: "finished" },
            reads: [{ finishedAt: TODAY }],
            sessions: [{ toPos: 100 }, { toPos: 400 }],
        });
    });
});
