import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { BookCover } from "@/components/cover/BookCover";
import { ActionSheet } from "@/components/sheet/ActionSheet";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useOpenSheet } from "@/context/sheet-context";
import type { Book, BookFormat } from "@/models/book";
import type { BookDetail } from "@/models/book-detail";
import { FORMAT_LABELS, formatAuthors } from "@/models/book-labels";
import { formatAmount, getBookLength, getPositionUnit } from "@/models/position";
import { SHADOWS } from "@/styles/colors";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { TEXT_VARIANTS } from "@/styles/typography";
import { fitFontSize } from "@/utils/text-fit";

import { BookRatingRow } from "./BookRatingRow";
import { navigateToTag } from "./navigate-to-tag";

const FORMAT_ICONS: Record<BookFormat, IconName> = {
    print: "book-outline",
    ebook: "tablet-portrait-outline",
    audio: "headset-outline",
};

const MAX_HERO_WIDTH = 358;
const MAX_TITLE_SCALE = 1.3;
const MIN_TITLE_FONT_SIZE = 16;
const TITLE_LINE_HEIGHT = 1.2;

const styles = StyleSheet.create({
    hero: { flexDirection: "row", gap: SPACING.lg, paddingBottom: SPACING.xs },
    cover: { boxShadow: SHADOWS.floating },
    text: { flex: 1, justifyContent: "flex-end", gap: SPACING.xs },
    // The negative margin gives one line of text a 44 pt target without spreading the layout.
    authors: { paddingVertical: SPACING.md, marginVertical: -SPACING.md },
    format: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, pointerEvents: "none" },
    formatText: { flex: 1 },
});

function describeFormat(book: Book): string {
    const unit = getPositionUnit(book.format);
    const length = getBookLength(book, unit);
    return length === null
        ? FORMAT_LABELS[book.format]
        : `${FORMAT_LABELS[book.format]} · ${formatAmount(length, unit)}`;
}

/** The top of Book Detail: the cover, title, authors, format and ratings. */
export function BookHero({ detail }: { detail: BookDetail }): ReactNode {
    const { book } = detail;
    const openSheet = useOpenSheet();
    const { width, fontScale } = useWindowDimensions();
    const heroWidth = Math.min(MAX_HERO_WIDTH, width - 2 * SCREEN_MARGIN);
    const coverWidth = Math.round(heroWidth * 0.345);
    const titleBox = {
        width: (heroWidth - coverWidth - SPACING.lg) / Math.min(fontScale, MAX_TITLE_SCALE),
        height: 130,
        maxFontSize: TEXT_VARIANTS.display.fontSize,
        lineHeight: TITLE_LINE_HEIGHT,
    };
    const fittedFontSize = fitFontSize(book.title, titleBox);
    const fontSize = Math.max(MIN_TITLE_FONT_SIZE, fittedFontSize);

    function handleAuthorsPress(): void {
        const actions = book.authors.map((author) => ({
            label: author,
            onPress: () => navigateToTag("author", author),
        }));
        if (actions.length === 1) {
            actions[0]?.onPress();
        } else {
            openSheet(<ActionSheet title="Books by" actions={actions} />);
        }
    }

    return (
        <View style={styles.hero}>
            <BookCover book={book} width={coverWidth} style={styles.cover} />
            <View style={styles.text}>
                <AppText
                    role="heading"
                    variant="display"
                    maxFontSizeMultiplier={MAX_TITLE_SCALE}
                    selectable
                    style={{ fontSize, lineHeight: fontSize * TITLE_LINE_HEIGHT }}
                >
                    {book.title}
                </AppText>
                {book.authors.length > 0 && (
                    <Touchable
                        label={`Books by ${formatAuthors(book.authors)}`}
                        onPress={handleAuthorsPress}
                        style={styles.authors}
                    >
                        <AppText variant="bodyStrong" color="accent" numberOfLines={3}>
                            {formatAuthors(book.authors)}
                        </AppText>
                    </Touchable>
                )}
                <View style={styles.format}>
                    <Icon name={FORMAT_ICONS[book.format]} size={15} color="textMuted" />
                    <AppText variant="secondary" color="textMuted" style={styles.formatText}>
                        {describeFormat(book)}
                    </AppText>
                </View>
                <BookRatingRow detail={detail} />
            </View>
        </View>
    );
}
