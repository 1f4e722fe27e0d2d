import { BOOK_STATUSES, type BookCoverFields, type BookStatus } from "@/models/book";
import { groupByKey } from "@/utils/collections";

import type { Candidate } from "./candidate";
import type { CellReport, ImportSource } from "./import-file";
import type { BookChanges } from "./plan/book-changes";
import type { ImportPlan, ImportRequest } from "./plan/plan-import";
import type { OmittedField } from "./plan/validate-candidates";

/** A user-defined status shelf in the file. */
export interface StatusShelf {
    name: string;
    bookCount: number;
    /** The statuses that its books get. There are two when the finish date decides. */
    statuses: BookStatus[];
}

/** What an import will do, or has done. Its record counts include only what is new to the library. */
export interface ImportSummary
    extends CellReport, Pick<ImportPlan, "mergedRows" | "skippedRows" | "fallbackStatusCount"> {
    source: ImportSource;
    /** False when the library already holds everything in the file. */
    hasChanges: boolean;
    newBookCount: number;
    finishedReadCount: number;
    sessionCount: number;
    highlightCount: number;
    noteCount: number;
    shelfCount: number;
    statusShelves: StatusShelf[];
    omittedFields: OmittedField[];
    /** Up to three of the file's books, to illustrate it. */
    sampleBooks: BookCoverFields[];
}

const SAMPLE_BOOK_COUNT = 3;

function listStatusShelves(candidates: readonly Candidate[]): StatusShelf[] {
    return [...groupByKey(candidates, (candidate) => candidate.statusShelfName)].flatMap(([name, shelved]) => {
        const statuses = BOOK_STATUSES.filter((status) => shelved.some((candidate) => candidate.status === status));
        return name === null ? [] : { name, bookCount: shelved.length, statuses };
    });
}

function listSampleBooks(candidates: readonly Candidate[]): BookCoverFields[] {
    const authorsByTitle = new Map(candidates.map(({ fields }) => [fields.title, fields.authors]));
    return [...authorsByTitle].slice(0, SAMPLE_BOOK_COUNT).map(([title, authors]) => ({ title, authors }));
}

/** Summarizes the `plan` that was made for `request`. */
export function summarizeImport(request: ImportRequest, plan: ImportPlan): ImportSummary {
    const sumCounts = (getCount: (changes: BookChanges) => number): number =>
        plan.bookChanges.reduce((total, changes) => total + getCount(changes), 0);

    return {
        source: request.source,
        hasChanges: plan.bookChanges.some(({ newBook, changedBook }) => (newBook ?? changedBook) !== null),
        newBookCount: sumCounts(({ newBook }) => (newBook ? 1 : 0)),
        finishedReadCount: sumCounts(({ newReads }) => newReads.filter((read) => read.outcome === "finished").length),
        sessionCount: sumCounts(({ newSessions }) => newSessions.length),
        highlightCount: sumCounts(({ newHighlightCount }) => newHighlightCount),
        noteCount: sumCounts(({ newNotes }) => newNotes.length),
        shelfCount: plan.newShelves.length,
        mergedRows: plan.mergedRows,
        skippedRows: plan.skippedRows,
        omittedFields: request.omittedFields,
        fallbackStatusCount: plan.fallbackStatusCount,
        statusShelves: listStatusShelves(request.candidates),
        sampleBooks: listSampleBooks(request.candidates),
        ambiguousDate: request.cellReport?.ambiguousDate ?? null,
        unreadableCells: request.cellReport?.unreadableCells ?? [],
    };
}
