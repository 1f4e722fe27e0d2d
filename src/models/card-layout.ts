import { fitWrappedText, type WrappedTextFit } from "@/utils/text-wrap";

import type { BookSummary } from "./book";
import type { Size } from "./card-options";
import { packSpineRows } from "./spine-packing";

/** A cover's height and the gap between covers, as multiples of its width. */
const COVER_HEIGHT_RATIO = 1.5;
const COVER_GAP_RATIO = 0.1;

/** A grid with more covers than this spans the whole width, so that it aligns with the card's text. */
const MAX_CENTERED_COVER_COUNT = 9;

/** The share of the height that a centered grid may take, because large covers need more space around them. */
const CENTERED_HEIGHT_RATIO = 0.9;

const MAX_SPINE_SCALE = 2;
const SHRINK_FACTOR = 0.97;

export const QUOTE_LINE_HEIGHT = 1.36;

/** The size at which the longest quote fits a Post in a full-width script. */
const MIN_QUOTE_FONT_SIZE = 7;
const MIN_VERSE_FONT_SIZE = 10;

export interface CoverGrid {
    columnCount: number;
    coverWidth: number;
    gap: number;
    isFullWidth: boolean;
}

export interface SpineLayout {
    scale: number;
    rows: BookSummary[][];
}

/** Returns the largest grid of `coverCount` covers in `columnCount` columns that fits in `box`. */
export function fitCoverGrid(coverCount: number, columnCount: number, box: Size): CoverGrid {
    const rowCount = Math.ceil(coverCount / columnCount);
    const widthLimit = box.width / (columnCount + (columnCount - 1) * COVER_GAP_RATIO);
    const heightLimit = box.height / (rowCount * COVER_HEIGHT_RATIO + (rowCount - 1) * COVER_GAP_RATIO);
    const coverWidth = Math.min(widthLimit, heightLimit);
    return { columnCount, coverWidth, gap: coverWidth * COVER_GAP_RATIO, isFullWidth: widthLimit <= heightLimit };
}

/** Chooses the column count at which `coverCount` covers, at least one, best fill `box`. */
export function selectCoverGrid(coverCount: number, box: Size): CoverGrid {
    const isCentered = coverCount <= MAX_CENTERED_COVER_COUNT;
    const gridBox = { ...box, height: box.height * (isCentered ? CENTERED_HEIGHT_RATIO : 1) };
    return Array.from({ length: coverCount }, (_, index) => fitCoverGrid(coverCount, index + 1, gridBox))
        .filter((grid) => grid.isFullWidth || isCentered)
        .reduce((bestGrid, grid) => (grid.coverWidth > bestGrid.coverWidth ? grid : bestGrid));
}

/** Packs `books` at the narrowest width that still takes `rowCount` rows, so that the last row is not nearly empty. */
function balanceSpineRows(books: readonly BookSummary[], rowCount: number, maxRowWidth: number): BookSummary[][] {
    let rowWidth = maxRowWidth;
    while (rowWidth > maxRowWidth / 2 && packSpineRows(books, rowWidth * SHRINK_FACTOR).length <= rowCount) {
        rowWidth *= SHRINK_FACTOR;
    }
    return packSpineRows(books, rowWidth);
}

/** Returns the largest scale at which `books` fit in `box`, and their rows. `rowHeight` is at a scale of 1. */
export function fitSpineRows(books: readonly BookSummary[], rowHeight: number, box: Size): SpineLayout {
    let scale = MAX_SPINE_SCALE;
    let rows = packSpineRows(books, box.width / scale);
    while (rows.length * rowHeight * scale > box.height) {
        scale *= SHRINK_FACTOR;
        rows = packSpineRows(books, box.width / scale);
    }
    return { scale, rows: balanceSpineRows(books, rows.length, box.width / scale) };
}

/** Sizes a quote's `text` to fit in `box`. When it has too many lines to stay legible, slashes replace its line breaks. */
export function fitQuote(text: string, box: Size, maxFontSize: number): WrappedTextFit & { text: string } {
    const constraints = { width: box.width, maxHeight: box.height, maxFontSize, lineHeight: QUOTE_LINE_HEIGHT };
    const verseFit = fitWrappedText(text, { ...constraints, minFontSize: MIN_VERSE_FONT_SIZE });
    if (!verseFit.isTruncated) {
        return { ...verseFit, text };
    }
    const joinedText = text.replace(/\s*\n\s*/g, " / ");
    return { ...fitWrappedText(joinedText, { ...constraints, minFontSize: MIN_QUOTE_FONT_SIZE }), text: joinedText };
}
