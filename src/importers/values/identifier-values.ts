import { parseIsbn } from "@/utils/isbn";

import type { CandidateFields } from "../candidate";

const ASIN_PATTERN = /^B0[0-9A-Z]{8}$/i;

// A spreadsheet treats an ISBN as a number, so it drops leading zeros and can add separators or decimals.
function restoreIsbnDigits(cell: string): string {
    const digits = cell.replace(/[.,]0{1,2}$/, "").replace(/[.,]/g, "");
    return /^\d{8,9}$/.test(digits) ? digits.padStart(10, "0") : digits;
}

/** Returns the first valid ISBN, as 13 digits, and the first ASIN among `cells`. */
export function parseIdentifiers(cells: readonly string[]): Pick<CandidateFields, "isbn13" | "asin"> {
    let isbn13: string | null = null;
    for (const cell of cells) {
        isbn13 ??= parseIsbn(restoreIsbnDigits(cell));
    }
    return { isbn13, asin: cells.find((cell) => ASIN_PATTERN.test(cell))?.toUpperCase() ?? null };
}
