// Full-width scripts (CJK, Hangul) take one em per character, and a line can break between any two.
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7ff\uff00-\uffef]/;
const WORD_PATTERN = /([\u2e80-\ud7ff\uff00-\uffef]|[^\s\u2e80-\ud7ff\uff00-\uffef]+)\s*/g;

const SHRINK_FACTOR = 0.95;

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
const widthByCharacter = new Map<string, number>();

function estimateCharacterWidth(character: string): number {
    const width = widthByCharacter.get(character) ?? classifyCharacterWidth(character);
    widthByCharacter.set(character, width);
    return width;
}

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
}

/** Returns the widths, in em, of the runs of `text` that a line break cannot split, each with the space after it. */
function measureWords(text: string): { width: number; spaceWidth: number }[] {
    return (text.match(WORD_PATTERN) ?? []).map((run) => {
        const word = run.trimEnd();
        return { width: estimateTextWidth(word), spaceWidth: word === run ? 0 : estimateCharacterWidth(" ") };
    });
}

function countLines(words: ReturnType<typeof measureWords>, lineWidth: number): number {
    let lineCount = 1;
    let usedWidth = 0;
    for (const { width, spaceWidth } of words) {
        if (usedWidth > 0 && usedWidth + width > lineWidth) {
            lineCount += 1;
            usedWidth = 0;
        }
        usedWidth += width + spaceWidth;
    }
    return lineCount;
}

/** Returns the largest font size at which `text` wraps inside `box` with no word broken. */
export function fitFontSize(text: string, box: TextBox): number {
    const words = measureWords(text);
    let fontSize = Math.min(box.maxFontSize, box.width / Math.max(1, ...words.map((word) => word.width)));
    while (fontSize > 1 && countLines(words, box.width / fontSize) * fontSize * box.lineHeight > box.height) {
        fontSize *= SHRINK_FACTOR;
    }
    return fontSize;
}

/** Returns `title` without the subtitle that follows a colon, semicolon or opening parenthesis. */
export function removeSubtitle(title: string): string {
    return title.split(/[:;] | \(|：/)[0] || title;
}
