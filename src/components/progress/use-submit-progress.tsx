import { router } from "expo-router";

import { ActionSheet } from "@/components/sheet/ActionSheet";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { useCloseSheet, useOpenSheet } from "@/context/sheet-context";
import { useSaveProgress } from "@/hooks/progress/use-sessions";
import type { ReadProgress } from "@/models/book-detail";
import { formatPosition } from "@/models/position";
import type { Read } from "@/models/read";
import type { Session } from "@/models/session";
import { listSessionsPastPosition, splitSessions } from "@/models/session-order";
import { playHaptic } from "@/services/haptics";
import type { ProgressEntry } from "@/storage/session-storage";
import { formatDate } from "@/utils/date-format";

import { BackwardEntrySheet } from "./BackwardEntrySheet";

/** A new entry that only repeats the Session it corrected is saved as that Session, not as a second one. */
function applyCorrections(entry: ProgressEntry, correctedSessions: Session[]): ProgressEntry {
    const corrections = correctedSessions.map(({ id, toPos }) => ({ id, toPos }));
    const lastSession = correctedSessions.at(-1);
    const isRepeat = lastSession?.date === entry.date && lastSession.toPos === entry.position;
    return isRepeat && entry.sessionId === undefined && entry.minutes === null
        ? { ...entry, corrections, sessionId: lastSession.id, minutes: lastSession.minutes }
        : { ...entry, corrections };
}

/**
 * Returns a function that saves an entry and closes its sheet. It first asks about an entry that is out of order
 * with its neighbors, and afterwards offers to finish an open Read that has reached the end.
 */
export function useSubmitProgress(
    { sessions, unit, length }: ReadProgress,
    read: Read | undefined,
): (entry: ProgressEntry) => void {
    const openSheet = useOpenSheet();
    const closeSheet = useCloseSheet();
    const saveProgress = useSaveProgress();
    const isReadOpen = !read || read.outcome === "in_progress";

    function saveEntry(entry: ProgressEntry): void {
        saveProgress(entry, () => {
            playHaptic();
            closeSheet();
            if (isReadOpen && entry.position === length) {
                openSheet(
                    <ConfirmSheet
                        title="You reached the end"
                        message="Mark it finished to add a rating and a review."
                        confirmLabel="Mark as finished"
                        cancelLabel="Not yet"
                        onConfirm={() => router.navigate(`/book/${entry.bookId}/finish?date=${entry.date}`)}
                    />,
                );
            }
        });
    }

    return (entry) => {
        const editedSession = sessions.find((session) => session.id === entry.sessionId);
        const { earlierSessions, laterSessions } = splitSessions(sessions, entry.date, editedSession);
        const conflictingSessions = listSessionsPastPosition(earlierSessions, entry.position);
        const [nextSession] = laterSessions;
        const isUnmoved = editedSession?.date === entry.date && editedSession.toPos === entry.position;

        if (!isUnmoved && conflictingSessions.length > 0) {
            openSheet(
                <BackwardEntrySheet
                    conflictingSessions={conflictingSessions}
                    position={entry.position}
                    unit={unit}
                    onResolve={(correctedSessions) => saveEntry(applyCorrections(entry, correctedSessions))}
                />,
            );
        } else if (!isUnmoved && nextSession && nextSession.toPos < entry.position) {
            openSheet(
                <ConfirmSheet
                    title="That's past a later entry"
                    message={`On ${formatDate(nextSession.date)} you were at ${formatPosition(nextSession.toPos, unit)}. Did you go back after this?`}
                    confirmLabel="I went back"
                    cancelLabel="Change this entry"
                    onConfirm={() => saveEntry(entry)}
                />,
            );
        } else if (read && sessions.length === 0 && entry.position < read.startPos) {
            const actions = [
                { label: "Start counting from here", onPress: () => saveEntry({ ...entry, isStartPosition: true }) },
                { label: "I went back", onPress: () => saveEntry(entry) },
            ];
            openSheet(
                <ActionSheet title={`You started at ${formatPosition(read.startPos, unit)}`} actions={actions} />,
            );
        } else {
            saveEntry(entry);
        }
    };
}
