import { pickMissingFields } from "@/importers/plan/empty-fields";
import type { Book } from "@/models/book";
import { MAX_LABEL_COUNT } from "@/models/fields";
import type { Read } from "@/models/read";
import { deduplicateLabels } from "@/utils/text";

function combineLabels(keptLabels: readonly string[], duplicateLabels: readonly string[]): string[] {
    return deduplicateLabels([...keptLabels, ...duplicateLabels]).slice(0, MAX_LABEL_COUNT);
}

/** Returns `keptBook` with its empty fields filled from `duplicateBook`, and with the tags and shelves of both. */
export function combineBooks(keptBook: Book, duplicateBook: Book): Book {
    return {
        ...keptBook,
        ...pickMissingFields(keptBook, duplicateBook),
        status: keptBook.status === "want" ? duplicateBook.status : keptBook.status,
        coverLocalPath: (keptBook.coverHash === null ? duplicateBook : keptBook).coverLocalPath,
        genres: combineLabels(keptBook.genres, duplicateBook.genres),
        tropes: combineLabels(keptBook.tropes, duplicateBook.tropes),
        moods: combineLabels(keptBook.moods, duplicateBook.moods),
        shelfIds: [...new Set([...keptBook.shelfIds, ...duplicateBook.shelfIds])],
        importKeys: [...new Set([...keptBook.importKeys, ...duplicateBook.importKeys])],
        publisherType: keptBook.publisherType === "unknown" ? duplicateBook.publisherType : keptBook.publisherType,
    };
}

/** Returns `keptRead` with its empty fields filled from `duplicateRead`. */
export function combineReads(keptRead: Read, duplicateRead: Read): Read {
    return {
        ...keptRead,
        ...pickMissingFields(keptRead, duplicateRead),
        startPos: Math.min(keptRead.startPos, duplicateRead.startPos),
    };
}
