import { router } from "expo-router";

import type { Book } from "@/models/book";
import { toManualEntryParams } from "@/models/catalog-search";

/** Opens the manual form, prefilled with the title or ISBN in `query`. */
export function navigateToManualEntry(query: string): void {
    router.navigate({ pathname: "/add/manual", params: toManualEntryParams(query) });
}

/** Replaces the whole Add Book stack with the screen of the book with `id`. */
export function replaceWithBook({ id }: Pick<Book, "id">): void {
    router.replace(`/book/${id}`);
}
