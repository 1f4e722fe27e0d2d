import { type Book, TAG_KINDS, type TagKind } from "@/models/book";
import { normalizeText } from "@/utils/text";

import { bookTags } from "./schema/books";
import { isInList, upsertRows } from "./sql-helpers";
import type { Connection } from "./transaction";

function listTagRows(book: Book): (typeof bookTags.$inferInsert)[] {
    const labelsByKind: Record<TagKind, string[]> = {
        genre: book.genres,
        trope: book.tropes,
        mood: book.moods,
        author: book.authors,
        narrator: book.narrators,
        series: book.seriesName === null ? [] : [book.seriesName],
        shelf: book.shelfIds,
    };
    return TAG_KINDS.flatMap((kind) =>
        labelsByKind[kind].map((label) => ({
            bookId: book.id,
            kind,
            key: kind === "shelf" ? label : normalizeText(label),
            label,
        })),
    );
}

/** Rebuilds the `book_tags` rows of `changedBooks`. A deleted book has none. */
export async function replaceBookTags(connection: Connection, changedBooks: readonly Book[]): Promise<void> {
    const bookIds = changedBooks.map((book) => book.id);
    await connection.delete(bookTags).where(isInList(bookTags.bookId, bookIds));
    await upsertRows(connection, bookTags, changedBooks.filter((book) => !book.deleted).flatMap(listTagRows));
}
