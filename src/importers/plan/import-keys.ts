import { hashText, normalizeText } from "@/utils/text";

import type { Candidate } from "../candidate";
import type { ImportSource } from "../import-file";
import { isEmpty, pickMissingFields } from "./empty-fields";

/** The scope of the field keys of the Book itself. */
export const BOOK_SCOPE = "book";

/** Records that an import has supplied the book's cover image. */
export const COVER_KEY = `${BOOK_SCOPE}:cover`;

/** The keys that record which version of each part of a source row has been applied to a book. */
interface ContentKeys {
    readsKey: string;
    annotationsKey: string;
}

/** Returns a 64-bit hash of `text`. With 32 bits, two of 50,000 texts would collide one time in four. */
export function createFingerprint(text: string): string {
    return `${hashText(text).toString(36)}-${hashText(`#${text}`).toString(36)}`;
}

/** Returns the key by which a later import finds the book of `candidate`, even after it is renamed or erased. */
export function getIdentityKey(source: ImportSource, { fields }: Candidate): string {
    const { title, authors, isbn13, asin, seriesPosition } = fields;
    return `${source}:${createFingerprint([title, authors[0], isbn13, asin, seriesPosition].join("\n"))}`;
}

/** Hashes the content of one book's `candidates`. A part whose key is in `Book.importKeys` is not applied again. */
export function getContentKeys(candidates: readonly Candidate[]): ContentKeys {
    const hashPart = (getPart: (candidate: Candidate) => unknown): string =>
        hashText(JSON.stringify(candidates.map(getPart))).toString(36);
    return {
        readsKey: `reads:${hashPart(({ historyCells, status, reads }) => historyCells ?? [status, reads])}`,
        annotationsKey: `annotations:${hashPart(({ quotes, notes }) => [quotes, notes])}`,
    };
}

/** Returns the key that records that an import has put a book on the shelf named `shelfName`. */
export function getShelfKey(shelfName: string): string {
    return `shelf:${hashText(normalizeText(shelfName)).toString(36)}`;
}

/** Returns the scope of the field keys of the Read with `readId`. */
export function getReadScope(readId: string): string {
    return `read:${hashText(readId).toString(36)}`;
}

function getFieldKey(scope: string, field: string): string {
    return `${scope}:${field}`;
}

/** Returns the keys that record which of the `fields` in `values` an import has supplied for the record in `scope`. */
export function listFieldKeys(scope: string, values: Record<string, unknown>, fields = Object.keys(values)): string[] {
    return fields.filter((field) => !isEmpty(values[field])).map((field) => getFieldKey(scope, field));
}

/**
 * Returns the values of `fields` that `record` lacks. An empty field whose key is in `importKeys` was cleared by the
 * reader, so it is left out.
 */
export function pickFillableFields<Fields extends object>(
    scope: string,
    record: NoInfer<Fields>,
    fields: Fields,
    importKeys: readonly string[],
): Partial<Fields> {
    const entries = Object.entries(pickMissingFields(record, fields));
    return Object.fromEntries(
        entries.filter(([field]) => !importKeys.includes(getFieldKey(scope, field))),
    ) as Partial<Fields>;
}
