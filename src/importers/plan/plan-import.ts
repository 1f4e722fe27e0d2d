import type { Book } from "@/models/book";
import type { BookChildType, RecordByType, RecordInput } from "@/models/records";
import { listRecords } from "@/storage/record-queries";
import { RECORD_TABLES } from "@/storage/record-tables";
import { isInList } from "@/storage/sql-helpers";
import type { Connection, Transaction } from "@/storage/transaction";
import { groupByKey } from "@/utils/collections";

import type { ImportOptions, ImportSource, SkippedRow } from "../import-file";
import { type ImportTask, processItems } from "../import-task";
import type { BookChanges, BookState } from "./book-changes";
import { matchCandidates, type MergedRow } from "./match-candidates";
import { planBook } from "./plan-book";
import { createShelfResolver } from "./shelf-resolver";
import type { ValidatedFile } from "./validate-candidates";

/** A file's valid candidates under the reader's options. */
export type ImportRequest = ValidatedFile & { source: ImportSource; options: ImportOptions };

export interface ImportPlan {
    newShelves: RecordInput<"shelf">[];
    bookChanges: BookChanges[];
    mergedRows: MergedRow[];
    /** In file order. */
    skippedRows: SkippedRow[];
    /** The number of new books that get `ImportOptions.fallbackStatus`. */
    fallbackStatusCount: number;
}

async function loadChildren<Type extends BookChildType>(
    connection: Connection,
    type: Type,
    bookIds: readonly string[],
): Promise<Map<string, RecordByType[Type][]>> {
    const records = await listRecords(connection, type, isInList(RECORD_TABLES[type].bookId, bookIds));
    records.sort((first, second) => first.createdAt - second.createdAt);
    return groupByKey(records, (record) => record.bookId);
}

async function loadBookStates(
    connection: Connection,
    bookIds: string[],
): Promise<(book: Pick<Book, "id" | "importKeys">) => BookState> {
    const readsByBookId = await loadChildren(connection, "read", bookIds);
    const sessionsByBookId = await loadChildren(connection, "session", bookIds);
    const quotesByBookId = await loadChildren(connection, "quote", bookIds);
    const notesByBookId = await loadChildren(connection, "note", bookIds);
    return ({ id: bookId, importKeys }) => ({
        bookId,
        importKeys,
        reads: (readsByBookId.get(bookId) ?? []).sort((first, second) => first.readIndex - second.readIndex),
        sessions: sessionsByBookId.get(bookId) ?? [],
        quotes: quotesByBookId.get(bookId) ?? [],
        notes: notesByBookId.get(bookId) ?? [],
    });
}

/** Works out what importing `request` would change in the library. It writes nothing. */
export async function planImport(
    { connection, now, createId }: Pick<Transaction, "connection" | "now" | "createId">,
    request: ImportRequest,
    task: ImportTask,
): Promise<ImportPlan> {
    const libraryBooks = await listRecords(connection, "book");
    const { groups, mergedRows, skippedRows } = await matchCandidates(request, libraryBooks, task);
    const matchedBookIds = groups.flatMap((group) => group.book?.id ?? []);
    const getBookState = await loadBookStates(connection, matchedBookIds);
    const { resolveShelfIds, newShelves } = createShelfResolver(await listRecords(connection, "shelf"), createId);
    const context = { source: request.source, options: request.options, now, createId, resolveShelfIds };

    const bookChanges: BookChanges[] = [];
    await processItems(task, "merging", groups, (group) => {
        bookChanges.push(planBook(group, getBookState(group.book ?? { id: createId(), importKeys: [] }), context));
    });

    const fallbackGroups = groups.filter(({ book, candidates }) => !book && candidates.every(({ status }) => !status));
    return {
        newShelves,
        bookChanges,
        mergedRows,
        skippedRows: [...request.skippedRows, ...skippedRows].sort(
            (first, second) => first.rowNumber - second.rowNumber,
        ),
        fallbackStatusCount: fallbackGroups.length,
    };
}
