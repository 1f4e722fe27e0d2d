import { and, not, or } from "drizzle-orm";

import type { Book } from "@/models/book";
import type { CatalogBook } from "@/models/catalog-book";
import { getTitleKey, isSameBook } from "@/models/duplicates";
import type { LibraryMatch } from "@/models/library-match";
import { groupByKey } from "@/utils/collections";

import { books, bookSummaryColumns } from "./schema/books";
import { isInList } from "./sql-helpers";
import type { Connection } from "./transaction";

/** Returns the library's books that share a title or an ISBN with any of `searchedBooks`. */
export function listMatchCandidates(
    connection: Connection,
    searchedBooks: readonly Partial<Pick<Book, "title" | "isbn13">>[],
): Promise<LibraryMatch[]> {
    const titleKeys = searchedBooks.flatMap((book) => book.title ?? []).map(getTitleKey);
    const isbns = searchedBooks.flatMap((book) => book.isbn13 ?? []);
    return connection
        .select({ ...bookSummaryColumns, isbn13: books.isbn13, seriesPosition: books.seriesPosition })
        .from(books)
        .where(and(or(isInList(books.titleKey, titleKeys), isInList(books.isbn13, isbns)), not(books.deleted)));
}

/** Maps the ISBN of each of `catalogBooks` that the library has, in any edition, to the library's book. */
export async function listLibraryMatchesByIsbn(
    connection: Connection,
    catalogBooks: readonly CatalogBook[],
): Promise<Map<string, LibraryMatch>> {
    const candidates = await listMatchCandidates(connection, catalogBooks);
    const candidatesByTitle = groupByKey(candidates, (candidate) => getTitleKey(candidate.title));
    const matchByIsbn = new Map<string, LibraryMatch>();
    for (const book of catalogBooks) {
        const titleCandidates = candidatesByTitle.get(getTitleKey(book.title));
        const match =
            candidates.find((candidate) => candidate.isbn13 === book.isbn13) ??
            titleCandidates?.find((candidate) => isSameBook({ ...book, seriesPosition: null }, candidate));
        if (match) {
            matchByIsbn.set(book.isbn13, match);
        }
    }
    return matchByIsbn;
}
