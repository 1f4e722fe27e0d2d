import { type Candidate, type CandidateAnnotation, createCandidate } from "../candidate";
import type { SkippedRow, SkipReason } from "../import-file";
import type { KindleEntryKind } from "./kindle-metadata";
import type { KindleBook } from "./kindle-titles";

/** One entry of a clippings file or a notebook. */
export interface KindleEntry extends CandidateAnnotation {
    rowNumber: number;
    /** Null when the entry is malformed or in an unsupported language. */
    kind: KindleEntryKind | null;
    skipReason: SkipReason | null;
}

const CLIPPING_LIMIT_PATTERN =
    /<You have reached the clipping limit for this item>$|<このアイテムのクリップの上限に達しました>$|^<[^<>]*>$/;

function getSkipReason(kind: KindleEntryKind | null, body: string, text: string): SkipReason | null {
    if (kind !== "highlight" && kind !== "note") {
        return kind ?? "invalid_record";
    }
    if (body === "") {
        return "empty";
    }
    return text === "" ? "clipping_limit" : null;
}

/** Returns the entry with the trimmed `body`, from which a publisher's clipping limit notice is removed. */
export function createKindleEntry(
    body: string,
    metadata: Omit<KindleEntry, "text" | "comment" | "skipReason">,
): KindleEntry {
    const text = metadata.kind === "highlight" ? body.replace(CLIPPING_LIMIT_PATTERN, "").trim() : body;
    return { ...metadata, text, comment: null, skipReason: getSkipReason(metadata.kind, body, text) };
}

/** Returns the `entries` of `kind` that are not skipped. */
export function listKeptEntries(entries: readonly KindleEntry[], kind: KindleEntryKind): KindleEntry[] {
    return entries.filter((entry) => entry.kind === kind && entry.skipReason === null);
}

function toAnnotation({ text, comment, page, location, createdAt }: KindleEntry): CandidateAnnotation {
    return { text, comment, page, location, createdAt };
}

/** Returns a skipped row for each of `entries` that has a skip reason. */
export function listSkippedEntries({ title }: KindleBook, entries: readonly KindleEntry[]): SkippedRow[] {
    return entries.flatMap(({ rowNumber, skipReason }) => (skipReason ? { rowNumber, reason: skipReason, title } : []));
}

/**
 * Returns the candidate for one book's `entries`, or none when all are skipped. A note becomes the comment of the
 * highlight that `findHighlight` returns for it.
 */
export function createKindleCandidates(
    book: KindleBook,
    entries: readonly KindleEntry[],
    findHighlight: (note: KindleEntry) => KindleEntry | undefined,
): Candidate[] {
    const firstEntry = entries.find((entry) => entry.skipReason === null);
    if (!firstEntry) {
        return [];
    }

    const notes: CandidateAnnotation[] = [];
    for (const note of listKeptEntries(entries, "note")) {
        const highlight = findHighlight(note);
        if (highlight) {
            highlight.comment = highlight.comment === null ? note.text : `${highlight.comment}\n\n${note.text}`;
        } else {
            notes.push(toAnnotation(note));
        }
    }
    const quotes = listKeptEntries(entries, "highlight").map(toAnnotation);
    return [createCandidate({ rowNumber: firstEntry.rowNumber, fields: { ...book, format: "ebook" }, quotes, notes })];
}
