import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import {
    BOOK_FORMATS,
    BOOK_PACES,
    BOOK_STATUSES,
    bookSchema,
    HEAT_LEVELS,
    PUBLISHER_TYPES,
    TAG_KINDS,
} from "@/models/book";

import { createDirtyIndex, pickRecordColumns, syncedColumns } from "./columns";

export const books = sqliteTable(
    "books",
    {
        ...syncedColumns,
        title: text("title").notNull(),
        authors: text("authors", { mode: "json" }).$type<string[]>().notNull(),
        narrators: text("narrators", { mode: "json" }).$type<string[]>().notNull(),
        format: text("format", { enum: BOOK_FORMATS }).notNull(),
        status: text("status", { enum: BOOK_STATUSES }).notNull(),
        pageCount: integer("page_count"),
        runtimeMinutes: integer("runtime_minutes"),
        isbn13: text("isbn13"),
        asin: text("asin"),
        coverUrl: text("cover_url"),
        coverLocalPath: text("cover_local_path"),
        coverHash: text("cover_hash"),
        genres: text("genres", { mode: "json" }).$type<string[]>().notNull(),
        tropes: text("tropes", { mode: "json" }).$type<string[]>().notNull(),
        moods: text("moods", { mode: "json" }).$type<string[]>().notNull(),
        heat: text("heat", { enum: HEAT_LEVELS }),
        pace: text("pace", { enum: BOOK_PACES }),
        shelfIds: text("shelf_ids", { mode: "json" }).$type<string[]>().notNull(),
        seriesName: text("series_name"),
        seriesPosition: real("series_position"),
        publisher: text("publisher"),
        publisherType: text("publisher_type", { enum: PUBLISHER_TYPES }).notNull(),
        publicationYear: integer("publication_year"),
        isOwned: integer("is_owned", { mode: "boolean" }).notNull(),
        importKeys: text("import_keys", { mode: "json" }).$type<string[]>().notNull(),
        isErased: integer("is_erased", { mode: "boolean" }).notNull(),

        // Derived from the record by derived-columns.ts.
        searchText: text("search_text").notNull(),
        titleKey: text("title_key").notNull(),
        sortTitle: text("sort_title").notNull(),
        sortAuthor: text("sort_author").notNull(),

        // Derived from the book's Reads by derived-progress.ts.
        rating: real("rating"),
        narrationRating: real("narration_rating"),
        finishedAt: text("finished_at"),
    },
    (table) => [
        index("books_status").on(table.deleted, table.status, table.createdAt),
        index("books_title_key").on(table.titleKey),
        index("books_isbn13").on(table.isbn13),
        createDirtyIndex("books", table.id),
    ],
);

/**
 * One row per genre, trope, mood, author, narrator, series and shelf of each book that is not deleted.
 * `key` is the normalized label, or the shelf id. Derived by derived-tags.ts.
 */
export const bookTags = sqliteTable(
    "book_tags",
    {
        bookId: text("book_id").notNull(),
        kind: text("kind", { enum: TAG_KINDS }).notNull(),
        key: text("key").notNull(),
        label: text("label").notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.bookId, table.kind, table.key] }),
        index("book_tags_key").on(table.kind, table.key, table.bookId),
    ],
);

/** Selects a Book. */
export const bookColumns = pickRecordColumns(books, bookSchema);

/** Selects a BookSummary. */
export const bookSummaryColumns = {
    id: books.id,
    title: books.title,
    authors: books.authors,
    coverLocalPath: books.coverLocalPath,
    format: books.format,
    status: books.status,
    pageCount: books.pageCount,
    runtimeMinutes: books.runtimeMinutes,
    rating: books.rating,
    finishedAt: books.finishedAt,
};
