import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BookHeading } from "@/components/book/BookHeading";
import { IconButton } from "@/components/controls/IconButton";
import { TextButton } from "@/components/controls/TextButton";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { Card } from "@/components/ui/Card";
import { useOpenSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import { useEraseBooks, useRecoverBooks } from "@/hooks/book/use-deleted-books";
import type { DeletedBook } from "@/storage/deleted-book-storage";
import { SPACING } from "@/styles/layout";
import { countDaysBetween, toCalendarDate } from "@/utils/dates";
import { formatCount } from "@/utils/number-format";

/** The actions wrap under a heading that would be narrower than this, at a text scale of 1. */
const MIN_HEADING_WIDTH = 160;

const styles = StyleSheet.create({
    card: {
        marginBottom: SPACING.sm,
        paddingRight: SPACING.xs,
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
    },
    heading: { flexGrow: 1, flexShrink: 1 },
    actions: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});

/** A book in Recently deleted, with Recover and Delete forever. */
export function DeletedBookCard({ book }: { book: DeletedBook }): ReactNode {
    const { fontScale } = useWindowDimensions();
    const today = useToday();
    const openSheet = useOpenSheet();
    const showToast = useShowToast();
    const recoverBooks = useRecoverBooks();
    const eraseBooks = useEraseBooks();
    const daysLeft = countDaysBetween(today, toCalendarDate(book.expiresAt));

    function confirmErase(): void {
        openSheet(
            <ConfirmSheet
                title={`Delete ${book.title} forever?`}
                message="Its reads, sessions, quotes and notes go with it. This can't be undone."
                confirmLabel="Delete forever"
                isDestructive
                onConfirm={() => eraseBooks.run([book.id], () => showToast({ message: "Deleted forever" }))}
            />,
        );
    }

    return (
        <Card style={styles.card}>
            <View style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
                <BookHeading
                    book={book}
                    subtitle={daysLeft > 0 ? `${formatCount(daysLeft, "day")} left` : "Last day"}
                />
            </View>
            <View style={styles.actions}>
                <TextButton
                    label="Recover"
                    accessibilityLabel={`Recover ${book.title}`}
                    onPress={() => recoverBooks.run([book.id], () => showToast({ message: "Back in your library" }))}
                />
                <IconButton
                    icon="trash-outline"
                    color="danger"
                    label={`Delete ${book.title} forever`}
                    onPress={confirmErase}
                />
            </View>
        </Card>
    );
}
