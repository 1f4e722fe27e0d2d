import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { TagKind } from "@/models/book";
import type { ShelfCriteria, ShelfSort, ShelfSource, SortKey } from "@/models/shelf-query";
import { AUDIO_MINUTES_PER_PAGE } from "@/models/spine-packing";
import { normalizeText } from "@/utils/text";

import { matchBookSearch } from "./book-search-sql";
import { books, bookTags } from "./schema/books";
import { isInList } from "./sql-helpers";

const audioPageCount = sql`${books.runtimeMinutes} * 1.0 / ${AUDIO_MINUTES_PER_PAGE}`;
const lengthInPages = sql`coalesce(
    case ${books.format} when 'audio' then ${audioPageCount} end, ${books.pageCount}, ${audioPageCount})`;

const SORT_EXPRESSIONS: Record<SortKey, { expression: SQLWrapper; isDescending: boolean }> = {
    series: { expression: books.seriesPosition, isDescending: false },
    added: { expression: books.createdAt, isDescending: true },
    finished: { expression: books.finishedAt, isDescending: true },
    title: { expression: books.sortTitle, isDescending: false },
    author: { expression: sql`nullif(${books.sortAuthor}, '')`, isDescending: false },
    rating: { expression: books.rating, isDescending: true },
    length: { expression: lengthInPages, isDescending: false },
};

function matchAnyTag(kind: TagKind, labels: readonly string[]): SQL {
    const keys = kind === "shelf" ? labels : labels.map(normalizeText);
    const condition = and(eq(bookTags.kind, kind), isInList(bookTags.key, keys));
    return sql`${books.id} in (select ${bookTags.bookId} from ${bookTags} where ${condition})`;
}

/** Matches the books of `source` that are not deleted. */
export function matchSource(source: ShelfSource): SQL | undefined {
    if (source.kind === "all") {
        // Not an equality, so that SQLite scans the table in place of visiting every row through an index.
        return sql`not ${books.deleted}`;
    }
    if (source.kind === "status") {
        return and(eq(books.deleted, false), eq(books.status, source.status));
    }
    // A deleted book has no tags.
    return matchAnyTag(source.kind, [source.label]);
}

/** Matches the books that pass `searchText` and `filters`. */
export function matchSearchAndFilters({ searchText, filters }: ShelfCriteria): SQL {
    const condition = and(
        matchBookSearch(searchText),
        filters.heat.length > 0 ? isInList(books.heat, filters.heat) : undefined,
        filters.format.length > 0 ? isInList(books.format, filters.format) : undefined,
        filters.genre.length > 0 ? matchAnyTag("genre", filters.genre) : undefined,
        ...filters.trope.map((trope) => matchAnyTag("trope", [trope])),
    );
    return condition ?? sql`true`;
}

/** Matches the books that `criteria` selects. */
export function matchCriteria(criteria: ShelfCriteria): SQL | undefined {
    return and(matchSource(criteria.source), matchSearchAndFilters(criteria));
}

/** Orders by `expression` in the direction of `sort`. Books without a value come last in both directions. */
export function applySortDirection(expression: SQLWrapper, sort: ShelfSort): SQL {
    const isDescending = SORT_EXPRESSIONS[sort.key].isDescending !== sort.isReversed;
    return sql`${expression} ${sql.raw(isDescending ? "desc" : "asc")} nulls last`;
}

/** Returns the ORDER BY terms of `sort`. The order is total, so pages neither overlap nor skip a book. */
export function listOrderTerms(sort: ShelfSort): SQL[] {
    return [applySortDirection(SORT_EXPRESSIONS[sort.key].expression, sort), sql`${books.sortTitle}, ${books.id}`];
}
