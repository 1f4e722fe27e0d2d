import { normalizeText } from "@/utils/text";

import type { Book } from "./book";

export type BookIdentity = Pick<Book, "title" | "authors" | "isbn13" | "seriesPosition">;

/** Returns the key on which titles are matched. Books with different keys match only by ISBN. */
export function getTitleKey(title: string): string {
    return normalizeText(title);
}

/** Returns the key on which authors are matched, which is equal for "J.R.R. Tolkien" and "J. R. R. Tolkien". */
export function getAuthorKey(author: string): string {
    return normalizeText(author).replace(/[. ]/g, "");
}

function hasSameAuthors(first: BookIdentity, second: BookIdentity): boolean {
    const firstKeys = first.authors.map(getAuthorKey);
    const secondKeys = second.authors.map(getAuthorKey);
    return firstKeys[0] === secondKeys[0] || firstKeys.sort().join("\n") === secondKeys.sort().join("\n");
}

function hasDifferentSeriesPosition(first: BookIdentity, second: BookIdentity): boolean {
    return (
        first.seriesPosition !== null &&
        second.seriesPosition !== null &&
        first.seriesPosition !== second.seriesPosition
    );
}

/** Returns true when two books share an ISBN-13, or else a title and their first author or whole author list. */
export function isSameBook(first: BookIdentity, second: BookIdentity): boolean {
    if (first.isbn13 !== null && first.isbn13 === second.isbn13) {
        return true;
    }
    return (
        getTitleKey(first.title) === getTitleKey(second.title) &&
        hasSameAuthors(first, second) &&
        !hasDifferentSeriesPosition(first, second)
    );
}
