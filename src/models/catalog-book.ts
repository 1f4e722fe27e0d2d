import type { Book } from "./book";

/** A book as a BookSource describes it, before it is in the library. */
export type CatalogBook = { isbn13: string } & Pick<
    Book,
    "title" | "authors" | "publisher" | "publicationYear" | "pageCount" | "genres" | "publisherType"
>;
