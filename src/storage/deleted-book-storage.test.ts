import { createEntryValues } from "@/models/entry-form";
import { buildRecord, createRecord } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import {
    eraseBooks,
    eraseExpiredBooks,
    eraseExpiredUnsyncedBooks,
    listDeletedBooks,
    setBooksDeleted,
} from "./deleted-book-storage";
import { listDrafts, setDraft } from "./journal/draft-storage";
import { getLocalValue, setLocalValue } from "./local-value-storage";
import { getTimerValue } from "./reading-timer-storage";
import { putRecords } from "./record-writes";

const DAY_MS = 86_400_000;
const TIMER = { resumedAt: null, accumulatedMs: 60_000 };

let database;
let clock;

beforeEach(async () => {
    ({ database, clock } = await createTestDevice());
});

async function createBookWithLocalValues() {
    const { id: bookId } = await createRecord(database, "book");
    const values = createEntryValues(TODAY, { bookId, text: "Half a thought" });
    await database.write(async (transaction) => {
        await setLocalValue(transaction, getTimerValue(bookId), TIMER);
        await setDraft(transaction, bookId, { kind: "review", entryId: bookId, isNew: true, values });
    });
    return bookId;
}

async function loadLocalValues(bookId) {
    const drafts = await listDrafts(database.connection);
    return {
        timer: await getLocalValue(database.connection, getTimerValue(bookId)),
        draftCount: drafts.filter((draft) => draft.values.bookId === bookId).length,
    };
}

test("deletes the timer and drafts of an erased book", async () => {
    const bookId = await createBookWithLocalValues();

    await database.write((transaction) => eraseBooks(transaction, [bookId]));

    expect(await loadLocalValues(bookId)).toEqual({ timer: null, draftCount: 0 });
});

test("keeps the timer and drafts of another book", async () => {
    const bookId = await createBookWithLocalValues();
    const otherBookId = await createBookWithLocalValues();

    await database.write((transaction) => eraseBooks(transaction, [bookId]));

    expect(await loadLocalValues(otherBookId)).toEqual({ timer: TIMER, draftCount: 1 });
});

test.each([
    ["keeps", 29, { timer: TIMER, draftCount: 1 }],
    ["deletes", 30, { timer: null, draftCount: 0 }],
])("%s the timer and drafts of a book deleted %i days ago", async (_, dayCount, expectedValues) => {
    const bookId = await createBookWithLocalValues();
    await database.write((transaction) => setBooksDeleted(transaction, [bookId], true));

    clock.advanceTime(dayCount * DAY_MS);
    await database.write(eraseExpiredBooks);

    expect(await loadLocalValues(bookId)).toEqual(expectedValues);
});

test.each([
    ["keeps", "server", 1],
    ["erases", "local", 0],
])("Device mode %s an expired book whose deletion has the origin %s", async (_, origin, expectedCount) => {
    const book = buildRecord("book", { deleted: true, updatedAt: clock.getTime() - 30 * DAY_MS });
    await database.write((transaction) => putRecords(transaction, "book", [book], origin));

    await database.write(eraseExpiredUnsyncedBooks);

    expect(await listDeletedBooks(database.connection)).toHaveLength(expectedCount);
});
