import { parseIsbn } from "@/utils/isbn";

/**
 * Returns the text by which `query` finds books: its ISBN-13 when it is an ISBN, otherwise its words without the
 * punctuation between them, so that "Montgomery, L.M." matches "L. M. Montgomery".
 */
export function toBookSearchText(query: string): string {
    return parseIsbn(query) ?? query.replace(/[.,:;]/g, " ");
}
