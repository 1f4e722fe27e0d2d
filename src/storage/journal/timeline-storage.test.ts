import { setBooksDeleted } from "@/storage/deleted-book-storage";
import { deleteRecords } from "@/storage/record-writes";
import { createRecord } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { getTimeline, listJournalEntries } from "./timeline-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
    await createRecord(database, "book", { id: "book" });
    await createRecord(database, "book", { id: "emma", title: "Emma", authors: ["Jane Austen"] });
    await createRecord(database, "note", { text: "Café scene", date: "2026-03-02" });
    await createRecord(database, "read", { outcome: "finished", review: "Long scene", finishedAt: "2026-03-03" });
    await createRecord(database, "quote", {
        id: "quote",
        bookId: "emma",
        text: "Badly done",
        comment: "The picnic",
        createdAt: new Date("2026-03-01T23:59:00").getTime(),
    });
});

async function listTexts(filter = {}) {
    const entries = await listJournalEntries(database.connection, filter);
    return entries.map((entry) => entry.text);
}

test("merges quotes, notes and reviews, newest first", async () => {
    expect(await listTexts()).toEqual(["Long scene", "Café scene", "Badly done"]);
});

test("puts the review of an undated read last", async () => {
    await createRecord(database, "read", { outcome: "finished", review: "Undated" });

    expect((await listTexts()).at(-1)).toBe("Undated");
});

test("orders quotes with one timestamp by insertion", async () => {
    await createRecord(database, "quote", { text: "First", createdAt: 5 });
    await createRecord(database, "quote", { text: "Second", createdAt: 5 });

    expect(await listTexts({ kind: "quote", bookId: "book" })).toEqual(["Second", "First"]);
});

test("leaves out a read without a review", async () => {
    await createRecord(database, "read");

    expect(await listTexts({ kind: "review" })).toEqual(["Long scene"]);
});

test("leaves out a deleted entry", async () => {
    await database.write((transaction) => deleteRecords(transaction, "quote", ["quote"]));

    expect(await listTexts()).toEqual(["Long scene", "Café scene"]);
});

test("leaves out the entries of a deleted book", async () => {
    await database.write((transaction) => setBooksDeleted(transaction, ["book"], true));

    expect(await listTexts()).toEqual(["Badly done"]);
});

test.each([
    ["kind", { kind: "note" }, ["Café scene"]],
    ["book", { bookId: "emma" }, ["Badly done"]],
    ["text, ignoring case and accents", { searchText: "CAFE" }, ["Café scene"]],
    ["a quote's comment", { searchText: "picnic" }, ["Badly done"]],
    ["words from both the author and the text", { searchText: "eliot long" }, ["Long scene"]],
    ["words typed with other punctuation", { searchText: "“Badly, done!”" }, ["Badly done"]],
    ["punctuation alone", { searchText: "?" }, []],
    ["a literal percent sign", { searchText: "%" }, []],
    ["text and kind together", { searchText: "scene", kind: "review" }, ["Long scene"]],
])("filters by %s", async (_name, filter, expected) => {
    expect(await listTexts(filter)).toEqual(expected);
});

test("reports older entries beyond the limit", async () => {
    expect(await getTimeline(database.connection, {}, 2)).toMatchObject({
        entries: [{ text: "Long scene" }, { text: "Café scene" }],
        hasMore: true,
    });
});

test("reports no older entries when the limit equals their count", async () => {
    expect((await getTimeline(database.connection, {}, 3)).hasMore).toBe(false);
});
