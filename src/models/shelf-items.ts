import { formatSectionHeading } from "./shelf-labels";
import type { ShelfBook, ShelfSection } from "./shelf-query";

/** One item of a shelf's virtualized list. */
export type ShelfItem = { type: "heading"; text: string } | { type: "row"; books: ShelfBook[] };

/** Returns the headings and rows for `loadedBooks`, which are the first results of those that `sections` count. */
export function buildShelfItems(
    sections: readonly ShelfSection[],
    loadedBooks: readonly ShelfBook[],
    splitIntoRows: (books: ShelfBook[]) => ShelfBook[][],
): ShelfItem[] {
    const items: ShelfItem[] = [];
    let offset = 0;
    for (const section of sections) {
        const rows = splitIntoRows(loadedBooks.slice(offset, offset + section.matchCount));
        offset += section.matchCount;
        if (rows.length > 0) {
            items.push({ type: "heading", text: formatSectionHeading(section) });
            rows.forEach((books) => items.push({ type: "row", books }));
        }
    }
    return items;
}
