import { z } from "zod";

import { timestampSchema } from "./fields";

/** From this many minutes, a stopped timer was probably forgotten, and the reader confirms the time. */
export const LONG_TIMER_MINUTES = 180;

/** Timestamps rather than a counter, so that the timer runs on while the app is closed. */
export const readingTimerSchema = z.object({
    /** Null while paused. */
    resumedAt: timestampSchema.nullable(),
    /** The time counted before `resumedAt`. */
    accumulatedMs: z.number(),
});

export type ReadingTimer = z.infer<typeof readingTimerSchema>;

/** Returns the time that `timer` has counted at `now`, in milliseconds. */
export function getElapsedMs({ resumedAt, accumulatedMs }: ReadingTimer, now: number): number {
    return accumulatedMs + (resumedAt === null ? 0 : Math.max(0, now - resumedAt));
}

/** Returns the nearest whole minute of `timer` at `now`, at least 1. */
export function getElapsedMinutes(timer: ReadingTimer, now: number): number {
    return Math.max(1, Math.round(getElapsedMs(timer, now) / 60_000));
}

/** Returns `timer` running or paused from `now`. A null `timer` starts at zero. */
export function setTimerRunning(timer: ReadingTimer | null, isRunning: boolean, now: number): ReadingTimer {
    return { resumedAt: isRunning ? now : null, accumulatedMs: timer ? getElapsedMs(timer, now) : 0 };
}

/** Formats `totalSeconds` as "4:05" or "1:04:05". */
export function formatElapsedTime(totalSeconds: number): string {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = String(Math.floor(totalSeconds / 60) % 60);
    const seconds = String(totalSeconds % 60).padStart(2, "0");
    return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`;
}
