import { z } from "zod";

import {
    allowNull,
    calendarDateSchema,
    createTextSchema,
    idSchema,
    importKeySchema,
    MAX_LONG_TEXT_LENGTH,
    recordMetadataSchema,
    requireUnlessDeleted,
} from "./fields";
import { POSITION_UNITS } from "./position";
import { positionSchema } from "./session";

export const noteSchema = recordMetadataSchema
    .extend({
        bookId: idSchema,
        date: calendarDateSchema,
        position: allowNull(positionSchema),
        /** Stored with the note, so that a later change of the book's format does not turn a page into minutes. */
        positionUnit: z.enum(POSITION_UNITS).default("pages"),
        text: createTextSchema(MAX_LONG_TEXT_LENGTH),
        importKey: importKeySchema,
    })
    .check(requireUnlessDeleted("text"));

export type Note = z.infer<typeof noteSchema>;
