import type { Book } from "@/models/book";

import type { Candidate } from "../candidate";
import type { ImportOptions, ImportSource, SkippedRow } from "../import-file";
import { type ImportTask, processItems } from "../import-task";
import { type BookGroup, createBookIndex, createIndexEntry, type IndexEntry } from "./book-index";
import { getIdentityKey } from "./import-keys";

export interface MergedRow {
    rowNumber: number;
    title: string;
    /** The title of the library book that the row joins, or null when it joins another row of the file. */
    libraryTitle: string | null;
}

interface MatchInput {
    source: ImportSource;
    options: ImportOptions;
    candidates: readonly Candidate[];
}

interface MatchResult {
    groups: BookGroup[];
    mergedRows: MergedRow[];
    skippedRows: SkippedRow[];
}

/** Groups candidates with each other and with `libraryBooks`. One that matches only a deleted book is skipped. */
export async function matchCandidates(
    { source, options, candidates }: MatchInput,
    libraryBooks: readonly Book[],
    task: ImportTask,
): Promise<MatchResult> {
    const liveIndex = createBookIndex(source);
    const deletedIndex = createBookIndex(source);
    const indexedBooks = libraryBooks.filter((book) => !(book.isErased && options.includesErasedBooks));
    await processItems(task, "indexing", indexedBooks, (book) => {
        const index = book.deleted ? deletedIndex : liveIndex;
        index.addEntry(createIndexEntry(source, book, book.importKeys), createGroup(book));
    });

    const result: MatchResult = { groups: [], mergedRows: [], skippedRows: [] };
    const findGroup = (entry: IndexEntry): BookGroup | undefined =>
        liveIndex.findGroup(entry) ?? deletedIndex.findGroup(entry);

    await processItems(task, "matching", candidates, (candidate) => {
        const row = { rowNumber: candidate.rowNumber, title: candidate.fields.title };
        const identityKey = getIdentityKey(source, candidate);
        const entry = createIndexEntry(source, candidate.fields, [identityKey]);
        const matchedGroup = findGroup(entry);
        if (matchedGroup?.book?.deleted) {
            result.skippedRows.push({ ...row, reason: matchedGroup.book.isErased ? "erased" : "recently_deleted" });
            return;
        }
        if (matchedGroup) {
            result.mergedRows.push({ ...row, libraryTitle: matchedGroup.book?.title ?? null });
        }

        const group = matchedGroup ?? createGroup(null);
        if (group.candidates.length === 0) {
            result.groups.push(group);
        }
        group.candidates.push(candidate);
        group.identityKeys.add(identityKey);
        liveIndex.addEntry(entry, group);
    });
    return result;
}

function createGroup(book: Book | null): BookGroup {
    return { book, candidates: [], identityKeys: new Set() };
}
