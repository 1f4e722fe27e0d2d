import { compareStrings } from "@/utils/collections";

import type { Read } from "./read";

type OrderedFields = Pick<Read, "outcome" | "startedAt" | "finishedAt">;

function getSortDate({ startedAt, finishedAt }: OrderedFields): string {
    const endDate = finishedAt ?? "";
    // A start date inside an end date that is only a month or a year is the more precise of the two.
    return startedAt?.startsWith(endDate) ? startedAt : endDate;
}

/** Returns the Read in `reads` that is in progress, if any. */
export function findOpenRead<Item extends Pick<Read, "outcome">>(reads: readonly Item[]): Item | undefined {
    return reads.find((read) => read.outcome === "in_progress");
}

/**
 * Returns one book's `reads` oldest first, with `readIndex` and `isReread` set.
 * Dated Reads are sorted by date, an undated Read keeps its index, and an open Read is last.
 */
export function orderReads<Item extends OrderedFields>(
    reads: readonly Item[],
): (Item & Pick<Read, "readIndex" | "isReread">)[] {
    const closedReads = reads.filter((read) => read.outcome !== "in_progress");
    const datedReads = closedReads
        .filter((read) => getSortDate(read) !== "")
        .sort((first, second) => compareStrings(getSortDate(first), getSortDate(second)));
    const orderedReads = [
        ...closedReads.map((read) => (getSortDate(read) === "" ? read : (datedReads.shift() ?? read))),
        ...reads.filter((read) => read.outcome === "in_progress"),
    ];
    const firstFinishedIndex = orderedReads.findIndex((read) => read.outcome === "finished");

    return orderedReads.map((read, readIndex) => ({
        ...read,
        readIndex,
        isReread: firstFinishedIndex !== -1 && readIndex > firstFinishedIndex,
    }));
}
