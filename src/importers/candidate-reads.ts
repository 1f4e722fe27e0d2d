import type { BookFormat, BookStatus } from "@/models/book";
import { isInProgress } from "@/models/book-status";
import type { ReadFields, ReadOutcome } from "@/models/read";

import type { CandidateRead } from "./candidate";

export type ReadDates = Pick<ReadFields, "startedAt" | "finishedAt">;

/** What a source that has one row per book says about its Reads. */
interface ReadHistory extends Partial<Pick<ReadFields, "startPos" | "rating" | "narrationRating" | "review">> {
    status: BookStatus;
    format: BookFormat;
    /** The number of Reads that have ended. It is raised to agree with `status` and `datedReads`. */
    closedReadCount?: number;
    /** The dates of the latest closed Reads, oldest first. */
    datedReads?: readonly ReadDates[];
}

// Bounds the records that one damaged cell can create.
const MAX_UNDATED_READ_COUNT = 100;

function createRead(outcome: ReadOutcome, format: BookFormat, fields: Partial<ReadFields> = {}): CandidateRead {
    return {
        outcome,
        format,
        startedAt: null,
        finishedAt: null,
        startPos: 0,
        rating: null,
        narrationRating: null,
        review: null,
        sessions: [],
        ...fields,
    };
}

/** Returns the Reads that `history` implies. Ratings and the review go on the latest closed one, else the open one. */
export function buildReads(history: ReadHistory): CandidateRead[] {
    const { status, format, closedReadCount = 0, datedReads = [], startPos = 0 } = history;
    const minClosedCount = status === "finished" || status === "dnf" ? 1 : 0;
    const undatedCount = Math.max(closedReadCount, minClosedCount, datedReads.length) - datedReads.length;
    const closedReads = [
        ...Array.from({ length: Math.min(undatedCount, MAX_UNDATED_READ_COUNT) }, () => createRead("finished", format)),
        ...datedReads.map((dates) => createRead("finished", format, dates)),
    ];
    const openReads = isInProgress(status) ? [createRead("in_progress", format, { startPos })] : [];

    const ratedRead = closedReads.at(-1) ?? openReads[0];
    if (ratedRead) {
        ratedRead.outcome = status === "dnf" ? "dnf" : ratedRead.outcome;
        ratedRead.rating = history.rating ?? null;
        ratedRead.narrationRating = history.narrationRating ?? null;
        ratedRead.review = history.review || null;
    }
    return [...closedReads, ...openReads];
}
