import { z } from "zod";

import { normalizeText } from "@/utils/text";

import { shelfSchema } from "./shelf";

/** Returns the schema of a shelf name: 1 to 40 characters, and different from `otherNames` once normalized. */
export function createShelfNameSchema(otherNames: readonly string[]): z.ZodString {
    const otherKeys = otherNames.map(normalizeText);
    return shelfSchema.shape.name
        .min(1, "Give the shelf a name.")
        .check(
            z.refine((name) => !otherKeys.includes(normalizeText(name)), "You already have a shelf with this name."),
        );
}
