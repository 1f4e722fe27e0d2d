import { z } from "zod";

import { bookSchema } from "./book";
import type { RecordMetadata } from "./fields";
import { goalSchema } from "./goal";
import { noteSchema } from "./note";
import { quoteSchema } from "./quote";
import { readSchema } from "./read";
import { readerCardSchema } from "./reader-card";
import { reviewCopySchema } from "./review-copy";
import { sessionSchema } from "./session";
import { shelfSchema } from "./shelf";

/** The schema of each synced record type. Forms, import, backup and sync all validate with these. */
export const RECORD_SCHEMAS = {
    book: bookSchema,
    read: readSchema,
    session: sessionSchema,
    shelf: shelfSchema,
    reviewCopy: reviewCopySchema,
    quote: quoteSchema,
    note: noteSchema,
    goal: goalSchema,
    readerCard: readerCardSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** The record types that have a `bookId`. */
export const BOOK_CHILD_TYPES = ["read", "session", "reviewCopy", "quote", "note"] as const;

export type BookChildType = (typeof BOOK_CHILD_TYPES)[number];

export type RecordByType = { [Type in RecordType]: z.output<(typeof RECORD_SCHEMAS)[Type]> };

export type AnyRecord = RecordByType[RecordType];

/** A new record. Fields with a default may be absent, and the write path supplies the metadata. */
export type RecordInput<Type extends RecordType> = Omit<z.input<(typeof RECORD_SCHEMAS)[Type]>, keyof RecordMetadata> &
    Partial<Pick<RecordMetadata, "id" | "createdAt">>;

type RecordVersion = Pick<RecordMetadata, "updatedAt" | "changeId">;

// Compiling a schema takes as long as validating about this many records without it.
const MIN_RECORD_COUNT_TO_COMPILE = 200;
const compiledSchemas: Partial<Record<RecordType, z.ZodType>> = {};

/** Validates `values` as records of `type` and fills their defaults. Throws a ZodError when one is invalid. */
export function parseRecords<Type extends RecordType>(type: Type, values: readonly unknown[]): RecordByType[Type][] {
    if (values.length >= MIN_RECORD_COUNT_TO_COMPILE) {
        compiledSchemas[type] ??= z.compile(RECORD_SCHEMAS[type]);
    }
    const schema = compiledSchemas[type] ?? RECORD_SCHEMAS[type];
    return values.map((value) => schema.parse(value) as RecordByType[Type]);
}

/** Returns true when `version` wins over `otherVersion` under last-write-wins. */
export function isNewerVersion(version: RecordVersion, otherVersion: RecordVersion): boolean {
    if (version.updatedAt !== otherVersion.updatedAt) {
        return version.updatedAt > otherVersion.updatedAt;
    }
    return version.changeId > otherVersion.changeId;
}
