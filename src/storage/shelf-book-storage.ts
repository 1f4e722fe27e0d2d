import { and, count, desc, eq, isNotNull, type SQL, sql } from "drizzle-orm";

import type { BookSummary } from "@/models/book";
import type { FilterOption } from "@/models/shelf-filters";
import type { FilterKind, ShelfBook, ShelfCriteria, ShelfQuery, ShelfSection } from "@/models/shelf-query";

import { books, bookSummaryColumns, bookTags } from "./schema/books";
import { applySortDirection, listOrderTerms, matchCriteria, matchSearchAndFilters, matchSource } from "./shelf-sql";
import type { Connection } from "./transaction";

function countMatches(criteria: ShelfCriteria): SQL<number> {
    return sql<number>`count(*) filter (where ${matchSearchAndFilters(criteria)})`;
}

/** Returns at most `limit` results of `query`, starting at the zero-based `offset`. */
export function listShelfBooks(
    connection: Connection,
    query: ShelfQuery,
    { offset, limit }: { offset: number; limit: number },
): Promise<ShelfBook[]> {
    const orderTerms = listOrderTerms(query.sort);
    // Sorting only row ids keeps the other columns of the skipped rows out of the sorter.
    const pageRowIds = connection
        .select({ rowId: sql`rowid` })
        .from(books)
        .where(matchCriteria(query))
        .orderBy(...orderTerms)
        .limit(limit)
        .offset(offset);
    return connection
        .select({ ...bookSummaryColumns, seriesPosition: books.seriesPosition })
        .from(books)
        .where(sql`rowid in ${pageRowIds}`)
        .orderBy(...orderTerms);
}

/** Counts the results of `query` in their order: one section per year when sorted by finish date, otherwise one. */
export function listShelfSections(connection: Connection, query: ShelfQuery): Promise<ShelfSection[]> {
    const isGroupedByYear = query.sort.key === "finished";
    const finishYear = sql`substr(${books.finishedAt}, 1, 4)`;
    const year = isGroupedByYear ? sql<string>`coalesce(${finishYear}, '')` : sql<null>`null`;
    const sections = connection
        .select({ year, totalCount: count(), matchCount: countMatches(query) })
        .from(books)
        .where(matchSource(query.source));
    return isGroupedByYear
        ? sections.groupBy(finishYear).orderBy(applySortDirection(finishYear, query.sort))
        : sections;
}

/** Returns the id of every book that `criteria` selects. */
export async function listShelfBookIds(connection: Connection, criteria: ShelfCriteria): Promise<string[]> {
    const rows = await connection.select({ id: books.id }).from(books).where(matchCriteria(criteria));
    return rows.map((row) => row.id);
}

/** Returns the values of `kind` in `criteria.source`, counted under the search and the other filters, largest first. */
export function listFilterOptions(
    connection: Connection,
    criteria: ShelfCriteria,
    kind: FilterKind,
): Promise<FilterOption[]> {
    const bookCount = countMatches({ ...criteria, filters: { ...criteria.filters, [kind]: [] } });
    if (kind === "heat" || kind === "format") {
        return connection
            .select({ value: sql<string>`${books[kind]}`, bookCount })
            .from(books)
            .where(and(matchSource(criteria.source), isNotNull(books[kind])))
            .groupBy(books[kind])
            .orderBy(desc(bookCount));
    }
    return connection
        .select({ value: sql<string>`min(${bookTags.label})`, bookCount })
        .from(books)
        .crossJoin(bookTags)
        .where(and(matchSource(criteria.source), eq(bookTags.bookId, books.id), eq(bookTags.kind, kind)))
        .groupBy(bookTags.key)
        .orderBy(desc(bookCount), bookTags.key);
}

/**
 * Returns a uniformly random book from Want to Read, or null when it is empty.
 * `previousBookId` is returned again only when it is the only one.
 */
export async function pickRandomWantToReadBook(
    connection: Connection,
    previousBookId: string | null,
): Promise<BookSummary | null> {
    const [book] = await connection
        .select(bookSummaryColumns)
        .from(books)
        .where(matchSource({ kind: "status", status: "want" }))
        .orderBy(sql`${books.id} is ${previousBookId}`, sql`random()`)
        .limit(1);
    return book ?? null;
}
