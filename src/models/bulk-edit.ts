import { deduplicateLabels, normalizeText } from "@/utils/text";

import type { Book, HeatLevel } from "./book";

export type BookListField = "genres" | "tropes" | "shelfIds";

/** A change that is applied to each of several books. */
export type BulkEdit =
    | { field: BookListField; operation: "add" | "remove"; values: string[] }
    | { field: "heat"; value: HeatLevel | null };

/** Returns the value that `edit.field` of `book` has after `edit`. A list keeps the entries that `edit` does not name. */
export function getEditedValue(book: Book, edit: BulkEdit): Book[BulkEdit["field"]] {
    if (edit.field === "heat") {
        return edit.value;
    }
    if (edit.operation === "add") {
        return deduplicateLabels([...book[edit.field], ...edit.values]);
    }
    const removedKeys = edit.values.map(normalizeText);
    return book[edit.field].filter((value) => !removedKeys.includes(normalizeText(value)));
}
