import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { useElapsedSeconds, useReadingTimer } from "@/hooks/progress/use-reading-timer";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { formatElapsedTime, type ReadingTimer } from "@/models/reading-timer";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/styles/layout";

import { useLogProgress } from "./use-log-progress";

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
    const logProgress = useLogProgress(bookId);
    const { timer, resumeTimer, pauseTimer, discardTimer } = useReadingTimer(bookId);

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
            <IconButton icon="stop" label="Stop timer" color="accent" onPress={logProgress} />
        </View>
    );
}
