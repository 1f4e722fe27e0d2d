import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { toBookSearchText } from "@/models/book-search";

import { books } from "./schema/books";
import { matchSearchText } from "./sql-helpers";

/** Returns the text of a book in which `searchText` is looked up. A short number, such as 1984, skips the ISBN. */
export function getBookSearchColumn(searchText: string): SQLWrapper {
    const hasOnlyShortNumbers = /\d/.test(searchText) && !/\d{6}/.test(searchText);
    return hasOnlyShortNumbers
        ? sql`replace(${books.searchText}, coalesce(${books.isbn13}, ''), '')`
        : books.searchText;
}

/** Matches books by title, author, narrator, series, or an ISBN in any notation. Undefined when `query` is blank. */
export function matchBookSearch(query: string): SQL | undefined {
    const searchText = toBookSearchText(query);
    return matchSearchText(getBookSearchColumn(searchText), searchText);
}
