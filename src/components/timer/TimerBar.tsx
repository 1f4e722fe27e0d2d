import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { LogProgressSheet } from "@/components/progress/LogProgressSheet";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useOpenSheet } from "@/context/sheet-context";
import { useElapsedSeconds, useReadingTimer } from "@/hooks/progress/use-reading-timer";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { formatElapsedTime, LONG_TIMER_MINUTES, type ReadingTimer } from "@/models/reading-timer";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/styles/layout";
import { type CalendarDate, toCalendarDate } from "@/utils/dates";

import { LongTimerSheet } from "./LongTimerSheet";

const useStyles = createStylesHook((colors) => ({
    bar: {
        minHeight: CONTROL_HEIGHT,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: RADII.control,
        backgroundColor: colors.accentMuted,
    },
    time: { flex: 1, paddingLeft: SPACING.sm, fontVariant: ["tabular-nums"] },
}));

function ElapsedTime({ timer }: { timer: ReadingTimer }): ReactNode {
    const elapsedTime = formatElapsedTime(useElapsedSeconds(timer));
    return (
        <AppText role="timer" variant="title" style={useStyles().time}>
            {timer.resumedAt === null ? `${elapsedTime} · paused` : elapsedTime}
        </AppText>
    );
}

/** The running or paused timer of the book with `bookId`. Stopping it opens Log Progress with its minutes. */
export function TimerBar({ bookId }: { bookId: string }): ReactNode {
    const styles = useStyles();
    const openSheet = useOpenSheet();
    const { timer, resumeTimer, pauseTimer, discardTimer } = useReadingTimer(bookId);

    function openLogProgress(minutes: number, date?: CalendarDate): void {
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
    function handleStop(): void {
        pauseTimer((minutes) => (minutes >= LONG_TIMER_MINUTES ? confirmMinutes(minutes) : openLogProgress(minutes)));
    }

    if (!timer) {
        return null;
    }
    return (
        <View style={styles.bar}>
            <Icon name="timer-outline" size={20} color="accent" />
            <ElapsedTime timer={timer} />
            {timer.resumedAt === null ? (
                <>
                    <IconButton icon="trash-outline" label="Discard timer" color="accent" onPress={discardTimer} />
                    <IconButton icon="play" label="Resume timer" color="accent" onPress={resumeTimer} />
                </>
            ) : (
                <IconButton icon="pause" label="Pause timer" color="accent" onPress={pauseTimer} />
            )}
            <IconButton icon="stop" label="Stop timer" color="accent" onPress={handleStop} />
        </View>
    );
}
