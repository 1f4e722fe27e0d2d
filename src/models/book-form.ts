import { z } from "zod";

import type { CalendarDate } from "@/utils/dates";
import { parseIsbn } from "@/utils/isbn";
import { deduplicateLabels } from "@/utils/text";

import { type Book, BOOK_FORMATS, BOOK_PACES, BOOK_STATUSES, bookSchema, HEAT_LEVELS, PUBLISHER_TYPES } from "./book";
import { isInProgress } from "./book-status";
import { partialDateSchema, ratingSchema } from "./fields";
import { getPositionUnit, LENGTH_FIELDS } from "./position";
import { EMPTY_POSITION_TEXT, parsePositionText, positionTextSchema, toPositionText } from "./position-text";
import type { RecordInput } from "./records";

/** The form's inputs as typed. An input that edits one Book field has that field's name. */
export const bookFormValuesSchema = z.object({
    cover: z.object({ coverHash: z.string().nullable(), coverLocalPath: z.string().nullable() }),
    title: bookSchema.shape.title.min(1, "Enter the book's title."),
    authors: z.string(),
    narrators: z.string(),
    format: z.enum(BOOK_FORMATS),
    bookLength: positionTextSchema,
    genres: z.array(z.string()),
    tropes: z.array(z.string()),
    moods: z.array(z.string()),
    heat: z.enum(HEAT_LEVELS).nullable(),
    pace: z.enum(BOOK_PACES).nullable(),
    shelfIds: z.array(z.string()),
    seriesName: z.string(),
    seriesPosition: z.string(),
    isbn13: z.string(),
    asin: z.string(),
    publisher: z.string(),
    publisherType: z.enum(PUBLISHER_TYPES),
    publicationYear: z.string(),
    isOwned: z.boolean(),

    // A new book's status and first Read. The edit form neither shows nor saves these.
    status: z.enum(BOOK_STATUSES),
    startedAt: partialDateSchema.nullable(),
    startPosition: positionTextSchema,
    finishedAt: partialDateSchema.nullable(),
    rating: ratingSchema.nullable(),
    narrationRating: ratingSchema.nullable(),
});

export type BookFormValues = z.infer<typeof bookFormValuesSchema>;

export type BookFields = Pick<Book, "title" | "authors" | "isbn13" | "seriesPosition"> & Partial<Book>;

export interface NewBook {
    book: BookFields;
    /** Null for a book that has not been started. */
    firstRead: Omit<RecordInput<"read">, "bookId"> | null;
}

// A comma separates names, except before a suffix, as in "Martin Luther King, Jr.".
const NAME_SEPARATOR = /[,，、](?!\s*(?:Jr|Sr|II|III|IV|PhD|MD)\.?\s*(?:,|$))/;

/** Splits comma-separated `text` into distinct names. */
export function parseNames(text: string): string[] {
    const names = text.split(NAME_SEPARATOR).map((name) => name.trim());
    return deduplicateLabels(names.filter(Boolean));
}

// Many locales' decimal keypads have a comma and no period.
function parseDecimal(text: string): number | null {
    return text.trim() === "" ? null : Number(text.replace(",", "."));
}

/** Returns the form's initial values for the known fields of `book`. A new open Read starts on `today`. */
export function toBookFormValues(book: Partial<Book>, today: CalendarDate): BookFormValues {
    return {
        cover: { coverHash: book.coverHash ?? null, coverLocalPath: book.coverLocalPath ?? null },
        title: book.title ?? "",
        authors: book.authors?.join(", ") ?? "",
        narrators: book.narrators?.join(", ") ?? "",
        format: book.format ?? "print",
        bookLength: { ...toPositionText(book.runtimeMinutes ?? null, "minutes"), pages: String(book.pageCount ?? "") },
        genres: book.genres ?? [],
        tropes: book.tropes ?? [],
        moods: book.moods ?? [],
        heat: book.heat ?? null,
        pace: book.pace ?? null,
        shelfIds: book.shelfIds ?? [],
        seriesName: book.seriesName ?? "",
        seriesPosition: String(book.seriesPosition ?? ""),
        isbn13: book.isbn13 ?? "",
        asin: book.asin ?? "",
        publisher: book.publisher ?? "",
        publisherType: book.publisherType ?? "unknown",
        publicationYear: String(book.publicationYear ?? ""),
        isOwned: book.isOwned ?? false,
        status: book.status ?? "want",
        startedAt: today,
        startPosition: EMPTY_POSITION_TEXT,
        finishedAt: null,
        rating: null,
        narrationRating: null,
    };
}

/** Converts `values` to unvalidated Book fields. The inputs that `values.format` hides are left out. */
export function toBookFields(values: BookFormValues): BookFields {
    const { format, genres, tropes, moods, heat, pace, shelfIds, publisherType, isOwned } = values;
    const unit = getPositionUnit(format);
    return {
        ...values.cover,
        format,
        genres,
        tropes,
        moods,
        heat,
        pace,
        shelfIds,
        publisherType,
        isOwned,
        ...(format === "audio" && { narrators: parseNames(values.narrators) }),
        [LENGTH_FIELDS[unit]]: parsePositionText(values.bookLength, unit).value,
        title: values.title,
        authors: parseNames(values.authors),
        seriesName: values.seriesName.trim() || null,
        seriesPosition: parseDecimal(values.seriesPosition),
        isbn13: parseIsbn(values.isbn13) ?? (values.isbn13.trim() || null),
        asin: values.asin.trim() || null,
        publisher: values.publisher.trim() || null,
        publicationYear: parseDecimal(values.publicationYear),
    };
}

function toFirstRead(values: BookFormValues): NewBook["firstRead"] {
    const { status, format, startedAt, finishedAt, rating, narrationRating } = values;
    if (status === "want") {
        return null;
    }
    if (isInProgress(status)) {
        const startPos = parsePositionText(values.startPosition, getPositionUnit(format)).value ?? 0;
        return { outcome: "in_progress", format, startedAt, startPos };
    }
    return { outcome: status, format, finishedAt, rating, ...(format === "audio" && { narrationRating }) };
}

/** Converts valid `values` to a new book and the first Read that its status implies. */
export function toNewBook(values: BookFormValues): NewBook {
    return { book: { ...toBookFields(values), status: values.status }, firstRead: toFirstRead(values) };
}

/** Returns the Book fields that differ from `initialValues`, so that saving keeps changes synced in the meantime. */
export function getChangedFields(initialValues: BookFormValues, values: BookFormValues): Partial<Book> {
    const initialFields: Record<string, unknown> = {
        // Converted in the current format, so that both sides have the same inputs.
        ...toBookFields({ ...initialValues, format: values.format }),
        format: initialValues.format,
    };
    return Object.fromEntries(
        Object.entries(toBookFields(values)).filter(
            ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[field]),
        ),
    );
}
