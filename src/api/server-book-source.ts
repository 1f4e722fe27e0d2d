import type { BookSource } from "@/services/book-source";
import type { ServerTransport } from "@/services/server-transport";

import { createApiClient, unwrapResult } from "./api-client";

/** Returns the source for the server's catalog. It sends no token, so searches are not tied to an account. */
export function createServerBookSource(transport: ServerTransport): BookSource {
    const client = createApiClient(transport);
    return {
        searchBooks: async (query) => {
            const result = await client.GET("/catalog/search", { params: { query: { q: query } } });
            return unwrapResult(result).books;
        },
        findBookByIsbn: async (isbn13) => {
            const result = await client.GET("/catalog/isbn/{isbn13}", { params: { path: { isbn13 } } });
            return result.error?.code === "book_not_found" ? null : unwrapResult(result);
        },
        discoverBooks: async (genre) => {
            const result = await client.GET("/catalog/discover", { params: { query: { genre } } });
            return unwrapResult(result).books;
        },
    };
}
