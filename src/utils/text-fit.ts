import { memoizeByKey } from "./memoize";

// Full-width scripts (CJK, Hangul) take one em per character, and a line can break between any two.
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7ff\uff00-\uffef]/;
// Thai, Lao and Khmer have no spaces between words, so they are estimated to break in the same way.
const UNSPACED_RANGES = "\\u0e00-\\u0eff\\u1780-\\u17ff\\u2e80-\\ud7ff\\uff00-\\uffef";
const WORD_PATTERN = new RegExp(`([${UNSPACED_RANGES}]|[^\\s${UNSPACED_RANGES}]+)\\s*`, "g");

/** Fitted sizes are multiples of this, because the text engine caches shaping and glyphs per size. */
export const FONT_SIZE_STEP = 0.5;

/** Upper bounds on character widths in the serif face, in em. The first matching pattern applies. */
const CHARACTER_WIDTHS = [
    { pattern: /[ ilj.,:;'’!]/, width: 0.36 },
    { pattern: /[tf]/, width: 0.42 },
    { pattern: /[WЖШЩЮ]/, width: 1.2 },
    { pattern: /[mwMМЫжшщю—]/, width: 1 },
    { pattern: FULL_WIDTH_CHARACTER, width: 1 },
    { pattern: /[HNИНПФЦмфыω]/, width: 0.87 },
    { pattern: /[bdhknpquа-яα-ω]/, width: 0.7 },
];

function classifyCharacterWidth(character: string): number {
    const defaultWidth = character === character.toLowerCase() ? 0.61 : 0.79;
    return CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? defaultWidth;
}

// Scrolling a shelf measures every title that comes into view.
const estimateCharacterWidth = memoizeByKey(classifyCharacterWidth);

/** Estimates the width of `text` in the serif face, in em. */
export function estimateTextWidth(text: string): number {
    return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

interface TextBox {
    width: number;
    height: number;
    maxFontSize: number;
    /** A multiple of the font size. */
    lineHeight: number;
    /** In em. A wider word is broken, and does not shrink the text. Without it, no word is broken. */
    maxWordWidth?: number;
}

/** The width in em of a run of text between line break opportunities, and of the space after it. */
interface MeasuredWord {
    width: number;
    spaceWidth: number;
}

/** Splits `text` at its line break opportunities, and measures each run. */
export function measureWords(text: string): MeasuredWord[] {
    return (text.match(WORD_PATTERN) ?? []).map((run) => {
        const word = run.trimEnd();
        return { width: estimateTextWidth(word), spaceWidth: word === run ? 0 : estimateCharacterWidth(" ") };
    });
}

/** Counts the lines that `words` take at `lineWidth` em. A word wider than a line breaks between characters. */
export function countLines(words: readonly MeasuredWord[], lineWidth: number): number {
    const brokenLineWidth = Math.floor(lineWidth);
    let lineCount = 1;
    let usedWidth = 0;
    for (const { width, spaceWidth } of words) {
        if (usedWidth > 0 && usedWidth + width > lineWidth) {
            lineCount += 1;
            usedWidth = 0;
        }
        const breakCount = width > lineWidth ? Math.floor(width / brokenLineWidth) : 0;
        lineCount += breakCount;
        usedWidth += width - breakCount * brokenLineWidth + spaceWidth;
    }
    return lineCount;
}

/** Returns the largest multiple of FONT_SIZE_STEP that is at most `fontSize`, and at least one step. */
export function roundDownFontSize(fontSize: number): number {
    return Math.max(1, Math.floor(fontSize / FONT_SIZE_STEP)) * FONT_SIZE_STEP;
}

/** Returns the largest font size at which `text` wraps inside `box` with no word up to `box.maxWordWidth` broken. */
export function fitFontSize(text: string, box: TextBox): number {
    const words = measureWords(text);
    const longestWordWidth = Math.max(1, ...words.map((word) => word.width));
    const minLineWidth = Math.min(longestWordWidth, box.maxWordWidth ?? Infinity);
    let fontSize = roundDownFontSize(Math.min(box.maxFontSize, box.width / minLineWidth));
    while (fontSize > 1 && countLines(words, box.width / fontSize) * fontSize * box.lineHeight > box.height) {
        fontSize -= FONT_SIZE_STEP;
    }
    return fontSize;
}

/** Returns `title` without the subtitle that follows a colon, semicolon or opening parenthesis. */
export function removeSubtitle(title: string): string {
    return title.split(/[:;] | \(|：/)[0] || title;
}
