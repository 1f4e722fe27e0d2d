import { createFinishedBook } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { findBookDetail } from "./book-detail-storage";
import { saveRead } from "./read-storage";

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
