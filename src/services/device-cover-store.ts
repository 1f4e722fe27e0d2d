import { Directory, File, Paths } from "expo-file-system";

import { type CoverStore, createStoredCover } from "./cover-store";
import { computeSha256 } from "./sha256";

/** Returns the store for the `covers` directory inside the app's document directory. */
export function createDeviceCoverStore(): CoverStore {
    const directory = new Directory(Paths.document, "covers");

    function findFile(path: string): File | null {
        const file = new File(directory, path);
        return file.exists ? file : null;
    }

    return {
        saveCover: async (jpegBytes) => {
            const cover = createStoredCover(await computeSha256(jpegBytes));
            if (!findFile(cover.coverLocalPath)) {
                directory.create({ idempotent: true });
                // The rename keeps an interrupted write from leaving a partial file under a valid hash.
                const temporaryFile = new File(directory, `${cover.coverHash}.tmp`);
                temporaryFile.write(jpegBytes);
                temporaryFile.rename(cover.coverLocalPath);
            }
            return cover;
        },
        readCover: async (path) => (await findFile(path)?.bytes()) ?? null,
        getCoverUri: async (path) => findFile(path)?.uri ?? null,
        deleteCover: async (path) => findFile(path)?.delete(),
        listCoverPaths: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    };
}
