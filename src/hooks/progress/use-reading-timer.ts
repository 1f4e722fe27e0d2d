import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/context/services-context";
import { useShowToast } from "@/context/toast-context";
import { useLocalValue, useSetLocalValue } from "@/hooks/library/use-local-value";
import { getElapsedMinutes, getElapsedMs, type ReadingTimer, setTimerRunning } from "@/models/reading-timer";
import { getTimerValue } from "@/storage/reading-timer-storage";

interface ReadingTimerControls {
    /** Null when the book has no timer. */
    timer: ReadingTimer | null;
    resumeTimer: () => void;
    /** `onPaused` receives the minutes counted. */
    pauseTimer: (onPaused?: (minutes: number) => void) => void;
    discardTimer: () => void;
}

/** Returns the stored timer of the book with `bookId`, and its controls. */
export function useReadingTimer(bookId: string): ReadingTimerControls {
    const { clock } = useServices();
    const showToast = useShowToast();
    const timer = useLocalValue(getTimerValue(bookId)).data ?? null;
    const setTimer = useSetLocalValue(getTimerValue(bookId));

    return {
        timer,
        resumeTimer: () => setTimer.run(setTimerRunning(timer, true, clock.getTime())),
        pauseTimer: (onPaused) => {
            const now = clock.getTime();
            const pausedTimer = setTimerRunning(timer, false, now);
            setTimer.run(pausedTimer, () => onPaused?.(getElapsedMinutes(pausedTimer, now)));
        },
        discardTimer: () =>
            setTimer.run(null, () => showToast({ message: "Timer discarded", onUndo: () => setTimer.run(timer) })),
    };
}

/** Returns the milliseconds that `timer` has counted, updated each second while it runs on a focused screen. */
export function useElapsedMs(timer: ReadingTimer): number {
    const { clock } = useServices();
    const [now, setNow] = useState(clock.getTime);
    const isTicking = useIsFocused() && timer.resumedAt !== null;

    useEffect(() => {
        if (!isTicking) {
            return undefined;
        }
        const intervalId = setInterval(() => setNow(clock.getTime()), 1000);
        return () => clearInterval(intervalId);
    }, [isTicking, clock]);

    return getElapsedMs(timer, now);
}
