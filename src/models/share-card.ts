import { z } from "zod";

import type { BookCoverFields, BookSummary } from "./book";
import type { CalendarMonth } from "./calendar";
import { idSchema } from "./fields";
import { ALL_TIME, type Period } from "./period";
import type { ReaderProfile } from "./reader-profile";
import type { PeriodTotals } from "./statistics";

/** The most covers or spines that one card draws. */
export const MAX_CARD_BOOK_COUNT = 150;

/** The parameters of the `/share` route. */
export const cardRequestSchema = z.discriminatedUnion("card", [
    z.object({ card: z.literal("reader") }),
    z.object({ card: z.literal("year"), year: z.union([z.literal(ALL_TIME), z.string().regex(/^\d{4}$/)]) }),
    z.object({ card: z.literal("calendar"), month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/) }),
    z.object({ card: z.literal("book"), bookId: idSchema }),
    z.object({ card: z.literal("quote"), quoteId: idSchema }),
    z.object({ card: z.literal("shelf"), shelfId: idSchema }),
]);

export type CardRequest = z.infer<typeof cardRequestSchema>;

export interface ReaderCardContent extends Pick<ReaderProfile, "handle" | "genres" | "moods"> {
    kind: "reader";
    /** The books of the filled cover slots. */
    books: BookCoverFields[];
}

export interface YearCardContent {
    kind: "year";
    period: Period;
    totals: PeriodTotals;
    topGenre: string | null;
    /** One per finished Read, highest rated first, up to MAX_CARD_BOOK_COUNT. */
    books: BookCoverFields[];
}

export interface CalendarCardContent extends CalendarMonth {
    kind: "calendar";
}

export interface BookCardContent {
    kind: "book";
    book: BookCoverFields;
    rating: number | null;
    /** "Just finished", or "Finished" with the month or year. */
    heading: string;
    /** Such as "248 pages in 3 days". Null when neither the length nor the duration is known. */
    summary: string | null;
}

export interface QuoteCardContent {
    kind: "quote";
    text: string;
    book: BookCoverFields;
}

export interface ShelfCardContent {
    kind: "shelf";
    name: string;
    /** Up to MAX_CARD_BOOK_COUNT. The totals cover the whole shelf. */
    books: BookSummary[];
    bookCount: number;
    /** The length of the print books and ebooks. */
    pageCount: number;
    /** The runtime of the audiobooks. */
    runtimeMinutes: number;
}

export type CardContent =
    ReaderCardContent | YearCardContent | CalendarCardContent | BookCardContent | QuoteCardContent | ShelfCardContent;

export type CardKind = CardContent["kind"];

export const CARD_NAMES: Record<CardKind, string> = {
    reader: "Reader Card",
    year: "Year in Books card",
    calendar: "Calendar card",
    book: "Book card",
    quote: "Quote card",
    shelf: "Shelf card",
};
