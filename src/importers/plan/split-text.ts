const SENTENCE_END_PATTERN = /[.!?…]["'”’»)]*(?=\s)|[。！？][」』”]?|\n/g;
const WORD_END_PATTERN = /\S(?=\s)/g;

function findLastMatchEnd(text: string, pattern: RegExp, maxLength: number): number | undefined {
    // One more character is searched, so that a lookahead can see past the limit.
    const ends = [...text.slice(0, maxLength + 1).matchAll(pattern)].map((match) => match.index + match[0].length);
    return ends.findLast((end) => end <= maxLength);
}

/** Splits `text` into parts of at most `maxLength` code units: at sentence ends, else between words, else anywhere. */
export function splitText(text: string, maxLength: number): string[] {
    const parts: string[] = [];
    let offset = 0;
    while (text.length - offset > maxLength) {
        const window = text.slice(offset, offset + maxLength + 1);
        const splitsSurrogatePair = /[\ud800-\udbff]/.test(window.charAt(maxLength - 1));
        const partLength =
            findLastMatchEnd(window, SENTENCE_END_PATTERN, maxLength) ??
            findLastMatchEnd(window, WORD_END_PATTERN, maxLength) ??
            maxLength - Number(splitsSurrogatePair);
        parts.push(window.slice(0, partLength));
        offset += partLength;
    }
    return [...parts, text.slice(offset)].map((part) => part.trim()).filter(Boolean);
}
