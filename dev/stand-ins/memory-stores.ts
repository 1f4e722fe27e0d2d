import { createHash } from "node:crypto";

import { type CoverStore, createStoredCover } from "@/services/cover-store";
import type { KeyValueStore } from "@/services/key-value-store";
import type { TokenStore } from "@/services/token-store";

/** Returns an empty CoverStore for Node. */
export function createMemoryCoverStore(): CoverStore {
    const bytesByPath = new Map<string, Uint8Array>();
    return {
        saveCover: async (jpegBytes) => {
            const cover = createStoredCover(createHash("sha256").update(jpegBytes).digest("hex"));
            bytesByPath.set(cover.coverLocalPath, jpegBytes);
            return cover;
        },
        readCover: async (path) => bytesByPath.get(path) ?? null,
        getCoverUri: async (path) => (bytesByPath.has(path) ? `memory://${path}` : null),
        deleteCover: async (path) => {
            bytesByPath.delete(path);
        },
        listCoverPaths: async () => [...bytesByPath.keys()],
    };
}

/** Returns an empty KeyValueStore. */
export function createMemoryKeyValueStore(): KeyValueStore {
    const valueByKey = new Map<string, string>();
    return {
        getItem: async (key) => valueByKey.get(key) ?? null,
        setItem: async (key, value) => {
            valueByKey.set(key, value);
        },
    };
}

/** Returns a TokenStore that holds no token. */
export function createMemoryTokenStore(): TokenStore {
    let storedToken: string | null = null;
    return {
        getToken: async () => storedToken,
        saveToken: async (token) => {
            storedToken = token;
        },
        deleteToken: async () => {
            storedToken = null;
        },
    };
}
