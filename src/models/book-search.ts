import { parseIsbn } from "@/utils/isbn";

/** Returns the text by which `query` finds books: its ISBN-13 when it is an ISBN in any notation, otherwise `query`. */
export function toBookSearchText(query: string): string {
    return parseIsbn(query) ?? query;
}
