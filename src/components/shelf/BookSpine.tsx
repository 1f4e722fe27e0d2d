import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { BookSummary } from "@/models/book";
import { getSpineWidth } from "@/models/spine-packing";
import { getCoverDesign } from "@/styles/cover-design";
import { SPINE_EDGE_COLORS } from "@/styles/spine-design";
import { FONT_FAMILIES } from "@/styles/typography";
import { hashText } from "@/utils/text";
import { estimateTextWidth, removeSubtitle } from "@/utils/text-fit";

/** The height of the tallest spine at a scale of 1. */
export const MAX_SPINE_HEIGHT = 160;

const HEIGHT_VARIATION = 26;
const FONT_SIZES = { max: 13, singleLineMin: 11, min: 9 };

const styles = StyleSheet.create({
    spine: { overflow: "hidden" },
    bands: { position: "absolute", left: 0, right: 0 },
    title: { position: "absolute", textAlign: "center", fontFamily: FONT_FAMILIES.serif },
});

/** Returns the size of the spine of `book` at `scale`. The width follows its length, and the height its title's hash. */
export function getSpineSize(book: BookSummary, scale = 1): { width: number; height: number } {
    return {
        width: getSpineWidth(book) * scale,
        height: (MAX_SPINE_HEIGHT - (hashText(book.title) % HEIGHT_VARIATION)) * scale,
    };
}

/** Returns the font size and line count at which `title` fits in `length`, both at a scale of 1. */
function fitTitle(title: string, length: number): { fontSize: number; lineCount: number } {
    const singleLineSize = length / Math.max(1, estimateTextWidth(title));
    if (singleLineSize >= FONT_SIZES.singleLineMin) {
        return { fontSize: Math.min(FONT_SIZES.max, singleLineSize), lineCount: 1 };
    }
    const twoLineSize = Math.min(FONT_SIZES.singleLineMin - 0.5, singleLineSize * 1.7);
    return { fontSize: Math.max(FONT_SIZES.min, twoLineSize), lineCount: 2 };
}

/** A decorative spine in the colors of the book's cover. `scale` multiplies its layout, so it stays sharp. */
export function BookSpine({ book, scale = 1 }: { book: BookSummary; scale?: number }): ReactNode {
    const { background, foreground, patternColor } = getCoverDesign(book);
    const { width, height } = getSpineSize(book, scale);
    const title = removeSubtitle(book.title);
    const edgeWidth = 1.5 * scale;
    const titleLength = height - 32 * scale;
    const { fontSize, lineCount } = fitTitle(title, titleLength / scale);
    const lineHeight = fontSize * (lineCount === 1 ? 1.5 : 1.2) * scale;

    return (
        <View
            aria-hidden
            style={[
                styles.spine,
                {
                    width,
                    height,
                    backgroundColor: background,
                    borderTopLeftRadius: 3 * scale,
                    borderTopRightRadius: 3 * scale,
                    borderLeftWidth: edgeWidth,
                    borderRightWidth: edgeWidth,
                    borderLeftColor: SPINE_EDGE_COLORS.highlight,
                    borderRightColor: SPINE_EDGE_COLORS.shade,
                },
            ]}
        >
            <View
                style={[
                    styles.bands,
                    {
                        top: 8 * scale,
                        bottom: 9 * scale,
                        borderTopWidth: 2 * scale,
                        borderBottomWidth: 5 * scale,
                        borderColor: patternColor,
                    },
                ]}
            />
            <Text
                allowFontScaling={false}
                numberOfLines={lineCount}
                style={[
                    styles.title,
                    {
                        // The title is laid out level around the center of the space between the bands, then rotated.
                        width: titleLength,
                        maxWidth: titleLength,
                        left: (width - titleLength) / 2 - edgeWidth,
                        top: (height - lineHeight * lineCount) / 2 - 2 * scale,
                        transform: [{ rotate: "90deg" }],
                        color: foreground,
                        fontSize: fontSize * scale,
                        lineHeight,
                    },
                ]}
            >
                {title}
            </Text>
        </View>
    );
}
