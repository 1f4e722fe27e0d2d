import { LogProgressSheet } from "@/components/progress/LogProgressSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useReadingTimer } from "@/hooks/progress/use-reading-timer";
import { LONG_TIMER_MINUTES } from "@/models/reading-timer";
import { type CalendarDate, toCalendarDate } from "@/utils/dates";

import { LongTimerSheet } from "./LongTimerSheet";

/** Returns a function that opens Log Progress for `bookId`, first stopping its timer and filling in the minutes. */
export function useLogProgress(bookId: string): () => void {
    const openSheet = useOpenSheet();
    const { timer, pauseTimer } = useReadingTimer(bookId);

    function openLogProgress(minutes?: number, date?: CalendarDate): void {
        openSheet(<LogProgressSheet bookId={bookId} timerMinutes={minutes} initialDate={date} />);
    }

    // A timer left running overnight is logged on the day of `resumedAt`, when the reading happened.
    function confirmMinutes(minutes: number): void {
        const date = timer?.resumedAt ? toCalendarDate(timer.resumedAt) : undefined;
        openSheet(
            <LongTimerSheet
                minutes={minutes}
                onConfirm={(confirmedMinutes) => openLogProgress(confirmedMinutes, date)}
            />,
        );
    }

    // The timer stays paused until its entry is saved, so dismissing the sheet loses no time.
    function stopTimer(): void {
        pauseTimer((minutes) => (minutes >= LONG_TIMER_MINUTES ? confirmMinutes(minutes) : openLogProgress(minutes)));
    }

    return () => (timer ? stopTimer() : openLogProgress());
}
