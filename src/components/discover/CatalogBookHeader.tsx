import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BookCover } from "@/components/cover/BookCover";
import { AppText } from "@/components/ui/AppText";
import { formatAuthors } from "@/models/book-labels";
import type { CatalogBook } from "@/models/catalog-book";
import { describeEdition } from "@/models/catalog-search";
import { SPACING } from "@/styles/layout";

// A sheet's header does not scroll, so its text is limited in size and length.
const TEXT_LIMITS = { maxFontSizeMultiplier: 1.4, numberOfLines: 2 };

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingBottom: SPACING.xs },
    facts: { flex: 1, gap: SPACING.xs },
});

/** A catalog book's cover beside its title, authors, edition and genres. */
export function CatalogBookHeader({ book }: { book: CatalogBook }): ReactNode {
    return (
        <View style={styles.header}>
            <BookCover book={book} width={108} />
            <View style={styles.facts}>
                <AppText {...TEXT_LIMITS} role="heading" aria-level={2} variant="heading" numberOfLines={4}>
                    {book.title}
                </AppText>
                <AppText {...TEXT_LIMITS} variant="bodyStrong" color="accent">
                    {formatAuthors(book.authors)}
                </AppText>
                {[describeEdition(book), book.genres.join(", ")].filter(Boolean).map((line) => (
                    <AppText key={line} {...TEXT_LIMITS} variant="secondary" color="textMuted">
                        {line}
                    </AppText>
                ))}
            </View>
        </View>
    );
}
