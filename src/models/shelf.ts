import { z } from "zod";

import { createTextSchema, recordMetadataSchema, requireUnlessDeleted } from "./fields";

export const MAX_SHELF_NAME_LENGTH = 40;

/** A custom shelf. Unique names are a form rule, because two offline devices can create the same name. */
export const shelfSchema = recordMetadataSchema
    .extend({ name: createTextSchema(MAX_SHELF_NAME_LENGTH), sortOrder: z.int().default(0) })
    .check(requireUnlessDeleted("name"));

export type Shelf = z.infer<typeof shelfSchema>;
