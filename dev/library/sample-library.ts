import { type Book, BOOK_PACES, BOOK_STATUSES, type BookStatus } from "@/models/book";
import { getPositionUnit } from "@/models/position";
import type { RecordInput } from "@/models/records";
import { STARTER_TAGS } from "@/models/starter-tags";
import { insertRecords } from "@/storage/record-writes";
import type { Transaction } from "@/storage/transaction";
import { addCalendarDays, DAY_MS, toCalendarDate } from "@/utils/dates";

import { createRandom, type Random } from "./random";
import {
    SAMPLE_BOOKS,
    SAMPLE_NARRATORS,
    SAMPLE_NOTES,
    SAMPLE_QUOTES,
    SAMPLE_SERIES,
    type SampleBook,
} from "./sample-books";
import { insertSampleHistory } from "./sample-history";

const MINUTES_PER_PAGE = 2.16;

function toBookInput(
    [title, author, pageCount, genres, tropes]: SampleBook,
    status: BookStatus,
    random: Random,
): RecordInput<"book"> {
    const narrator = SAMPLE_NARRATORS[title];
    const seriesIndex = SAMPLE_SERIES.titles.indexOf(title);
    return {
        title,
        authors: [author],
        status,
        genres,
        tropes,
        pageCount,
        format: random.pickItem(["print", "print", "ebook"] as const),
        moods: [random.pickItem(STARTER_TAGS.mood.slice(0, 7))],
        heat: random.pickItem(["clean", "clean", "clean", "mild"] as const),
        pace: random.pickItem(BOOK_PACES),
        isOwned: random.pickInteger(0, 1) === 1,
        ...(narrator && {
            format: "audio",
            narrators: [narrator],
            runtimeMinutes: Math.round(pageCount * MINUTES_PER_PAGE),
        }),
        ...(seriesIndex >= 0 && { seriesName: SAMPLE_SERIES.name, seriesPosition: seriesIndex + 1 }),
    };
}

async function insertSampleEntries(transaction: Transaction, books: Book[]): Promise<void> {
    const getBook = (title: string): Book => books.find((book) => book.title === title) as Book;
    const getDate = (dayOffset: number): string => addCalendarDays(toCalendarDate(transaction.now), dayOffset);
    const quotes = SAMPLE_QUOTES.map(([title, page, text], index) => ({
        bookId: getBook(title).id,
        createdAt: transaction.now - index * index * 3 * DAY_MS,
        page,
        text,
    }));
    const notes = SAMPLE_NOTES.map(([title, position, text], index) => ({
        bookId: getBook(title).id,
        date: getDate(-index * index * 8),
        position,
        positionUnit: getPositionUnit(getBook(title).format),
        text,
    }));

    await insertRecords(transaction, "quote", quotes);
    await insertRecords(transaction, "note", notes);
    await insertRecords(transaction, "reviewCopy", [
        { bookId: getBook("Passing").id, source: "NetGalley", receivedAt: getDate(-40), dueAt: getDate(-2) },
        { bookId: getBook("Lolly Willowes").id, source: "Publisher", receivedAt: getDate(-20), dueAt: getDate(5) },
        { bookId: getBook("Lud-in-the-Mist").id, source: "Edelweiss", dueAt: getDate(45) },
        {
            bookId: getBook("Cranford").id,
            source: "NetGalley",
            dueAt: getDate(-150),
            state: "posted",
            postedAt: getDate(-155),
            postedWhere: ["Blog"],
        },
    ]);
}

/** Inserts 60 books in every format and status, with two years of Sessions that end yesterday. */
export async function insertSampleLibrary(transaction: Transaction): Promise<void> {
    const random = createRandom(1847);
    const shelves = await insertRecords(transaction, "shelf", [
        { name: "Comfort reads", sortOrder: 0 },
        { name: "Book club", sortOrder: 1 },
    ]);
    const inputs = BOOK_STATUSES.flatMap((status) =>
        SAMPLE_BOOKS[status].map((book) => toBookInput(book, status, random)),
    ).map((input, index) => ({
        ...input,
        createdAt: transaction.now - index * 13 * DAY_MS,
        shelfIds: shelves.filter(() => random.pickInteger(1, 5) === 1).map((shelf) => shelf.id),
    }));
    const books = await insertRecords(transaction, "book", inputs);

    await insertSampleHistory(transaction, books, random);
    await insertSampleEntries(transaction, books);
}
