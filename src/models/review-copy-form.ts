import { z } from "zod";

import { calendarDateSchema, createTextSchema, MAX_LABEL_LENGTH } from "./fields";
import { reviewCopySchema } from "./review-copy";

export const reviewCopyFormSchema = z
    .object({
        source: reviewCopySchema.shape.source.min(1, "Say where this copy came from."),
        receivedAt: calendarDateSchema.nullable(),
        dueAt: calendarDateSchema,
    })
    .refine(({ receivedAt, dueAt }) => receivedAt === null || receivedAt <= dueAt, {
        path: ["dueAt"],
        error: "This is before you received it.",
    });

export const postedReviewFormSchema = z.object({
    postedAt: calendarDateSchema,
    sites: z.array(z.string()),
    otherSite: createTextSchema(MAX_LABEL_LENGTH),
});
