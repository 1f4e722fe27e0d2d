import { z } from "zod";

import { countDaysBetween, getDatePrecision } from "@/utils/dates";

import { BOOK_FORMATS } from "./book";
import {
    allowNull,
    createTextSchema,
    idSchema,
    importKeySchema,
    MAX_LONG_TEXT_LENGTH,
    partialDateSchema,
    ratingSchema,
    recordMetadataSchema,
} from "./fields";
import { positionSchema } from "./session";

export const READ_OUTCOMES = ["in_progress", "finished", "dnf"] as const;

export type ReadOutcome = (typeof READ_OUTCOMES)[number];

export const reviewTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

/** One pass through a book. A Read whose outcome is `in_progress` is open; a book has at most one. */
export const readSchema = recordMetadataSchema.extend({
    bookId: idSchema,
    /** Zero-based order among the book's Reads, oldest first. */
    readIndex: z.int().min(0).default(0),
    outcome: z.enum(READ_OUTCOMES),
    /** Sets the unit of `startPos` and of the Read's Sessions: minutes for audio, otherwise pages. */
    format: z.enum(BOOK_FORMATS),
    startedAt: allowNull(partialDateSchema),
    finishedAt: allowNull(partialDateSchema),
    /** The position at which logging began. Nothing before it is credited. */
    startPos: positionSchema.default(0),
    rating: allowNull(ratingSchema),
    narrationRating: allowNull(ratingSchema),
    review: allowNull(reviewTextSchema),
    isReread: z.boolean().default(false),
    importKey: importKeySchema,
});

export type Read = z.infer<typeof readSchema>;

/** The fields of a Read that a form or an import supplies. */
export type ReadFields = Pick<
    Read,
    "outcome" | "format" | "startedAt" | "finishedAt" | "startPos" | "rating" | "narrationRating" | "review"
>;

/** Counts the days from `startedAt` to `finishedAt`, inclusive. Returns null unless both are days, in that order. */
export function countReadDays({ startedAt, finishedAt }: Read): number | null {
    if (!startedAt || !finishedAt || [startedAt, finishedAt].some((date) => getDatePrecision(date) !== "day")) {
        return null;
    }
    return finishedAt < startedAt ? null : countDaysBetween(startedAt, finishedAt) + 1;
}
