import { estimateTextWidth } from "./text-fit";

const FONT_SIZE_STEP = 0.5;

export interface WrapConstraints {
    width: number;
    maxHeight?: number;
    maxLineCount?: number;
    minFontSize: number;
    maxFontSize: number;
    /** A multiple of the font size. */
    lineHeight: number;
}

export interface WrappedTextFit {
    fontSize: number;
    /** The most lines that the constraints allow at `fontSize`. */
    lineLimit: number;
    /** True when the text needs more than `lineLimit` lines even at the minimum font size. */
    isTruncated: boolean;
}

/** Counts the lines of one paragraph. Widths are in em. A word wider than `lineWidth` breaks between characters. */
function countLines(wordWidths: readonly number[], lineWidth: number): number {
    const spaceWidth = estimateTextWidth(" ");
    const brokenLineWidth = Math.floor(lineWidth);
    let lineCount = 1;
    let usedWidth = 0;
    for (const wordWidth of wordWidths) {
        if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
            lineCount += 1;
            usedWidth = 0;
        }
        const breakCount = wordWidth > lineWidth ? Math.floor(wordWidth / brokenLineWidth) : 0;
        lineCount += breakCount;
        usedWidth += wordWidth - breakCount * brokenLineWidth + spaceWidth;
    }
    return lineCount;
}

/** Returns the largest font size at which `text`, with its own line breaks, wraps within `constraints`. */
export function fitWrappedText(text: string, constraints: WrapConstraints): WrappedTextFit {
    const { width, maxHeight = Infinity, maxLineCount = Infinity, minFontSize, maxFontSize, lineHeight } = constraints;
    const paragraphs = text.split("\n").map((paragraph) => paragraph.split(" ").map(estimateTextWidth));

    function measureFit(fontSize: number): WrappedTextFit {
        const lineLimit = Math.min(maxLineCount, Math.floor(maxHeight / (fontSize * lineHeight)));
        const lineCount = paragraphs.reduce((total, wordWidths) => total + countLines(wordWidths, width / fontSize), 0);
        return { fontSize, lineLimit, isTruncated: lineCount > lineLimit };
    }

    let fit = measureFit(maxFontSize);
    while (fit.isTruncated && fit.fontSize > minFontSize) {
        fit = measureFit(fit.fontSize - FONT_SIZE_STEP);
    }
    return fit;
}
