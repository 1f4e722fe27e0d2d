import { countLines, FONT_SIZE_STEP, measureWords } from "./text-fit";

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

/** Returns the largest font size at which `text`, with its own line breaks, wraps within `constraints`. */
export function fitWrappedText(text: string, constraints: WrapConstraints): WrappedTextFit {
    const { width, maxHeight = Infinity, maxLineCount = Infinity, minFontSize, maxFontSize, lineHeight } = constraints;
    const paragraphs = text.split("\n").map(measureWords);

    function measureFit(fontSize: number): WrappedTextFit {
        const lineLimit = Math.min(maxLineCount, Math.floor(maxHeight / (fontSize * lineHeight)));
        const lineCount = paragraphs.reduce((total, words) => total + countLines(words, width / fontSize), 0);
        return { fontSize, lineLimit, isTruncated: lineCount > lineLimit };
    }

    let fit = measureFit(maxFontSize);
    while (fit.isTruncated && fit.fontSize > minFontSize) {
        fit = measureFit(fit.fontSize - FONT_SIZE_STEP);
    }
    return fit;
}
