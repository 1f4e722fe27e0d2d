import { createEntryValues } from "@/models/entry-form";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice, TODAY } from "@tests/support/test-device";

import { setDraft } from "./draft-storage";
import { loadEditorState } from "./editor-storage";
import { moveEntry, saveEntry } from "./entry-storage";
import { addReview, removeReview } from "./review-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
    await createRecord(database, "book", { id: "book" });
    await createRecord(database, "book", { id: "audiobook", format: "audio" });
});

function runWrite(operation, ...args) {
    return database.write((transaction) => operation(transaction, ...args));
}

function loadState(target) {
    return loadEditorState(database.connection, target, { entryId: "new", today: TODAY });
}

describe("quotes and notes", () => {
    test("an edit keeps an imported quote's origin, key and date", async () => {
        const importedFields = { id: "quote", origin: "kindle", importKey: "key", location: "10-12", createdAt: 5 };
        await createRecord(database, "quote", importedFields);
        const { savedValues } = await loadState({ kind: "quote", entryId: "quote" });

        await runWrite(saveEntry, { kind: "quote", entryId: "quote", values: { ...savedValues, text: "Edited" } });

        expect(await listLiveRecords(database, "quote")).toMatchObject([{ ...importedFields, text: "Edited" }]);
    });

    test("a page stays a page when its note moves to an audiobook", async () => {
        await createRecord(database, "note", { id: "note", position: 90 });

        await runWrite(moveEntry, { kind: "note", entryId: "note", bookId: "audiobook" });

        const { savedValues } = await loadState({ kind: "note", entryId: "note" });
        expect(savedValues).toMatchObject({ bookId: "audiobook", positionUnit: "pages", position: { pages: "90" } });
    });

    test("refuses to save into a book that no longer exists", async () => {
        const values = createEntryValues(TODAY, { bookId: "missing", text: "Text" });

        await expect(runWrite(saveEntry, { kind: "note", entryId: "note", values })).rejects.toThrow("no longer");
    });
});

describe("reviews", () => {
    const MOVE = { kind: "review", entryId: "source", bookId: "audiobook" };

    beforeEach(() => createRecord(database, "read", { id: "source", outcome: "finished", review: "Mine", rating: 4 }));

    function createTargetRead(fields) {
        return createRecord(database, "read", { bookId: "audiobook", outcome: "finished", ...fields });
    }

    async function getReviewsByReadId() {
        const reads = await listLiveRecords(database, "read");
        return Object.fromEntries(reads.map((read) => [read.id, read.review]));
    }

    test("moves to the latest read that has no review", async () => {
        await createTargetRead({ id: "first" });
        await createTargetRead({ id: "second", readIndex: 1, review: "Other" });

        await runWrite(moveEntry, MOVE);

        expect(await getReviewsByReadId()).toEqual({ source: null, first: "Mine", second: "Other" });
    });

    test("refuses a move that would overwrite a review", async () => {
        await createTargetRead({ id: "first", review: "Other" });

        await expect(runWrite(moveEntry, MOVE)).rejects.toThrow("already has a review");
        expect(await getReviewsByReadId()).toEqual({ source: "Mine", first: "Other" });
    });

    test("refuses a move to a book without a read", async () => {
        await expect(runWrite(moveEntry, MOVE)).rejects.toThrow("Start or finish that book");
    });

    test("the reverse move returns a review to its own read", async () => {
        await createRecord(database, "read", { id: "reread", readIndex: 1 });
        await createTargetRead({ id: "first" });

        await runWrite(moveEntry, await runWrite(moveEntry, MOVE));

        expect(await getReviewsByReadId()).toEqual({ source: "Mine", reread: null, first: null });
    });

    test("saving with another book moves the edited review", async () => {
        await createTargetRead({ id: "first" });
        const values = createEntryValues(TODAY, { bookId: "audiobook", text: "Edited" });

        await runWrite(saveEntry, { kind: "review", entryId: "source", values });

        expect(await getReviewsByReadId()).toEqual({ source: null, first: "Edited" });
    });

    test("removing a review keeps the read and its rating", async () => {
        await runWrite(removeReview, "source");

        expect(await listLiveRecords(database, "read")).toMatchObject([{ review: null, rating: 4 }]);
    });

    test("restoring a review does not overwrite a newer one", async () => {
        await expect(runWrite(addReview, { id: "source", review: "Older" })).rejects.toThrow("has a new review");
    });

    test("a new review of a reviewed book opens the existing one", async () => {
        expect(await loadState({ kind: "review", bookId: "book" })).toMatchObject({ entryId: "source", isNew: false });
    });
});

describe("drafts", () => {
    beforeEach(() => {
        const values = createEntryValues(TODAY, { bookId: "book", text: "Half" });
        return runWrite(setDraft, "draft", { kind: "quote", entryId: "draft", isNew: true, values });
    });

    test.each([
        ["a new quote resumes the draft", { kind: "quote" }, "draft", "Half"],
        ["a new quote in another book does not resume it", { kind: "quote", bookId: "audiobook" }, "new", ""],
        ["a new note does not resume it", { kind: "note" }, "new", ""],
        ["captured text does not replace it", { kind: "quote", capturedText: "Scanned" }, "new", "Scanned"],
    ])("%s", async (_name, target, entryId, text) => {
        expect(await loadState(target)).toMatchObject({ entryId, initialValues: { text } });
    });
});
