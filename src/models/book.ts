import { z } from "zod";

import { isValidIsbn13 } from "@/utils/isbn";

import {
    allowNull,
    createIntegerSchema,
    createTextSchema,
    idSchema,
    labelListSchema,
    labelSchema,
    recordMetadataSchema,
    requireUnlessDeleted,
} from "./fields";

export const BOOK_FORMATS = ["print", "ebook", "audio"] as const;
export const BOOK_STATUSES = ["reading", "want", "finished", "paused", "dnf"] as const;
export const HEAT_LEVELS = ["clean", "mild", "moderate", "steamy", "explicit"] as const;
export const BOOK_PACES = ["slow", "medium", "fast"] as const;
export const PUBLISHER_TYPES = ["big", "indie", "unknown"] as const;
export const TAG_KINDS = ["genre", "trope", "mood", "author", "narrator", "series", "shelf"] as const;

export type BookFormat = (typeof BOOK_FORMATS)[number];
export type BookStatus = (typeof BOOK_STATUSES)[number];
export type HeatLevel = (typeof HEAT_LEVELS)[number];
export type BookPace = (typeof BOOK_PACES)[number];
export type TagKind = (typeof TAG_KINDS)[number];

export const MAX_TITLE_LENGTH = 1000;

export const INVALID_ISBN_MESSAGE = "That isn't a valid ISBN. Check the digits.";

/** The largest length or position, in pages or minutes. */
export const MAX_BOOK_LENGTH = 99_999;

export const bookLengthSchema = createIntegerSchema(1, MAX_BOOK_LENGTH);

export const bookSchema = recordMetadataSchema
    .extend({
        title: createTextSchema(MAX_TITLE_LENGTH),
        authors: labelListSchema,
        narrators: labelListSchema,
        format: z.enum(BOOK_FORMATS).default("print"),
        status: z.enum(BOOK_STATUSES).default("want"),
        pageCount: allowNull(bookLengthSchema),
        runtimeMinutes: allowNull(bookLengthSchema),
        isbn13: allowNull(z.string().refine(isValidIsbn13, INVALID_ISBN_MESSAGE)),
        asin: allowNull(labelSchema),
        coverUrl: allowNull(createTextSchema(2000)),
        /** Relative to the cover store. Null until the image is on this device; never synced. */
        coverLocalPath: allowNull(z.string().regex(/^[0-9a-f]{64}\.jpg$/)),
        /** SHA-256 of the cover JPEG, in hexadecimal. */
        coverHash: allowNull(z.string().regex(/^[0-9a-f]{64}$/)),
        genres: labelListSchema,
        tropes: labelListSchema,
        moods: labelListSchema,
        heat: allowNull(z.enum(HEAT_LEVELS)),
        pace: allowNull(z.enum(BOOK_PACES)),
        shelfIds: z.array(idSchema).default([]),
        seriesName: allowNull(labelSchema),
        seriesPosition: allowNull(z.number("Enter a number, such as 2 or 2.5.").min(0, "Enter 0 or more.")),
        publisher: allowNull(labelSchema),
        publisherType: z.enum(PUBLISHER_TYPES).default("unknown"),
        publicationYear: allowNull(createIntegerSchema(1, 2100)),
        isOwned: z.boolean().default(false),
        /** Hashes of the source rows that imports have applied, so that a repeated import skips them. */
        importKeys: z.array(idSchema).default([]),
        /** False while a deleted book is in Recently deleted; true once its content is gone. */
        isErased: z.boolean().default(false),
    })
    .check(requireUnlessDeleted("title"));

export type Book = z.infer<typeof bookSchema>;

/** The fields that draw a cover. */
export type BookCoverFields = Pick<Book, "title" | "authors"> & Partial<Pick<Book, "coverLocalPath">>;

/** The fields that list rows, covers and spines show. `rating` and `finishedAt` are derived from the book's Reads. */
export type BookSummary = Pick<
    Book,
    "id" | "title" | "authors" | "coverLocalPath" | "format" | "status" | "pageCount" | "runtimeMinutes"
> & { rating: number | null; finishedAt: string | null };
