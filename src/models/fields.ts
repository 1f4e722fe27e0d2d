import { z } from "zod";

import { formatNumber } from "@/utils/number-format";
import { removeInvalidCharacters } from "@/utils/text";

import { MAX_RATING, RATING_STEP } from "./rating";

export const MAX_LABEL_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 50_000;
export const MAX_LABEL_COUNT = 200;

/** Returns a schema for trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .overwrite(removeInvalidCharacters)
        .trim()
        .max(maxLength, `Keep this to ${formatNumber(maxLength)} characters or fewer.`);
}

/** Returns a schema for an integer from `min` to `max`, inclusive. */
export function createIntegerSchema(min: number, max: number): z.ZodInt {
    const message = `Enter a whole number from ${min} to ${max}.`;
    return z.int(message).min(min, message).max(max, message);
}

/** Returns `schema` accepting null, which is also its value when the field is absent. */
export function allowNull<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
    return schema.nullable().default(null);
}

export const idSchema = z.string().min(1).max(64);

/** Epoch milliseconds. */
export const timestampSchema = z.int();

export const calendarDateSchema = z.iso.date("Choose a date.");

export const partialDateSchema = z.union([calendarDateSchema, z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)]);

export const ratingSchema = z.number().min(0).max(MAX_RATING).multipleOf(RATING_STEP);

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH).min(1);

export const labelListSchema = z
    .array(labelSchema)
    .max(MAX_LABEL_COUNT, `Keep this to ${MAX_LABEL_COUNT} or fewer.`)
    .default([]);

/** Identifies the source entry of an imported record, so that a repeated import skips it. Null when not imported. */
export const importKeySchema = allowNull(z.string().max(500));

/** The fields that every synced record has. The version with the greater `(updatedAt, changeId)` wins. */
export const recordMetadataSchema = z.object({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    changeId: idSchema,
    deleted: z.boolean().default(false),
    /** Fields written by a newer release, kept so that sync returns them unchanged. */
    unknownFields: allowNull(z.record(z.string(), z.unknown())),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;

/** Returns a check that `field` is non-empty unless the record is a tombstone. */
export function requireUnlessDeleted<Field extends string>(
    field: Field,
): z.core.$ZodCheck<{ deleted: boolean } & Record<Field, string>> {
    return z.refine<{ deleted: boolean } & Record<Field, string>>((record) => record.deleted || record[field] !== "", {
        path: [field],
        error: `${field} must be non-empty when deleted is false`,
    });
}
