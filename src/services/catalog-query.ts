import type { CatalogBook } from "@/models/catalog-book";
import type { CatalogResult } from "@/models/catalog-search";

import type { BookSource } from "./book-source";

export type LoadBooks = (source: BookSource) => Promise<CatalogBook[]>;

/** Returns the books from the first of `sources` that responds. The result is offline unless that is `sources[0]`. */
export async function queryCatalog(sources: readonly BookSource[], loadBooks: LoadBooks): Promise<CatalogResult> {
    const [source, ...fallbackSources] = sources;
    if (!source) {
        return { books: [], isOffline: true };
    }
    try {
        return { books: await loadBooks(source), isOffline: false };
    } catch {
        return { ...(await queryCatalog(fallbackSources, loadBooks)), isOffline: true };
    }
}
