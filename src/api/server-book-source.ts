import type { BookSource } from "@/services/book-source";
import type { ServerTransport } from "@/services/server-transport";

import { createApiClient } from "./api-client";

const HTTP_NOT_FOUND = 404;

function getResponseData<Data>({ data, response }: { data?: Data; response: Response }): Data {
    if (data === undefined) {
        throw new Error(`Catalog request failed: status=${response.status}`);
    }
    return data;
}

/** Returns the source for the server's catalog. It sends no token, so searches are not tied to an account. */
export function createServerBookSource(transport: ServerTransport): BookSource {
    const client = createApiClient(transport);
    return {
        searchBooks: async (query) => {
            const result = await client.GET("/catalog/search", { params: { query: { q: query } } });
            return getResponseData(result).books;
        },
        findBookByIsbn: async (isbn13) => {
            const result = await client.GET("/catalog/isbn/{isbn13}", { params: { path: { isbn13 } } });
            return result.response.status === HTTP_NOT_FOUND ? null : getResponseData(result);
        },
        discoverBooks: async (genre) => {
            const result = await client.GET("/catalog/discover", { params: { query: { genre } } });
            return getResponseData(result).books;
        },
    };
}
