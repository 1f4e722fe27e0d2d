const UNDECOMPOSED_LETTERS: Record<string, string> = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" };

/** Whitespace and punctuation between words. The capture group makes `split` return the separators too. */
export const WORD_SEPARATOR = /([\s.,;:!?"“”()—…、。]+)/;

/** A run of whitespace and hyphens, other than one plain space. */
const IRREGULAR_SPACING = /[\s\u2010-\u2015-]{2,}|[\u2010-\u2015-]|[^\S ]/g;

function foldCharacters(text: string): string {
    return text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, "")
        .replace(/[øłđıßæœ]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter)
        .replace(/[‘’]/g, "'");
}

/** Returns the form of `text` that search and tag matching compare: no case, accents, hyphens or curly apostrophes. */
export function normalizeText(text: string): string {
    // Most text is printable ASCII, for which Unicode normalization is slow and changes nothing.
    const foldedText = /[^ -~]/.test(text) ? foldCharacters(text) : text.toLowerCase();
    return foldedText.replace(IRREGULAR_SPACING, " ").trim();
}

/** Returns the normalized words of `searchText`. Punctuation is dropped, unless `searchText` has nothing else. */
export function parseSearchWords(searchText: string): string[] {
    const tokens = normalizeText(searchText).split(WORD_SEPARATOR).filter(Boolean);
    const words = tokens.filter((token) => !WORD_SEPARATOR.test(token));
    return words.length > 0 ? words : tokens;
}

/** Removes U+0000 and lone surrogates from `text`, because PostgreSQL's jsonb refuses them. */
export function removeInvalidCharacters(text: string): string {
    return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, "$1");
}

/** Returns `labels` without those that normalize to the same text as an earlier one. */
export function deduplicateLabels(labels: readonly string[]): string[] {
    const labelByKey = new Map<string, string>();
    for (const label of labels) {
        const key = normalizeText(label);
        labelByKey.set(key, labelByKey.get(key) ?? label);
    }
    return [...labelByKey.values()];
}

/** Returns the 32-bit FNV-1a hash of `text`, which is equal on every platform. */
export function hashText(text: string): number {
    let hash = 0x811c9dc5;
    for (let index = 0; index < text.length; index += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
    }
    return hash >>> 0;
}
