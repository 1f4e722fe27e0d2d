import { compareStrings } from "@/utils/collections";
import type { CalendarDate } from "@/utils/dates";

import { compareByCreation } from "./creation-order";
import type { Session } from "./session";

type SessionKey = Pick<Session, "date" | "createdAt" | "id">;

/** Orders Sessions by `(date, createdAt, id)`, the order in which `fromPos` is derived. */
export function compareSessions(first: SessionKey, second: SessionKey): number {
    return compareStrings(first.date, second.date) || compareByCreation(first, second);
}

/** Splits a Read's ordered `sessions` around an entry on `date`: a new one, or `editedSession` moved to that date. */
export function splitSessions(
    sessions: readonly Session[],
    date: CalendarDate,
    editedSession?: Session,
): { earlierSessions: Session[]; laterSessions: Session[] } {
    const entryKey = { id: "", createdAt: Infinity, ...editedSession, date };
    const otherSessions = sessions.filter((session) => session.id !== entryKey.id);
    return {
        earlierSessions: otherSessions.filter((session) => compareSessions(session, entryKey) < 0),
        laterSessions: otherSessions.filter((session) => compareSessions(session, entryKey) > 0),
    };
}

/** Returns the trailing run of `earlierSessions` that ended past `position`. */
export function listSessionsPastPosition(earlierSessions: readonly Session[], position: number): Session[] {
    return earlierSessions.slice(earlierSessions.findLastIndex((session) => session.toPos <= position) + 1);
}
