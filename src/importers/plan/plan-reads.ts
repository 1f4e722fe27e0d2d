import type { BookStatus } from "@/models/book";
import { deriveStatus } from "@/models/book-status";
import type { Read, ReadFields, ReadOutcome } from "@/models/read";
import { findOpenRead, orderReads } from "@/models/read-order";
import { isDateBefore, toCalendarDate } from "@/utils/dates";

import type { Candidate } from "../candidate";
import type { BookChanges, BookState, PlanContext } from "./book-changes";
import { getReadScope, listFieldKeys, pickFillableFields } from "./import-keys";
import { isExportCurrent, isPlaceholderRead, type KeyedRead, listKeyedReads, matchLibraryReads } from "./match-reads";
import { planSessions, type SessionChanges } from "./plan-sessions";

type PlannedRead = ReadFields & Pick<Read, "id" | "bookId" | "importKey">;

type ReadChanges = Pick<BookChanges, "newReads" | "changedReads" | "newSessions" | "changedSessions"> & {
    /** The book's status after the import. */
    status: BookStatus;
    /** The keys of the Read fields that the file supplies, for `Book.importKeys`. */
    fieldKeys: string[];
};

function getOptionalFields(read: ReadFields): Omit<ReadFields, "outcome" | "format" | "startPos"> {
    const { startedAt, finishedAt, rating, narrationRating, review } = read;
    return { startedAt, finishedAt, rating, narrationRating, review };
}

function fillRead(read: Read, incoming: KeyedRead, state: BookState, { source }: PlanContext): Read {
    const isOpen = read.outcome === "in_progress";
    const hasProgress = read.startPos > 0 || state.sessions.some((session) => session.readId === read.id);
    const hasOtherSourceKey = read.importKey !== null && !read.importKey.startsWith(`${source}:`);
    return {
        ...read,
        ...pickFillableFields(getReadScope(read.id), read, getOptionalFields(incoming), state.importKeys),
        outcome: isOpen ? incoming.outcome : read.outcome,
        startPos: isOpen && !hasProgress ? incoming.startPos : read.startPos,
        importKey: hasOtherSourceKey && !isPlaceholderRead(read) ? read.importKey : incoming.importKey,
    };
}

/** Returns the outcome with which the unmatched `incoming` is added, or null when it is left out. */
function chooseOutcome(
    incoming: KeyedRead,
    libraryReads: readonly ReadFields[],
    canOpenRead: boolean,
): ReadOutcome | null {
    if (incoming.outcome !== "in_progress" || canOpenRead) {
        return incoming.outcome;
    }
    const lastSessionDate = incoming.sessions.at(-1)?.date;
    if (lastSessionDate === undefined) {
        return null;
    }
    // Sessions are never left out. Their Read is closed when a Read in the library is open or has ended since.
    const isReplaced = libraryReads.some(
        ({ outcome, finishedAt }) =>
            outcome === "in_progress" || (finishedAt !== null && !isDateBefore(finishedAt, lastSessionDate)),
    );
    return isReplaced ? "dnf" : "in_progress";
}

/**
 * Returns true when `read` replaces the placeholder `storedRead`, or gives `storedRead` a finish date that is not
 * before the day on which it was stored.
 */
function isFinishedSinceStored(storedRead: Read, read: PlannedRead): boolean {
    if (isPlaceholderRead(storedRead)) {
        return !isPlaceholderRead(read);
    }
    const finishedAt = storedRead.finishedAt === null ? read.finishedAt : null;
    return finishedAt !== null && finishedAt >= toCalendarDate(storedRead.createdAt);
}

function hasChanged(storedRead: Read, read: PlannedRead): boolean {
    return Object.entries(read).some(([field, value]) => storedRead[field as keyof Read] !== value);
}

/** Merges the Reads and Sessions of `candidate` into the book in `state`, whose status is `currentStatus`. */
export function planReads(
    candidate: Pick<Candidate, "status" | "reads">,
    currentStatus: BookStatus,
    state: BookState,
    context: PlanContext,
): ReadChanges {
    const incomingReads = listKeyedReads(context.source, candidate);
    const matches = matchLibraryReads(context.source, state.reads, incomingReads, candidate.status);
    const liveReads = state.reads.filter((read) => !read.deleted);
    const readById = new Map<string, PlannedRead>(liveReads.map((read) => [read.id, read]));
    const canOpenRead = isExportCurrent(liveReads, incomingReads, new Set(matches.values()));
    const addedReads: PlannedRead[] = [];
    const sessionChanges: SessionChanges[] = [];
    const fieldKeys: string[] = [];

    function planReadContent(incoming: KeyedRead, readId: string): void {
        sessionChanges.push(planSessions(incoming.sessions, readId, state, context.source));
        fieldKeys.push(...listFieldKeys(getReadScope(readId), getOptionalFields(incoming)));
    }

    for (const incoming of incomingReads) {
        const read = matches.get(incoming);
        const addedOutcome = read ? null : chooseOutcome(incoming, [...readById.values()], canOpenRead);
        if (read && !read.deleted) {
            readById.set(read.id, fillRead(read, incoming, state, context));
            planReadContent(incoming, read.id);
        } else if (addedOutcome) {
            const { sessions: _sessions, ...fields } = incoming;
            const id = context.createId();
            addedReads.push({ id, bookId: state.bookId, ...fields, outcome: addedOutcome });
            planReadContent(incoming, id);
        }
    }

    // An added Read with no date goes before the library's, so that the book keeps the reader's own rating.
    const isUndated = (read: PlannedRead): boolean => (read.finishedAt ?? read.startedAt) === null;
    const earlierReads = liveReads.length > 0 ? addedReads.filter(isUndated) : [];
    const laterReads = addedReads.filter((read) => !earlierReads.includes(read));
    const reads = orderReads([...earlierReads, ...readById.values(), ...laterReads]);

    const hasAdvanced =
        addedReads.length > 0 ||
        findOpenRead(liveReads)?.id !== findOpenRead(reads)?.id ||
        liveReads.some((read) => isFinishedSinceStored(read, readById.get(read.id) ?? read));
    const takesImportedStatus = currentStatus === "want" || findOpenRead(addedReads) !== undefined;
    const preferredStatus = takesImportedStatus ? (candidate.status ?? currentStatus) : currentStatus;
    return {
        status: hasAdvanced ? deriveStatus(reads, preferredStatus) : currentStatus,
        newReads: reads.filter((read) => !readById.has(read.id)),
        changedReads: reads.filter((read) => liveReads.some((live) => live.id === read.id && hasChanged(live, read))),
        newSessions: sessionChanges.flatMap((changes) => changes.newSessions),
        changedSessions: sessionChanges.flatMap((changes) => changes.changedSessions),
        fieldKeys,
    };
}
