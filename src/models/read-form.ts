import { z } from "zod";

import { type CalendarDate, getDatePrecision, isDateBefore, type PartialDate } from "@/utils/dates";

import { BOOK_FORMATS } from "./book";
import { type BookDetail, getReadProgress, isAtEnd, type ReadProgress } from "./book-detail";
import { partialDateSchema, ratingSchema } from "./fields";
import { getBookLength, getPositionUnit } from "./position";
import { type ParsedPosition, parsePositionText, positionTextSchema, toPositionText } from "./position-text";
import { type Read, READ_OUTCOMES, type ReadFields, type ReadOutcome, reviewTextSchema } from "./read";
import { findOpenRead } from "./read-order";
import type { Session } from "./session";

const readFormFieldsSchema = z.object({
    outcome: z.enum(READ_OUTCOMES),
    format: z.enum(BOOK_FORMATS),
    startedAt: partialDateSchema.nullable(),
    finishedAt: partialDateSchema.nullable(),
    startPosition: positionTextSchema,
    rating: ratingSchema.nullable(),
    narrationRating: ratingSchema.nullable(),
    review: reviewTextSchema,
    logsRemainder: z.boolean(),
});

export type ReadFormValues = z.infer<typeof readFormFieldsSchema>;

function parseStartPosition({ format, startPosition }: ReadFormValues, { book, reads }: BookDetail): ParsedPosition {
    const unit = getPositionUnit(format);
    // A stored value is accepted even past the book's length, because the Finish form has no field to correct it.
    const isStored = reads.some((read) => read.startPos === parsePositionText(startPosition, unit).value);
    return parsePositionText(startPosition, unit, isStored ? null : getBookLength(book, unit));
}

/** Returns the schema of the forms that start, finish and edit a Read of the book in `detail`. */
export function createReadFormSchema(detail: BookDetail): typeof readFormFieldsSchema {
    return readFormFieldsSchema.superRefine((values, context) => {
        if (values.startedAt && values.finishedAt && isDateBefore(values.finishedAt, values.startedAt)) {
            context.addIssue({ code: "custom", path: ["finishedAt"], message: "This is before you started." });
        }
        const { error } = parseStartPosition(values, detail);
        if (error) {
            context.addIssue({ code: "custom", path: ["startPosition"], message: error });
        }
    });
}

/** Returns the form's initial values for `read`, or for a new Read with `outcome` and no dates. */
export function toReadFormValues(detail: BookDetail, read: Read | undefined, outcome: ReadOutcome): ReadFormValues {
    const { unit, sessions } = getReadProgress(detail, read);
    return {
        outcome,
        format: read?.format ?? detail.book.format,
        startedAt: read?.startedAt ?? null,
        finishedAt: read?.finishedAt ?? null,
        startPosition: toPositionText(read?.startPos || null, unit),
        rating: read?.rating ?? null,
        narrationRating: read?.narrationRating ?? null,
        review: read?.review ?? "",
        logsRemainder: sessions.length > 0,
    };
}

/** Converts valid form `values` to the fields of a Read. */
export function toReadFields(values: ReadFormValues, detail: BookDetail): ReadFields {
    const { outcome, format, startedAt, finishedAt, rating, narrationRating, review } = values;
    return {
        outcome,
        format,
        startedAt,
        finishedAt,
        startPos: parseStartPosition(values, detail).value ?? 0,
        rating,
        narrationRating: format === "audio" ? narrationRating : null,
        review: review || null,
    };
}

/** Returns the date of the Session that took the open Read to its end, or undefined when there is none. */
export function findEndDate(detail: BookDetail): CalendarDate | undefined {
    const progress = getReadProgress(detail, findOpenRead(detail.reads));
    return isAtEnd(progress) ? progress.sessions.at(-1)?.date : undefined;
}

/** Returns the Session that takes a Read to its end, or null when nothing remains or no day is known to log it on. */
export function planFinalSession(
    { length, position, sessions }: ReadProgress,
    finishedAt: PartialDate | null,
): Pick<Session, "date" | "toPos"> | null {
    const finishDay: CalendarDate = finishedAt && getDatePrecision(finishedAt) === "day" ? finishedAt : "";
    const lastSessionDay = sessions.at(-1)?.date ?? "";
    // It must sort after every other Session, or their pages would be credited twice.
    const date = finishDay > lastSessionDay ? finishDay : lastSessionDay;
    return length !== null && position < length && date !== "" ? { date, toPos: length } : null;
}
