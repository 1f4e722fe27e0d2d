import type { BookSource } from "@/services/book-source";
import type { ServerTransport } from "@/services/server-transport";
import type { TokenStore } from "@/services/token-store";

import { type ApiClient, createApiClient, unwrapResult } from "./api-client";

/** Returns the source for the server's catalog. Each request carries the token in `tokenStore`, when it holds one. */
export function createServerBookSource(transport: ServerTransport, tokenStore: TokenStore): BookSource {
    async function createClient(): Promise<ApiClient> {
        return createApiClient(transport, await tokenStore.getToken());
    }

    return {
        searchBooks: async (query) => {
            const client = await createClient();
            const result = await client.GET("/catalog/search", { params: { query: { q: query } } });
            return unwrapResult(result).books;
        },
        findBookByIsbn: async (isbn13) => {
            const client = await createClient();
            const result = await client.GET("/catalog/isbn/{isbn13}", { params: { path: { isbn13 } } });
            return result.error?.code === "book_not_found" ? null : unwrapResult(result);
        },
        discoverBooks: async (genre) => {
            const client = await createClient();
            const result = await client.GET("/catalog/discover", { params: { query: { genre } } });
            return unwrapResult(result).books;
        },
    };
}
