import type { BookStatus } from "@/models/book";
import { getPositionUnit } from "@/models/position";
import type { Read } from "@/models/read";
import { isDateBefore } from "@/utils/dates";

import type { Candidate, CandidateRead } from "../candidate";
import type { ImportSource } from "../import-file";
import { hasSameFinish, hasUnknownFinish, type PairingRule, pairReads } from "./pair-reads";

export type KeyedRead = CandidateRead & {
    importKey: string;
    /** The key that an earlier export gave this Read while it was in progress. */
    openKey: string;
};

type LibraryRule = PairingRule<Read, KeyedRead>;

const PLACEHOLDER_KEY_SUFFIX = ":placeholder";

/** Returns true for the only, undated Read of a book that was imported as Want. It exists to hold the rating. */
export function isPlaceholderRead({ importKey, finishedAt }: Pick<Read, "importKey" | "finishedAt">): boolean {
    return finishedAt === null && Boolean(importKey?.endsWith(PLACEHOLDER_KEY_SUFFIX));
}

/** Adds import keys to one book's `reads`, which are oldest first. */
export function listKeyedReads(
    source: ImportSource,
    { status, reads }: Pick<Candidate, "status" | "reads">,
): KeyedRead[] {
    const isPlaceholder = status === "want" && reads.length === 1 && reads[0]?.finishedAt === null;
    return reads.map((read, index) => ({
        importKey: isPlaceholder
            ? `${source}${PLACEHOLDER_KEY_SUFFIX}`
            : `${source}:${read.outcome}:${read.finishedAt ?? `#${index}`}`,
        openKey: `${source}:in_progress:#${index}`,
        ...read,
    }));
}

/**
 * Returns the library Read, possibly a tombstone, that each of `incomingReads` already is.
 * `importedStatus` is the book's status in the file.
 */
export function matchLibraryReads(
    source: ImportSource,
    libraryReads: readonly Read[],
    incomingReads: readonly KeyedRead[],
    importedStatus: BookStatus | null,
): Map<KeyedRead, Read> {
    if (libraryReads.length === 0) {
        return new Map();
    }

    // A tracker's format is often just the shelved edition, but Audible's is certain, and positions need their unit.
    const hasCompatibleFormat: LibraryRule = (read, incoming) =>
        getPositionUnit(read.format) === getPositionUnit(incoming.format) ||
        (source !== "audible" && !read.importKey?.startsWith("audible:") && incoming.sessions.length === 0);

    const closesOpenRead: LibraryRule = ({ outcome, startedAt }, { finishedAt }) =>
        outcome === "in_progress" &&
        (importedStatus === "finished" || importedStatus === "dnf") &&
        !(startedAt !== null && finishedAt !== null && isDateBefore(finishedAt, startedAt));

    // The logs of a read that was open in an old backup belong to the Read that the library has since closed.
    const holdsSessions: LibraryRule = ({ startedAt, finishedAt }, { outcome, sessions }) => {
        const lastDate = sessions.at(-1)?.date;
        if (outcome !== "in_progress" || lastDate === undefined) {
            return false;
        }
        return !isDateBefore(finishedAt ?? lastDate, lastDate) && !isDateBefore(lastDate, startedAt ?? lastDate);
    };

    const restrictToLiveReads =
        (rule: LibraryRule): LibraryRule =>
        (read, incoming) =>
            !read.deleted && hasCompatibleFormat(read, incoming) && rule(read, incoming);

    return pairReads(libraryReads, incomingReads, [
        (read, incoming) => read.importKey === incoming.importKey,
        restrictToLiveReads((read, incoming) => read.importKey === incoming.openKey),
        restrictToLiveReads((read, incoming) => !isPlaceholderRead(read) && hasSameFinish(read, incoming)),
        restrictToLiveReads((read, incoming) => !isPlaceholderRead(read) && hasUnknownFinish(read, incoming)),
        // Goodreads dates only the latest read, so one that was deleted here can come back without its date.
        (read, { outcome, finishedAt }) =>
            read.deleted &&
            finishedAt === null &&
            outcome !== "in_progress" &&
            Boolean(read.importKey?.startsWith(`${source}:${outcome}:`)),
        restrictToLiveReads(closesOpenRead),
        // A placeholder pairs after the open Read, which it would otherwise keep from closing.
        restrictToLiveReads((read, incoming) => isPlaceholderRead(read) && hasUnknownFinish(read, incoming)),
        restrictToLiveReads(holdsSessions),
    ]);
}

/**
 * Returns true when `incomingReads` were provably exported after each of `liveReads` ended. Only such an export can
 * start a Read, so that an old one does not reopen a finished book.
 */
export function isExportCurrent(
    liveReads: readonly Read[],
    incomingReads: readonly KeyedRead[],
    matchedReads: ReadonlySet<Read>,
): boolean {
    const exportDates = incomingReads.flatMap((read) => read.finishedAt ?? read.startedAt ?? []);
    return liveReads.every((read) => {
        const { finishedAt } = read;
        return finishedAt === null
            ? matchedReads.has(read)
            : exportDates.some((date) => !isDateBefore(date, finishedAt));
    });
}
