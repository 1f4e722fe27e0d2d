import { type ReactNode, useState } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet, useOpenSheet } from "@/context/sheet-context";
import { useThoughtDraft } from "@/hooks/journal/use-drafts";
import { useUndoableDelete } from "@/hooks/library/use-undoable-delete";
import { useEntryMode } from "@/hooks/progress/use-entry-mode";
import { type ProgressEntryOptions, useProgressEntry } from "@/hooks/progress/use-progress-entry";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { formatPosition } from "@/models/position";
import { EMPTY_POSITION_TEXT, type EntryMode } from "@/models/position-text";
import { findOpenRead } from "@/models/read-order";
import { splitSessions } from "@/models/session-order";

import { BookLengthSheet } from "./BookLengthSheet";
import { PositionEntry } from "./PositionEntry";
import { SessionDetailFields } from "./SessionDetailFields";
import { useSubmitProgress } from "./use-submit-progress";

const ENTRY_MODES = {
    pages: [
        { value: "absolute", label: "Page" },
        { value: "relative", label: "%" },
    ],
    minutes: [
        { value: "absolute", label: "Time" },
        { value: "relative", label: "Left" },
    ],
} as const;

/** The Log Progress sheet for a loaded book. */
export function LogProgressForm({ detail, options }: { detail: BookDetail; options: ProgressEntryOptions }): ReactNode {
    const { book, reads } = detail;
    const { session, timerMinutes } = options;
    const readId = session?.readId ?? options.readId;
    const read = readId ? reads.find(({ id }) => id === readId) : findOpenRead(reads);
    const progress = getReadProgress(detail, read);
    const { unit, length } = progress;

    const openSheet = useOpenSheet();
    const closeSheet = useCloseSheet();
    // An edited Session starts from its stored position, which a percentage would round.
    const { mode, changeMode } = useEntryMode((read ?? book).format, session && "absolute");
    const entry = useProgressEntry(progress, options, mode);
    const submitProgress = useSubmitProgress(progress, read);
    const deleteSession = useUndoableDelete("session", "Session deleted");
    const [isSubmitted, setIsSubmitted] = useState(false);

    const { date, noteText } = entry.values;
    useThoughtDraft({ bookId: book.id, text: noteText, date, positionUnit: unit });
    const position = entry.position.value;
    const { earlierSessions } = splitSessions(progress.sessions, date, session);
    const previousPosition = earlierSessions.at(-1)?.toPos ?? read?.startPos ?? 0;
    const hasThought = noteText.trim() !== "";
    // An imported Read was begun in another app, so its first entry would credit everything read there to one day.
    const isUntrackedRead =
        read?.outcome === "in_progress" &&
        read.startedAt === null &&
        read.startPos === 0 &&
        progress.sessions.length === 0;

    function openLengthSheet(onSaved?: () => void): void {
        openSheet(<BookLengthSheet bookId={book.id} progress={progress} onSaved={onSaved} />);
    }

    function handleModeChange(nextMode: EntryMode): void {
        function applyMode(): void {
            changeMode(nextMode);
            entry.updateValues({ positionText: EMPTY_POSITION_TEXT });
        }

        if (nextMode === "relative" && length === null) {
            openLengthSheet(applyMode);
        } else {
            applyMode();
        }
    }

    function submitEntry({ isStartPosition = false } = {}): void {
        if (position === null || entry.minutesError || entry.noteError) {
            setIsSubmitted(true);
            return;
        }
        submitProgress({
            bookId: book.id,
            sessionId: session?.id,
            readId: options.readId,
            date,
            position,
            minutes: entry.minutes,
            noteText,
            isFromTimer: timerMinutes !== undefined,
            isStartPosition,
        });
    }

    function handleDelete(sessionId: string): void {
        closeSheet();
        deleteSession(sessionId);
    }

    if (mode === undefined) {
        return null;
    }
    return (
        <FormSheet
            title={session ? "Edit session" : "Log progress"}
            hasUnsavedInput={hasThought}
            header={
                <BookHeading
                    book={book}
                    subtitle={
                        previousPosition > 0
                            ? `Last at ${formatPosition(previousPosition, unit)}`
                            : "From the beginning"
                    }
                    trailing={
                        <SegmentedControl
                            label="Enter progress as"
                            options={ENTRY_MODES[unit]}
                            value={entry.isRelative ? "relative" : "absolute"}
                            isCompact
                            onChange={handleModeChange}
                        />
                    }
                />
            }
            footer={
                <>
                    <Button label="Save" onPress={() => submitEntry()} />
                    {isUntrackedRead && (
                        <Button
                            label="Start counting from here instead"
                            variant="plain"
                            onPress={() => submitEntry({ isStartPosition: true })}
                        />
                    )}
                    {session && (
                        <Button label="Delete session" variant="danger" onPress={() => handleDelete(session.id)} />
                    )}
                </>
            }
        >
            <PositionEntry
                progress={progress}
                entry={entry}
                previousPosition={previousPosition}
                error={
                    entry.position.error ?? (isSubmitted && position === null ? "Enter where you are now." : undefined)
                }
                onEditLength={() => openLengthSheet()}
                onSubmit={() => submitEntry()}
            />
            <SessionDetailFields entry={entry} />
        </FormSheet>
    );
}
