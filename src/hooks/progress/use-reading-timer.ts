import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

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

/** Returns the whole seconds that `timer` has counted, updated each second while it runs on a focused screen. */
export function useElapsedSeconds(timer: ReadingTimer): number {
    const { clock } = useServices();
    const isUpdating = useIsFocused() && timer.resumedAt !== null;

    function subscribeToClock(onChange: () => void): () => void {
        const intervalId = isUpdating ? setInterval(onChange, 1000) : undefined;
        return () => clearInterval(intervalId);
    }

    return useSyncExternalStore(subscribeToClock, () => Math.floor(getElapsedMs(timer, clock.getTime()) / 1000));
}
