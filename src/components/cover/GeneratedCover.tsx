import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { BookCoverFields } from "@/models/book";
import { type CoverDesign, getCoverRadius } from "@/styles/cover-design";
import { FONT_FAMILIES } from "@/styles/typography";
import { estimateTextWidth, fitFontSize, removeSubtitle, roundDownFontSize } from "@/utils/text-fit";

import { getCoverColorStyles } from "./cover-color-styles";
import { getCoverShapeStyles } from "./cover-shape-styles";
import { CoverPattern } from "./CoverPattern";

interface GeneratedCoverProps {
    book: BookCoverFields;
    design: CoverDesign;
    width: number;
}

const MIN_WIDTH_FOR_TITLE = 44;
const MIN_WIDTH_FOR_AUTHOR = 68;
const TITLE_LINE_HEIGHT = 1.22;

/** In em, about 20 letters. A wider word would be illegible on one line of a cover. */
const MAX_WORD_WIDTH = 12;

const styles = StyleSheet.create({
    title: { position: "absolute", top: "7%", left: "13%", right: "5%", fontFamily: FONT_FAMILIES.serif },
    author: { position: "absolute", bottom: "5%", left: "13%", right: "4%", fontWeight: "600" },
});

function getInitial(title: string): string {
    return ([...title.replace(/^(the|an|a) |^["'“‘¿¡([]+/i, "")][0] ?? "").toUpperCase();
}

/** Returns the font size that fits `author` on one line of a cover that is `width` wide. */
function getAuthorFontSize(author: string, width: number): number {
    return roundDownFontSize(width * Math.max(0.048, Math.min(0.066, 0.83 / estimateTextWidth(author))));
}

/** The pattern, title and author of a cover. Its parent is `width` wide, and has the background of `design`. */
export function GeneratedCover({ book, design, width }: GeneratedCoverProps): ReactNode {
    const colorStyle = getCoverColorStyles(design).text;
    const hasTitle = width >= MIN_WIDTH_FOR_TITLE;
    const title = hasTitle ? removeSubtitle(book.title) : getInitial(book.title);
    const titleBox = {
        width: width * 0.82,
        height: width * 0.58,
        maxFontSize: width * (hasTitle ? 0.145 : 0.38),
        lineHeight: TITLE_LINE_HEIGHT,
        maxWordWidth: MAX_WORD_WIDTH,
    };
    const fontSize = fitFontSize(title, titleBox);
    const author = (book.authors[0] ?? "").toUpperCase();

    return (
        <>
            <CoverPattern design={design} width={width} />
            <View style={getCoverShapeStyles(getCoverRadius(width)).edge} />
            <Text
                allowFontScaling={false}
                style={[{ fontSize, lineHeight: fontSize * TITLE_LINE_HEIGHT }, styles.title, colorStyle]}
            >
                {title}
            </Text>
            {width >= MIN_WIDTH_FOR_AUTHOR && (
                <Text
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={[{ fontSize: getAuthorFontSize(author, width) }, styles.author, colorStyle]}
                >
                    {author}
                </Text>
            )}
        </>
    );
}
