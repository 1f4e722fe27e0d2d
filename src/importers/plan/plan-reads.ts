import type { BookStatus } from "@/models/book";
import { deriveStatus } from "@/models/book-status";
import type { Read, ReadOutcome } from "@/models/read";
import { findOpenRead, orderReads } from "@/models/read-order";
import type { RecordInput } from "@/models/records";
import { isDateBefore, toCalendarDate } from "@/utils/dates";

import type { Candidate, ReadFields } from "../candidate";
import type { BookChanges, BookState, PlanContext } from "./book-changes";
import { pickMissingFields } from "./empty-fields";
import { isExportCurrent, type KeyedRead, listKeyedReads, matchLibraryReads } from "./match-reads";

type PlannedRead = ReadFields & Pick<Read, "id" | "bookId" | "importKey">;

type ReadChanges = Pick<BookChanges, "newReads" | "changedReads" | "newSessions"> & {
    /** The book's status after the import. */
    status: BookStatus;
};

function fillRead(read: Read, incoming: KeyedRead, state: BookState, { source }: PlanContext): Read {
    const { startedAt, finishedAt, rating, narrationRating, review } = incoming;
    const isOpen = read.outcome === "in_progress";
    const hasProgress = read.startPos > 0 || state.sessions.some((session) => session.readId === read.id);
    const hasOtherSourceKey = read.importKey !== null && !read.importKey.startsWith(`${source}:`);
    return {
        ...read,
        ...pickMissingFields(read, { startedAt, finishedAt, rating, narrationRating, review }),
        outcome: isOpen ? incoming.outcome : read.outcome,
        startPos: isOpen && !hasProgress ? incoming.startPos : read.startPos,
        importKey: hasOtherSourceKey ? read.importKey : incoming.importKey,
    };
}

function listNewSessions(
    incoming: KeyedRead,
    readId: string,
    state: BookState,
    { source }: PlanContext,
): RecordInput<"session">[] {
    const importedKeys = new Set(state.sessions.map((session) => session.importKey));
    return incoming.sessions
        .map((session) => ({ ...session, bookId: state.bookId, readId, importKey: `${source}:${session.createdAt}` }))
        .filter((session) => !importedKeys.has(session.importKey));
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

/** Returns true when `read` gives `storedRead` a finish date that is not before the day on which it was stored. */
function isFinishedSinceStored(storedRead: Read, read: PlannedRead | undefined): boolean {
    const finishedAt = storedRead.finishedAt === null ? (read?.finishedAt ?? null) : null;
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
    const incomingReads = listKeyedReads(context.source, candidate.reads);
    const matches = matchLibraryReads(context.source, state.reads, incomingReads, candidate.status);
    const liveReads = state.reads.filter((read) => !read.deleted);
    const readById = new Map<string, PlannedRead>(liveReads.map((read) => [read.id, read]));
    const canOpenRead = isExportCurrent(liveReads, incomingReads, new Set(matches.values()));
    const addedReads: PlannedRead[] = [];
    const sessionLists: RecordInput<"session">[][] = [];

    for (const incoming of incomingReads) {
        const read = matches.get(incoming);
        const addedOutcome = read ? null : chooseOutcome(incoming, [...readById.values()], canOpenRead);
        if (read && !read.deleted) {
            readById.set(read.id, fillRead(read, incoming, state, context));
            sessionLists.push(listNewSessions(incoming, read.id, state, context));
        } else if (addedOutcome) {
            const { sessions: _sessions, ...fields } = incoming;
            const id = context.createId();
            addedReads.push({ ...fields, outcome: addedOutcome, id, bookId: state.bookId });
            sessionLists.push(listNewSessions(incoming, id, state, context));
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
        liveReads.some((read) => isFinishedSinceStored(read, readById.get(read.id)));
    const takesImportedStatus = currentStatus === "want" || findOpenRead(addedReads) !== undefined;
    const preferredStatus = takesImportedStatus ? (candidate.status ?? currentStatus) : currentStatus;
    return {
        status: hasAdvanced ? deriveStatus(reads, preferredStatus) : currentStatus,
        newReads: reads.filter((read) => !readById.has(read.id)),
        changedReads: reads.filter((read) => liveReads.some((live) => live.id === read.id && hasChanged(live, read))),
        newSessions: sessionLists.flat(),
    };
}
