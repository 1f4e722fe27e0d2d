import { z } from "zod";

import { createTextSchema, idSchema, labelSchema, recordMetadataSchema } from "./fields";

/** The fixed id of the Reader Card, so that every device edits the same record. */
export const READER_CARD_ID = "reader-card";

const MAX_HANDLE_LENGTH = 30;
export const MAX_CARD_TAG_COUNT = 5;

const cardTagsSchema = z.array(labelSchema).max(MAX_CARD_TAG_COUNT, `Choose up to ${MAX_CARD_TAG_COUNT}.`).default([]);

export const readerCardSchema = recordMetadataSchema.extend({
    handle: createTextSchema(MAX_HANDLE_LENGTH).default(""),
    genres: cardTagsSchema,
    moods: cardTagsSchema,
    /** Three cover slots; null is an empty slot. */
    coverBookIds: z.array(idSchema.nullable()).length(3).default([null, null, null]),
    style: labelSchema.default("parchment"),
});
