import { normalizeText, parseSearchWords, WORD_SEPARATOR } from "@/utils/text";

const EXCERPT_LENGTH = 320;
const EXCERPT_LINE_COUNT = 8;

/** Text is not shortened to hide fewer characters than this. */
const MIN_HIDDEN_LENGTH = 80;

/** How much of the text before a search match an excerpt shows. */
const MATCH_CONTEXT_LENGTH = 60;

export interface TextSegment {
    text: string;
    isMatch: boolean;
}

/** Puts `text` in quotation marks, unless it already opens with one. */
export function addQuotationMarks(text: string): string {
    return /^["“„«‘「]/.test(text) ? text : `“${text}”`;
}

/** Removes the quotation marks that enclose all of `text`. Text with further marks inside is returned unchanged. */
export function removeQuotationMarks(text: string): string {
    return text.replace(/^["“„«]([^"“”„«»]+)["”“»]$/, "$1").trim();
}

/** Returns the opening of a long `text`, ending at a word boundary with an ellipsis. Short text is returned unchanged. */
export function createExcerpt(text: string): string {
    const opening = text.slice(0, EXCERPT_LENGTH).split("\n").slice(0, EXCERPT_LINE_COUNT).join("\n");
    if (text.length - opening.length < MIN_HIDDEN_LENGTH) {
        return text;
    }
    // Removes a partial last word, or half of a surrogate pair.
    return `${opening.replace(/\s+\S{0,30}$|[\ud800-\udbff]$/, "")}…`;
}

/** Splits `text` into segments, marking each word that contains a word of `searchText`. */
export function splitSearchMatches(text: string, searchText: string): TextSegment[] {
    const searchWords = parseSearchWords(searchText);
    if (searchWords.length === 0) {
        return [{ text, isMatch: false }];
    }
    const segments: TextSegment[] = [];
    for (const token of text.split(WORD_SEPARATOR).filter(Boolean)) {
        const normalizedToken = normalizeText(token);
        const isMatch = searchWords.some((word) => normalizedToken.includes(word));
        const lastSegment = segments.at(-1);
        if (lastSegment?.isMatch === isMatch) {
            lastSegment.text += token;
        } else {
            segments.push({ text: token, isMatch });
        }
    }
    return segments;
}

/** Like `createExcerpt`, but starts shortly before the first match of `searchText` when the opening has none. */
export function createSearchExcerpt(text: string, searchText: string): string {
    const excerpt = createExcerpt(text);
    if (excerpt === text) {
        return text;
    }
    const [firstSegment, secondSegment] = splitSearchMatches(text, searchText);
    const matchOffset = firstSegment && secondSegment?.isMatch ? firstSegment.text.length : 0;
    if (matchOffset < excerpt.length - "…".length) {
        return excerpt;
    }
    const context = text
        .slice(0, matchOffset)
        .slice(-MATCH_CONTEXT_LENGTH)
        .replace(/^\S*\s*/, "");
    return createExcerpt(`…${context}${text.slice(matchOffset)}`);
}
