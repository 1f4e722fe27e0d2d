import { z } from "zod";

import { bookSchema } from "./book";
import { type BookDetail, findShortLengthError, getReadProgress } from "./book-detail";
import { type BookFormValues, bookFormValuesSchema, toBookFields } from "./book-form";
import { isInProgress } from "./book-status";
import { getPositionUnit } from "./position";
import { parsePositionText } from "./position-text";
import { findOpenRead } from "./read-order";

// The two lengths share the `bookLength` input, which `findLengthError` checks.
const partialBookSchema = z.object(bookSchema.shape).omit({ pageCount: true, runtimeMinutes: true }).partial();

function findLengthError(values: BookFormValues, detail: BookDetail | null): string | undefined {
    const unit = getPositionUnit(values.format);
    const { value: length, error } = parsePositionText(values.bookLength, unit);
    if (length === 0) {
        return "Enter more than 0, or leave this empty.";
    }
    if (length === null || detail === null) {
        return error;
    }
    const progress = getReadProgress(detail, findOpenRead(detail.reads));
    return progress.unit === unit ? findShortLengthError(progress, length) : undefined;
}

function findStartPositionError({ status, format, bookLength, startPosition }: BookFormValues): string | undefined {
    const unit = getPositionUnit(format);
    const length = parsePositionText(bookLength, unit).value;
    return isInProgress(status) ? parsePositionText(startPosition, unit, length).error : undefined;
}

/** Returns the schema of the form that edits the book in `detail`, or that adds a book when `detail` is null. */
export function createBookFormSchema(detail: BookDetail | null): typeof bookFormValuesSchema {
    return bookFormValuesSchema.superRefine((values, context) => {
        const fieldIssues = partialBookSchema.safeParse(toBookFields(values)).error?.issues ?? [];
        const issues = [
            ...fieldIssues.map(({ path, message }) => ({ path: path.slice(0, 1), message })),
            { path: ["bookLength"], message: findLengthError(values, detail) },
            { path: ["startPosition"], message: findStartPositionError(values) },
        ];
        for (const { path, message } of issues) {
            if (message) {
                context.addIssue({ code: "custom", path, message });
            }
        }
    });
}
