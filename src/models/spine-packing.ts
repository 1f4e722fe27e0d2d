import type { BookSummary } from "./book";
import { MAX_RATING } from "./rating";

/** The rate at which a runtime is compared with a page count. */
export const AUDIO_MINUTES_PER_PAGE = 2;
export const SPINE_GAP = 2;
export const FACE_OUT_WIDTH = 104;
export const MIN_SPINE_WIDTH = 32;

const MAX_SPINE_WIDTH = 48;
const MIN_WIDTH_PAGE_COUNT = 200;
const PAGES_PER_POINT = 60;
const DEFAULT_PAGE_COUNT = 300;
const MIN_ROW_LENGTH_FOR_FACE_OUT = 3;

/** Returns the width in points of a book's spine, which grows with its length. An unknown length is an average one. */
export function getSpineWidth({ pageCount, runtimeMinutes }: BookSummary): number {
    const audioPageCount = runtimeMinutes === null ? null : runtimeMinutes / AUDIO_MINUTES_PER_PAGE;
    const extraPageCount = Math.max(0, (pageCount ?? audioPageCount ?? DEFAULT_PAGE_COUNT) - MIN_WIDTH_PAGE_COUNT);
    return Math.min(MAX_SPINE_WIDTH, MIN_SPINE_WIDTH + Math.floor(extraPageCount / PAGES_PER_POINT));
}

/** Returns the one of `rowBooks` that shows its cover: the first with five stars, in a row of three or more. */
export function findFaceOutBook(rowBooks: readonly BookSummary[]): BookSummary | undefined {
    if (rowBooks.length < MIN_ROW_LENGTH_FOR_FACE_OUT) {
        return undefined;
    }
    return rowBooks.find((book) => book.rating === MAX_RATING);
}

/** Returns the width in points that `rowBooks` take on one board. */
export function measureSpineRow(rowBooks: readonly BookSummary[]): number {
    const faceOutBook = findFaceOutBook(rowBooks);
    return rowBooks.reduce(
        (width, book) => width + SPINE_GAP + (book === faceOutBook ? FACE_OUT_WIDTH : getSpineWidth(book)),
        0,
    );
}

/** Splits `books`, in order, into rows that each fit in `rowWidth` points. A row has at least one book. */
export function packSpineRows<Item extends BookSummary>(books: readonly Item[], rowWidth: number): Item[][] {
    const rows: Item[][] = [];
    for (const book of books) {
        const lastRow = rows.at(-1);
        if (lastRow && measureSpineRow([...lastRow, book]) <= rowWidth) {
            lastRow.push(book);
        } else {
            rows.push([book]);
        }
    }
    return rows;
}
