import { type Book, TAG_KINDS, type TagKind } from "@/models/book";
import { normalizeText } from "@/utils/text";

import { bookTags } from "./schema/books";
import { isInList, upsertTuples } from "./sql-helpers";
import type { Connection } from "./transaction";

const TAG_FIELDS = ["bookId", "kind", "key", "label"] satisfies (keyof typeof bookTags.$inferInsert)[];

function getLabelsByKind(book: Book): Record<TagKind, string[]> {
    return {
        genre: book.genres,
        trope: book.tropes,
        mood: book.moods,
        author: book.authors,
        narrator: book.narrators,
        series: book.seriesName === null ? [] : [book.seriesName],
        shelf: book.shelfIds,
    };
}

/** Returns the values of TAG_FIELDS for each tag of `books`. */
function listTagTuples(books: readonly Book[]): string[][] {
    const tuples: string[][] = [];
    for (const book of books) {
        const labelsByKind = getLabelsByKind(book);
        for (const kind of TAG_KINDS) {
            for (const label of labelsByKind[kind]) {
                tuples.push([book.id, kind, kind === "shelf" ? label : normalizeText(label), label]);
            }
        }
    }
    return tuples;
}

/** Rebuilds the `book_tags` rows of `changedBooks`. A deleted book has none. */
export async function rebuildTags(connection: Connection, changedBooks: readonly Book[]): Promise<void> {
    const bookIds = changedBooks.map((book) => book.id);
    const tuples = listTagTuples(changedBooks.filter((book) => !book.deleted));
    await connection.delete(bookTags).where(isInList(bookTags.bookId, bookIds));
    await upsertTuples(connection, bookTags, TAG_FIELDS, tuples);
}
