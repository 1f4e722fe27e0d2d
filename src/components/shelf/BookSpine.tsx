import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, Text, type TextStyle, View, type ViewStyle } from "react-native";

import { getCoverColorStyles } from "@/components/cover/cover-color-styles";
import type { BookSummary } from "@/models/book";
import { getSpineWidth } from "@/models/spine-packing";
import { getCoverDesign } from "@/styles/cover-design";
import { SPINE_EDGE_COLORS } from "@/styles/spine-design";
import { FONT_FAMILIES } from "@/styles/typography";
import { memoizeByKey } from "@/utils/memoize";
import { hashText } from "@/utils/text";
import { estimateTextWidth, removeSubtitle } from "@/utils/text-fit";

/** The height of the tallest spine at a scale of 1. */
export const MAX_SPINE_HEIGHT = 160;

const HEIGHT_VARIATION = 26;
const FONT_SIZES = { max: 13, singleLineMin: 11, min: 9 };
const EDGE_WIDTH = 1.5;

interface SpineLayout {
    title: string;
    lineCount: number;
    containerStyle: StyleProp<ViewStyle>;
    bandsStyle: StyleProp<ViewStyle>;
    titleStyle: StyleProp<TextStyle>;
}

// A shelf mounts dozens of spines, and on web a style sheet is much cheaper than the same inline styles.
const getStyles = memoizeByKey((scale: number) =>
    StyleSheet.create({
        spine: {
            borderTopLeftRadius: 3 * scale,
            borderTopRightRadius: 3 * scale,
            borderLeftWidth: EDGE_WIDTH * scale,
            borderRightWidth: EDGE_WIDTH * scale,
            borderLeftColor: SPINE_EDGE_COLORS.highlight,
            borderRightColor: SPINE_EDGE_COLORS.shade,
        },
        bands: { flex: 1, marginVertical: 8 * scale, borderTopWidth: 2 * scale, borderBottomWidth: 5 * scale },
        title: {
            position: "absolute",
            textAlign: "center",
            fontFamily: FONT_FAMILIES.serif,
            transform: [{ rotate: "90deg" }],
        },
    }),
);

/** Returns the font size and line count at which `title` fits in `length`, both at a scale of 1. */
function fitTitle(title: string, length: number): { fontSize: number; lineCount: number } {
    // Sizes are whole numbers, because the text engine caches shaping and glyphs per size.
    const singleLineSize = length / Math.max(1, estimateTextWidth(title));
    if (singleLineSize >= FONT_SIZES.singleLineMin) {
        return { fontSize: Math.min(FONT_SIZES.max, Math.floor(singleLineSize)), lineCount: 1 };
    }
    const twoLineSize = Math.min(FONT_SIZES.singleLineMin - 1, Math.floor(singleLineSize * 1.7));
    return { fontSize: Math.max(FONT_SIZES.min, twoLineSize), lineCount: 2 };
}

/** Lays out the spine of `book` at `scale`. The width follows its length, and the height its title's hash. */
export function getSpineLayout(book: BookSummary, scale: number): SpineLayout {
    const styles = getStyles(scale);
    const colorStyles = getCoverColorStyles(getCoverDesign(book));
    const width = getSpineWidth(book) * scale;
    const height = (MAX_SPINE_HEIGHT - (hashText(book.title) % HEIGHT_VARIATION)) * scale;
    const title = removeSubtitle(book.title);
    const titleLength = height - 32 * scale;
    const { fontSize, lineCount } = fitTitle(title, titleLength / scale);
    const lineHeight = fontSize * (lineCount === 1 ? 1.5 : 1.2) * scale;
    // The title is laid out level, around the center of the space between the bands, and then rotated.
    const titleBox = {
        width: titleLength,
        maxWidth: titleLength,
        left: (width - titleLength) / 2 - EDGE_WIDTH * scale,
        top: (height - lineHeight * lineCount) / 2 - 2 * scale,
        fontSize: fontSize * scale,
        lineHeight,
    };
    return {
        title,
        lineCount,
        containerStyle: [{ width, height }, styles.spine, colorStyles.fill],
        bandsStyle: [styles.bands, colorStyles.bands],
        titleStyle: [titleBox, styles.title, colorStyles.text],
    };
}

/** The bands and the rotated title of a spine, for a parent that has `layout.containerStyle`. */
export function SpineContent({ layout }: { layout: SpineLayout }): ReactNode {
    return (
        <>
            <View style={layout.bandsStyle} />
            <Text aria-hidden allowFontScaling={false} numberOfLines={layout.lineCount} style={layout.titleStyle}>
                {layout.title}
            </Text>
        </>
    );
}

/** A decorative spine in the colors of the book's cover. `scale` multiplies its layout, so it stays sharp. */
export function BookSpine({ book, scale }: { book: BookSummary; scale: number }): ReactNode {
    const layout = getSpineLayout(book, scale);
    return (
        <View style={layout.containerStyle}>
            <SpineContent layout={layout} />
        </View>
    );
}
