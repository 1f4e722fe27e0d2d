/** The Book fields that refer to a stored cover. */
export interface StoredCover {
    coverHash: string;
    coverLocalPath: string;
}

/** Stores cover JPEGs under their SHA-256, so saving a cover never overwrites one that a record refers to. */
export interface CoverStore {
    saveCover: (jpegBytes: Uint8Array) => Promise<StoredCover>;
    /** Returns null when there is no file at `path`. */
    readCover: (path: string) => Promise<Uint8Array | null>;
    /** Returns a URI that an Image can load, or null when there is no file at `path`. */
    getCoverUri: (path: string) => Promise<string | null>;
    deleteCover: (path: string) => Promise<void>;
    listCoverPaths: () => Promise<string[]>;
}

/** Returns the reference to the cover whose hexadecimal SHA-256 is `coverHash`. */
export function createStoredCover(coverHash: string): StoredCover {
    return { coverHash, coverLocalPath: `${coverHash}.jpg` };
}
