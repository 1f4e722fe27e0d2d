// Full-width scripts (CJK, Hangul) take one em per character, and a line can break between any two.
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7ff\uff00-\uffef]/;

// Line wrapping leaves about this share of a text box unused.
const WRAPPING_LOSS = 0.3;

function estimateCharacterWidth(character: string): number {
    if (/[ iljtf.,:;'’!]/.test(character)) {
        return 0.36;
    }
    if (/[mwMWЖШЩЮжшщю—]/.test(character) || FULL_WIDTH_CHARACTER.test(character)) {
        return 1;
    }
    if (/[а-я]/.test(character)) {
        return 0.68;
    }
    return character === character.toLowerCase() ? 0.61 : 0.76;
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

/** Returns the largest font size at which `text` wraps inside `box` with no word broken. */
export function fitFontSize(text: string, box: TextBox): number {
    const words = text.split(FULL_WIDTH_CHARACTER).flatMap((part) => part.split(/\s+/));
    const longestWordWidth = Math.max(1, ...words.map(estimateTextWidth));
    const usableArea = box.width * box.height * (1 - WRAPPING_LOSS);
    const areaFontSize = Math.sqrt(usableArea / (Math.max(1, estimateTextWidth(text)) * box.lineHeight));
    return Math.min(box.maxFontSize, box.width / longestWordWidth, areaFontSize);
}

/** Returns `title` without the subtitle that follows a colon, semicolon or opening parenthesis. */
export function removeSubtitle(title: string): string {
    return title.split(/[:;] | \(|：/)[0] || title;
}
