import type { CandidateSession } from "../candidate";
import type { ImportSource } from "../import-file";
import type { BookChanges, BookState } from "./book-changes";

export type SessionChanges = Pick<BookChanges, "newSessions" | "changedSessions">;

// The source and `createdAt` identify a Session. The other values show whether it has been edited since the import.
function createImportKey(source: ImportSource, { createdAt, date, toPos, minutes }: CandidateSession): string {
    return [source, createdAt, date, toPos, minutes].join(":");
}

function getIdentityPrefix(importKey: string): string {
    return importKey.split(":", 2).join(":");
}

/**
 * Merges the imported `sessions` into the Read with `readId`. A page correction lowers the Sessions that an earlier
 * import stored, unless the reader has edited or deleted them. None is raised, so an older backup cannot undo it.
 */
export function planSessions(
    sessions: readonly CandidateSession[],
    readId: string,
    state: BookState,
    source: ImportSource,
): SessionChanges {
    const changes: SessionChanges = { newSessions: [], changedSessions: [] };
    const storedByPrefix = new Map(state.sessions.map((stored) => [getIdentityPrefix(stored.importKey ?? ""), stored]));
    for (const session of sessions) {
        const importKey = createImportKey(source, session);
        const stored = storedByPrefix.get(getIdentityPrefix(importKey));
        if (!stored) {
            changes.newSessions.push({ bookId: state.bookId, readId, importKey, ...session });
            continue;
        }
        const isUnedited = !stored.deleted && stored.importKey === createImportKey(source, stored);
        if (isUnedited && stored.readId === readId && session.toPos < stored.toPos) {
            const { toPos } = session;
            const loweredKey = createImportKey(source, { ...stored, toPos });
            changes.changedSessions.push({ id: stored.id, toPos, importKey: loweredKey });
        }
    }
    return changes;
}
