import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { FinishReadButton } from "@/components/read/FinishReadButton";
import { StartTimerButton } from "@/components/timer/StartTimerButton";
import { TimerBar } from "@/components/timer/TimerBar";
import { useLogProgress } from "@/components/timer/use-log-progress";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useToday } from "@/context/today-context";
import { type BookDetail, getReadProgress, isAtEnd } from "@/models/book-detail";
import { estimateDaysLeft } from "@/models/pace";
import { computePercent, formatProgress } from "@/models/position";
import { findOpenRead } from "@/models/read-order";
import { SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { useCurrentReadCoverWidth } from "./use-current-read-cover-width";

const styles = StyleSheet.create({
    card: { flexGrow: 1, flexBasis: 320, flexShrink: 1, gap: SPACING.md },
    row: { flexDirection: "row", gap: SPACING.md + 2 },
    body: { flex: 1, justifyContent: "space-between", gap: SPACING.sm },
    position: { flexDirection: "row", gap: SPACING.sm, marginVertical: SPACING.xs + 1 },
    fill: { flex: 1 },
    logButton: { flex: 1, paddingHorizontal: SPACING.xs },
    actions: { flexDirection: "row", gap: SPACING.sm },
});

/** A book being read: its progress, with Log progress and the timer or, at the end, Mark as finished. */
export function CurrentReadCard({ detail }: { detail: BookDetail }): ReactNode {
    const { book } = detail;
    const coverWidth = useCurrentReadCoverWidth();
    const today = useToday();
    const logProgress = useLogProgress(book.id);
    const progress = getReadProgress(detail, findOpenRead(detail.reads));
    const { position, length, unit } = progress;
    const percent = length === null ? null : computePercent(position, length);
    const progressText =
        position === 0 && length === null ? "Nothing logged yet" : formatProgress(position, length, unit);
    const daysLeft = estimateDaysLeft(progress, today);
    const estimate = daysLeft !== null && `about ${formatCount(daysLeft, "day")} left`;
    const subtitle = [book.authors[0], estimate || (unit === "minutes" && "audio")].filter(Boolean).join(" · ");
    const openBook = (): void => router.navigate(`/book/${book.id}`);

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <Touchable label={book.title} aria-hidden tabIndex={-1} onPress={openBook}>
                    <BookCover book={book} width={coverWidth} />
                </Touchable>
                <View style={styles.body}>
                    <Touchable
                        label={[book.title, subtitle, progressText].filter(Boolean).join(", ")}
                        onPress={openBook}
                    >
                        <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={1.6}>
                            {book.title}
                        </AppText>
                        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                            {subtitle}
                        </AppText>
                        <View style={styles.position}>
                            <AppText variant="secondary" color="textMuted" style={styles.fill}>
                                {progressText}
                            </AppText>
                            {percent !== null && <AppText variant="secondaryStrong">{`${percent}%`}</AppText>}
                        </View>
                        {percent !== null && <ProgressBar percent={percent} label={`Progress in ${book.title}`} />}
                    </Touchable>
                    {isAtEnd(progress) ? (
                        <FinishReadButton book={book} />
                    ) : (
                        <View style={styles.actions}>
                            <Button
                                label="Log progress"
                                accessibilityLabel={`Log progress in ${book.title}`}
                                style={styles.logButton}
                                onPress={logProgress}
                            />
                            <StartTimerButton book={book} />
                        </View>
                    )}
                </View>
            </View>
            <TimerBar bookId={book.id} />
        </Card>
    );
}
