import { books } from "./schema/books";
import { notes, quotes } from "./schema/journal";
import { goals, readerCards } from "./schema/profile";
import { reads, sessions } from "./schema/progress";
import { reviewCopies } from "./schema/review-copies";
import { shelves } from "./schema/shelves";

/** The table of each record type. There are no foreign keys, because sync can deliver a child before its book. */
export const RECORD_TABLES = {
    book: books,
    read: reads,
    session: sessions,
    shelf: shelves,
    reviewCopy: reviewCopies,
    quote: quotes,
    note: notes,
    goal: goals,
    readerCard: readerCards,
};
