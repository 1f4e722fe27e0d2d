import { z } from "zod";

import {
    allowNull,
    calendarDateSchema,
    createTextSchema,
    idSchema,
    labelListSchema,
    MAX_LABEL_LENGTH,
    recordMetadataSchema,
    requireUnlessDeleted,
} from "./fields";

export const REVIEW_COPY_STATES = ["pending", "posted", "declined"] as const;

export const reviewCopySchema = recordMetadataSchema
    .extend({
        bookId: idSchema,
        source: createTextSchema(MAX_LABEL_LENGTH),
        receivedAt: allowNull(calendarDateSchema),
        dueAt: calendarDateSchema,
        postedAt: allowNull(calendarDateSchema),
        postedWhere: labelListSchema,
        state: z.enum(REVIEW_COPY_STATES).default("pending"),
    })
    .check(requireUnlessDeleted("source"));

export type ReviewCopy = z.infer<typeof reviewCopySchema>;
