import { hashText } from "@/utils/text";

import type { Candidate } from "../candidate";
import type { ImportSource } from "../import-file";

/** The keys that record which version of each part of a source row has been applied to a book. */
interface ContentKeys {
    fieldsKey: string;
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
        fieldsKey: `fields:${hashPart(({ fields, shelfNames }) => [Object.values(fields), shelfNames])}`,
        readsKey: `reads:${hashPart(({ historyCells, status, reads }) => historyCells ?? [status, reads])}`,
        annotationsKey: `annotations:${hashPart(({ quotes, notes }) => [quotes, notes])}`,
    };
}
