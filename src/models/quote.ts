import { z } from "zod";

import {
    allowNull,
    createTextSchema,
    idSchema,
    importKeySchema,
    labelSchema,
    MAX_LONG_TEXT_LENGTH,
    recordMetadataSchema,
    requireUnlessDeleted,
} from "./fields";
import { positionSchema } from "./session";

export const MAX_QUOTE_LENGTH = 2000;
export const QUOTE_ORIGINS = ["camera", "kindle", "manual"] as const;

export const quoteSchema = recordMetadataSchema
    .extend({
        bookId: idSchema,
        text: createTextSchema(MAX_QUOTE_LENGTH),
        page: allowNull(positionSchema),
        location: allowNull(labelSchema),
        comment: allowNull(createTextSchema(MAX_LONG_TEXT_LENGTH)),
        origin: z.enum(QUOTE_ORIGINS).default("manual"),
        importKey: importKeySchema,
    })
    .check(requireUnlessDeleted("text"));

export type Quote = z.infer<typeof quoteSchema>;
