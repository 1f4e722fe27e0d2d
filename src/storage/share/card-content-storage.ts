import { count, eq, ne, sql } from "drizzle-orm";

import { BOOK_STATUSES } from "@/models/book";
import { createBookCard } from "@/models/book-card";
import { STATUS_LABELS } from "@/models/book-labels";
import type { Period } from "@/models/period";
import { orderSlotBooks } from "@/models/reader-profile";
import { type CardContent, type CardRequest, MAX_CARD_BOOK_COUNT, type ReaderCardContent } from "@/models/share-card";
import { EMPTY_FILTERS, getDefaultView, type ShelfSource } from "@/models/shelf-query";
import type { CalendarDate } from "@/utils/dates";

import { findBookDetail } from "../book-detail-storage";
import { getReaderProfile, listSlotBooks } from "../reader-card-storage";
import { findRecord } from "../record-queries";
import { books } from "../schema/books";
import { listShelfBooks } from "../shelf-book-storage";
import { matchSource } from "../shelf-sql";
import { getCalendarMonth } from "../statistics/calendar-storage";
import { sumWhere } from "../statistics/conditions";
import { listTopTags } from "../statistics/ranking-storage";
import { listTopRatedReads } from "../statistics/read-list-storage";
import { getPeriodTotals } from "../statistics/totals-storage";
import type { Connection } from "../transaction";

/** Returns what the Reader Card shows, or null while it has no handle, tag or cover. */
export async function findReaderCard(connection: Connection): Promise<ReaderCardContent | null> {
    const { handle, genres, moods, coverBookIds } = await getReaderProfile(connection);
    const coverBooks = orderSlotBooks(await listSlotBooks(connection, coverBookIds));
    const hasContent = [handle, genres, moods, coverBooks].some((field) => field.length > 0);
    return hasContent ? { kind: "reader", handle, genres, moods, books: coverBooks } : null;
}

async function findYearCard(connection: Connection, period: Period): Promise<CardContent | null> {
    const [totals, [topGenre], finishedBooks] = await Promise.all([
        getPeriodTotals(connection, period),
        listTopTags(connection, period, "genre", 1),
        listTopRatedReads(connection, period, MAX_CARD_BOOK_COUNT),
    ]);
    return finishedBooks.length > 0
        ? { kind: "year", period, totals, topGenre: topGenre?.label ?? null, books: finishedBooks }
        : null;
}

async function findCalendarCard(connection: Connection, month: Period): Promise<CardContent | null> {
    const calendarMonth = await getCalendarMonth(connection, month);
    return calendarMonth.days.length > 0 ? { kind: "calendar", ...calendarMonth } : null;
}

async function findBookCard(connection: Connection, bookId: string, today: CalendarDate): Promise<CardContent | null> {
    const detail = await findBookDetail(connection, bookId);
    return detail && createBookCard(detail, today);
}

async function findQuoteCard(connection: Connection, quoteId: string): Promise<CardContent | null> {
    const quote = await findRecord(connection, "quote", quoteId);
    const book = quote && (await findRecord(connection, "book", quote.bookId));
    return book && { kind: "quote", text: quote.text, book };
}

async function findShelf(connection: Connection, id: string): Promise<{ name: string; source: ShelfSource } | null> {
    const status = BOOK_STATUSES.find((bookStatus) => bookStatus === id);
    if (status) {
        return { name: STATUS_LABELS[status], source: { kind: "status", status } };
    }
    const shelf = await findRecord(connection, "shelf", id);
    return shelf && { name: shelf.name, source: { kind: "shelf", label: id } };
}

async function findShelfCard(connection: Connection, shelfId: string): Promise<CardContent | null> {
    const shelf = await findShelf(connection, shelfId);
    if (!shelf) {
        return null;
    }
    const { name, source } = shelf;
    const query = { source, searchText: "", filters: EMPTY_FILTERS, sort: getDefaultView(source).sort };
    const shelfBooks = await listShelfBooks(connection, query, { offset: 0, limit: MAX_CARD_BOOK_COUNT });
    const [totals] = await connection
        .select({
            bookCount: count(),
            pageCount: sumWhere(sql`${books.pageCount}`, ne(books.format, "audio")),
            runtimeMinutes: sumWhere(sql`${books.runtimeMinutes}`, eq(books.format, "audio")),
        })
        .from(books)
        .where(matchSource(source));
    return totals && shelfBooks.length > 0 ? { kind: "shelf", name, books: shelfBooks, ...totals } : null;
}

/** Returns what the card of `request` shows, or null when its subject is absent, deleted or empty. */
export function findCardContent(
    connection: Connection,
    request: CardRequest,
    today: CalendarDate,
): Promise<CardContent | null> {
    switch (request.card) {
        case "reader":
            return findReaderCard(connection);
        case "year":
            return findYearCard(connection, request.year);
        case "calendar":
            return findCalendarCard(connection, request.month);
        case "book":
            return findBookCard(connection, request.bookId, today);
        case "quote":
            return findQuoteCard(connection, request.quoteId);
        case "shelf":
            return findShelfCard(connection, request.shelfId);
    }
}
