import { bookLengthSchema, bookSchema } from "@/models/book";
import { MAX_RATING, RATING_STEP } from "@/models/rating";

import { compileSchemaLazily } from "../lazy-schema";

const DECIMAL_PATTERN = /^(\d{1,15}|\d{0,15}[.,]\d+)(e[+-]?\d{1,2})?$/i;
const FULLWIDTH_PATTERN = /[０-９．，]+/g;
const GROUPED_INTEGER_PATTERN = /^(\d{1,3}(?:[.,'’\s]\d{3})+)(?:[.,]0{1,2})?$/;

// A spreadsheet writes booleans in its own language.
const TRUE_PATTERN = /^(true|yes|y|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;

const compiledLengthSchema = compileSchemaLazily(bookLengthSchema);
const compiledYearSchema = compileSchemaLazily(bookSchema.shape.publicationYear);

/** Parses a non-negative number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
    const asciiText = text.replace(FULLWIDTH_PATTERN, (characters) => characters.normalize("NFKC"));
    return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(",", ".")) : null;
}

/** Parses a count, in which "1,088" and "1.088" both mean 1088. Returns null when `text` is not a number. */
export function parseInteger(text: string): number | null {
    if (/^\d{1,15}$/.test(text)) {
        return Number(text);
    }
    const value = parseDecimal(GROUPED_INTEGER_PATTERN.exec(text)?.[1]?.replace(/\D/g, "") ?? text);
    return value === null ? null : Math.round(value);
}

/** Returns true for the spellings of "true" and "yes". */
export function parseBoolean(text: string): boolean {
    return TRUE_PATTERN.test(text);
}

/** Rounds `value` to a page count or a runtime in minutes. Returns null when it is 0 or out of range. */
export function toBookLength(value: number | null): number | null {
    return value ? (compiledLengthSchema.safeParse(Math.round(value)).data ?? null) : null;
}

function parseYear(text: string): number {
    return text.startsWith("-") ? -(parseInteger(text.slice(1)) ?? 0) : (parseInteger(text) ?? 0);
}

/** Returns the first valid year in `texts`, else the first out-of-range one for validation to report, else null. */
export function parsePublicationYear(...texts: string[]): number | null {
    const years = texts.map(parseYear).filter((year) => year !== 0);
    return years.find((year) => compiledYearSchema.safeParse(year).success) ?? years[0] ?? null;
}

/** Rounds `starCount` to the nearest quarter. Returns null for 0, which every source uses for unrated. */
export function toRating(starCount: number | null): number | null {
    return Math.round((starCount ?? 0) / RATING_STEP) * RATING_STEP || null;
}

/** Returns true when `rating`, a result of `toRating`, is set and will not be omitted as out of range. */
export function isStorableRating(rating: number | null): boolean {
    return rating !== null && rating <= MAX_RATING;
}
