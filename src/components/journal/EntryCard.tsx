import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { RatingStars } from "@/components/rating/RatingStars";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { JournalEntry } from "@/models/journal-entry";
import { ENTRY_KIND_LABELS } from "@/models/journal-labels";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

import { EntryBody } from "./EntryBody";

interface EntryCardProps {
    entry: JournalEntry;
    /** Adds the book's cover and title, which open the book. */
    showsBook?: boolean;
    searchText?: string;
    onOpenMenu: (entry: JournalEntry) => void;
    onCollapse?: () => void;
}

const styles = StyleSheet.create({
    footer: {
        marginRight: -SPACING.sm,
        marginTop: -2,
        marginBottom: -SPACING.xs,
        flexDirection: "row",
        alignItems: "center",
    },
    compactFooter: { marginTop: -SPACING.md, marginBottom: -SPACING.md },
    bookLink: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.sm + 2 },
    source: { flex: 1 },
});

/** One quote, note or review, with its source and its menu. */
export function EntryCard({ entry, showsBook, searchText = "", onOpenMenu, onCollapse }: EntryCardProps): ReactNode {
    const { kind, book, rating = null } = entry;
    const caption = [ENTRY_KIND_LABELS[kind], ...entry.details].join(" · ");
    const source = (
        <View style={styles.source}>
            {showsBook && (
                <AppText variant="secondaryStrong" numberOfLines={1}>
                    {book.title}
                </AppText>
            )}
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {caption}
            </AppText>
        </View>
    );

    return (
        <Card>
            {rating !== null && <RatingStars rating={rating} size={17} />}
            <EntryBody entry={entry} searchText={searchText} onCollapse={onCollapse} />
            <View style={[styles.footer, !showsBook && styles.compactFooter]}>
                {showsBook ? (
                    <Touchable
                        label={`${book.title}, ${caption}`}
                        onPress={() => router.navigate(`/book/${book.id}`)}
                        style={styles.bookLink}
                    >
                        <BookCover book={book} width={24} />
                        {source}
                    </Touchable>
                ) : (
                    source
                )}
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`${ENTRY_KIND_LABELS[kind]} options`}
                    color="textMuted"
                    onPress={() => onOpenMenu(entry)}
                />
            </View>
        </Card>
    );
}
