import { createStore, del, get, keys, set } from "idb-keyval";

import { type CoverStore, createStoredCover } from "./cover-store";
import { computeSha256 } from "./sha256";

/** Returns the store for covers in IndexedDB. */
export function createDeviceCoverStore(): CoverStore {
    const store = createStore("deckle-covers", "covers");

    async function readCover(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
        return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
    }

    return {
        saveCover: async (jpegBytes) => {
            const cover = createStoredCover(await computeSha256(jpegBytes));
            // The copy keeps IndexedDB from storing the whole buffer behind a view.
            await set(cover.coverLocalPath, new Uint8Array(jpegBytes), store);
            return cover;
        },
        readCover,
        getCoverUri: async (path) => {
            const bytes = await readCover(path);
            return bytes && URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
        },
        deleteCover: (path) => del(path, store),
        listCoverPaths: () => keys<string>(store),
    };
}
