import { useState } from "react";

import { useToday } from "@/context/today-context";
import type { ReadProgress } from "@/models/book-detail";
import { noteSchema } from "@/models/note";
import {
    type EntryMode,
    type ParsedPosition,
    parsePositionText,
    parseRelativePositionText,
    type PositionText,
    toPositionText,
} from "@/models/position-text";
import { type Session, sessionMinutesSchema } from "@/models/session";
import type { CalendarDate } from "@/utils/dates";

export interface ProgressEntryOptions {
    /** The closed Read to log in, in place of the open one. */
    readId?: string;
    /** The Session to edit. Absent for a new one. */
    session?: Session;
    initialDate?: CalendarDate;
    /** The minutes counted by the book's timer, which is cleared when the entry is saved. */
    timerMinutes?: number;
}

export interface ProgressEntryValues {
    positionText: PositionText;
    date: CalendarDate;
    minutesText: string;
    noteText: string;
}

export interface ProgressEntryState {
    values: ProgressEntryValues;
    updateValues: (changes: Partial<ProgressEntryValues>) => void;
    /** True when `values.positionText` is a percentage or the time left. */
    isRelative: boolean;
    position: ParsedPosition;
    minutes: number | null;
    minutesError?: string;
    noteError?: string;
}

/** Holds the Log Progress inputs, and parses them on every change so that the sheet can preview the result. */
export function useProgressEntry(
    { unit, length }: ReadProgress,
    { session, initialDate, timerMinutes }: ProgressEntryOptions,
    mode: EntryMode | undefined,
): ProgressEntryState {
    const today = useToday();
    const [values, setValues] = useState<ProgressEntryValues>({
        positionText: toPositionText(session?.toPos ?? null, unit),
        date: session?.date ?? initialDate ?? today,
        minutesText: String(session?.minutes ?? timerMinutes ?? ""),
        noteText: "",
    });
    const isRelative = mode === "relative" && length !== null;
    const minutes = values.minutesText.trim() === "" ? null : Number(values.minutesText);

    return {
        values,
        updateValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
        isRelative,
        position: isRelative
            ? parseRelativePositionText(values.positionText, unit, length)
            : parsePositionText(values.positionText, unit, length),
        minutes,
        minutesError: sessionMinutesSchema.safeParse(minutes ?? 0).error?.issues[0]?.message,
        noteError: noteSchema.shape.text.safeParse(values.noteText).error?.issues[0]?.message,
    };
}
