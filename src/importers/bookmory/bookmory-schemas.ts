import { z } from "zod";

import { compileSchemaLazily } from "../lazy-schema";

// Bookmory writes an absent value as null, as an empty value, or not at all.
// `default` handles a missing field without building the error that `catch` would discard.
const textSchema = z.string().default("").catch("");
const numberSchema = z.coerce.number().min(0).default(0).catch(0);
const textListSchema = z.array(z.coerce.string()).default([]).catch([]);
const keySchema = z.union([z.string(), z.number()]).transform(String).default("").catch("");

const MAX_INSTANT = Date.UTC(3000, 0);

/** Epoch milliseconds, where 0 means unset. */
const instantSchema = z.coerce.number().int().min(0).max(MAX_INSTANT).default(0).catch(0);

/** Seconds east of UTC. */
const offsetSchema = z.coerce.number().min(-86_400).max(86_400).nullish().catch(null);

const timedSchema = z.object({ created_at: instantSchema, recorded_tz_offset: offsetSchema });
const pageLogSchema = timedSchema.extend({ page: numberSchema, page_type: textSchema });

const readSchema = z.object({
    nth: numberSchema,
    status: textSchema,
    start: instantSchema,
    end: instantSchema,
    start_recorded_tz_offset: offsetSchema,
    end_recorded_tz_offset: offsetSchema,
    star: numberSchema,
    comment: textSchema,
    book_type: textSchema,
    real_total_page: numberSchema,
    page_log_list: z.array(pageLogSchema).nullish(),
    read_timer_list: z.array(timedSchema.extend({ elapsed_sec: numberSchema })).nullish(),
});

export const bookmoryBookSchema = compileSchemaLazily(
    z.object({
        title: textSchema,
        author: textSchema,
        authors: textListSchema,
        narrators: textListSchema,
        isbn: textSchema,
        publisher: textSchema,
        publication_date: textSchema,
        book_type: textSchema,
        page_type: textSchema,
        real_total_page: numberSchema,
        total_page: numberSchema,
        image: textSchema,
        tags: textSchema,
        collection_keys: textListSchema,
        series_key: keySchema,
        series_number: numberSchema,
        series_number_decimal: numberSchema,
        owned: z.boolean().nullish().catch(null),
        purchases: z.array(z.unknown()).default([]).catch([]),
        reads: z.array(readSchema).nullish(),
        created_at: instantSchema,
    }),
);

export const bookmoryNoteSchema = pageLogSchema.extend({ bid: keySchema, type: textSchema, content_quill: z.string() });

/** A Quill delta. An `insert` that is not a string is an embedded image. */
export const quillDeltaSchema = z.array(z.object({ insert: textSchema }));

/** A collection or a series. */
export const namedRecordSchema = z.object({ name: z.string() });

export const timeZoneSegmentSchema = z.object({ from: numberSchema, tz_offset: offsetSchema });

export type BookmoryBook = z.infer<typeof bookmoryBookSchema>;
export type BookmoryRead = z.infer<typeof readSchema>;
export type BookmoryPageLog = z.infer<typeof pageLogSchema>;
