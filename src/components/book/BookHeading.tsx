import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BookCover } from "@/components/cover/BookCover";
import { AppText } from "@/components/ui/AppText";
import type { BookCoverFields } from "@/models/book";
import { formatAuthors } from "@/models/book-labels";
import { SPACING } from "@/styles/layout";

interface BookHeadingProps {
    book: BookCoverFields;
    /** Defaults to the authors. */
    subtitle?: string;
    trailing?: ReactNode;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    text: { flex: 1 },
});

/** A small cover and title that say which book a sheet, form or row is about. */
export function BookHeading({ book, subtitle, trailing }: BookHeadingProps): ReactNode {
    return (
        <View style={styles.row}>
            <BookCover book={book} width={34} />
            <View style={styles.text}>
                <AppText variant="title" numberOfLines={2}>
                    {book.title}
                </AppText>
                <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                    {subtitle ?? formatAuthors(book.authors)}
                </AppText>
            </View>
            {trailing}
        </View>
    );
}
