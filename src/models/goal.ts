import type { z } from "zod";

import { createIntegerSchema, recordMetadataSchema } from "./fields";

export const goalSchema = recordMetadataSchema.extend({
    year: createIntegerSchema(1, 9999),
    targetBookCount: createIntegerSchema(1, 9999),
});

export type Goal = z.infer<typeof goalSchema>;

/** Returns the fixed id of the Goal for `year`, so that every device edits the same record. */
export function getGoalId(year: number): string {
    return `goal-${year}`;
}
