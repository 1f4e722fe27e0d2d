import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AddLengthButton } from "@/components/read/AddLengthButton";
import { FinishReadButton } from "@/components/read/FinishReadButton";
import { TimerBar } from "@/components/timer/TimerBar";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useToday } from "@/context/today-context";
import { type BookDetail, getReadProgress, isAtEnd } from "@/models/book-detail";
import { estimateDaysLeft } from "@/models/pace";
import { computePercent, formatAmount, formatProgress } from "@/models/position";
import { findOpenRead } from "@/models/read-order";
import { SPACING } from "@/styles/layout";
import { formatShortDate } from "@/utils/date-format";
import { addCalendarDays } from "@/utils/dates";

const styles = StyleSheet.create({
    summary: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: SPACING.md,
    },
});

/** Where the open Read stands, with the estimated finish date and the timer. */
export function BookProgressCard({ detail }: { detail: BookDetail }): ReactNode {
    const today = useToday();
    const openRead = findOpenRead(detail.reads);
    if (!openRead) {
        return null;
    }
    const progress = getReadProgress(detail, openRead);
    const { position, length, unit } = progress;
    const daysLeft = detail.book.status === "reading" ? estimateDaysLeft(progress, today) : null;
    const positionText = `${formatProgress(position, null, unit)}${unit === "minutes" ? " in" : ""}`;

    return (
        <Card>
            <View style={styles.summary}>
                <AppText variant="title">{position === 0 ? "At the beginning" : positionText}</AppText>
                {length !== null && (
                    <AppText variant="secondary" color="textMuted">
                        {isAtEnd(progress) ? "At the end" : `${formatAmount(length - position, unit)} left`}
                    </AppText>
                )}
            </View>
            {length === null ? (
                <AddLengthButton bookId={detail.book.id} progress={progress} />
            ) : (
                <ProgressBar percent={computePercent(position, length)} label="Progress" />
            )}
            {daysLeft !== null && (
                <AppText variant="secondary" color="textMuted">
                    {`At this pace you'll finish around ${formatShortDate(addCalendarDays(today, daysLeft), today)}.`}
                </AppText>
            )}
            {isAtEnd(progress) && <FinishReadButton book={detail.book} variant="secondary" />}
            <TimerBar bookId={detail.book.id} />
        </Card>
    );
}
