import type { z } from "zod";

import { MAX_BOOK_LENGTH } from "./book";
import {
    allowNull,
    calendarDateSchema,
    createIntegerSchema,
    idSchema,
    importKeySchema,
    recordMetadataSchema,
} from "./fields";

export const MAX_SESSION_MINUTES = 24 * 60;

/** A page number, or minutes into an audiobook. */
export const positionSchema = createIntegerSchema(0, MAX_BOOK_LENGTH);

export const sessionMinutesSchema = createIntegerSchema(0, MAX_SESSION_MINUTES);

export const sessionSchema = recordMetadataSchema.extend({
    bookId: idSchema,
    readId: idSchema,
    date: calendarDateSchema,
    /** Derived on every commit: the previous Session's `toPos`, or the Read's `startPos`. */
    fromPos: positionSchema.default(0),
    toPos: positionSchema,
    minutes: allowNull(sessionMinutesSchema),
    importKey: importKeySchema,
});

export type Session = z.infer<typeof sessionSchema>;
