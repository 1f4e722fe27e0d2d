import JSZip from "jszip";

import { UserFacingError } from "@/models/user-facing-error";
import { concatenateBytes } from "@/utils/collections";
import { formatNumber } from "@/utils/number-format";

declare module "jszip" {
    interface JSZipObject {
        /** Documented in JSZip's API reference, but missing from its type declarations. */
        internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
    }
}

/** The largest archive that is opened. */
export interface ArchiveLimits {
    maxEntryCount: number;
    maxEntryMegabytes: number;
}

export const ARCHIVE_LIMITS: ArchiveLimits = { maxEntryCount: 100_000, maxEntryMegabytes: 200 };

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const DAMAGED_ARCHIVE_MESSAGE = "This file isn’t a zip file, or it’s damaged. Copy or export it again, then retry.";

/** A zip file whose entries are unpacked on demand. */
export interface ZipArchive {
    /** The names of the file entries. They are untrusted, and must never be used as file paths. */
    entryNames: string[];
    /** Unpacks one entry. Throws a UserFacingError when it is missing, damaged or past the size limit. */
    readEntry: (name: string) => Promise<Uint8Array>;
}

// The size in an entry's header can be false, so the bytes are counted while they are unpacked.
function unpackEntry(entry: JSZip.JSZipObject, maxMegabytes: number): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
        const chunks: Uint8Array[] = [];
        let byteCount = 0;
        const stream = entry.internalStream("uint8array");
        stream.on("data", (chunk) => {
            byteCount += chunk.length;
            if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
                stream.pause();
                reject(new UserFacingError(`Part of this file unpacks to more than ${maxMegabytes} MB, the limit.`));
                return;
            }
            chunks.push(chunk);
        });
        stream.on("error", () => reject(new UserFacingError(DAMAGED_ARCHIVE_MESSAGE)));
        stream.on("end", () => resolve(concatenateBytes(chunks)));
        stream.resume();
    });
}

/** Reads the directory of the zip file in `bytes`. Throws a UserFacingError when it is damaged or past `limits`. */
export async function openZipArchive(bytes: Uint8Array, limits: ArchiveLimits = ARCHIVE_LIMITS): Promise<ZipArchive> {
    const zip = await JSZip.loadAsync(bytes).catch(() => {
        throw new UserFacingError(DAMAGED_ARCHIVE_MESSAGE);
    });
    const entries = Object.values(zip.files);
    if (entries.length > limits.maxEntryCount) {
        const maxCount = formatNumber(limits.maxEntryCount);
        throw new UserFacingError(`This zip file holds more than ${maxCount} files, the limit.`);
    }
    const entriesByName = new Map(entries.filter((entry) => !entry.dir).map((entry) => [entry.name, entry]));

    return {
        entryNames: [...entriesByName.keys()],
        readEntry: async (name) => {
            const entry = entriesByName.get(name);
            if (!entry) {
                throw new UserFacingError(`This file is incomplete: “${name}” is missing. Export it again.`);
            }
            return unpackEntry(entry, limits.maxEntryMegabytes);
        },
    };
}

/** Returns a view of the directory in `archive` that holds `entryName`, with names relative to that directory. */
export function selectParentDirectory(archive: ZipArchive, entryName: string): ZipArchive {
    const prefix = entryName.slice(0, entryName.lastIndexOf("/") + 1);
    return {
        entryNames: archive.entryNames.flatMap((name) => (name.startsWith(prefix) ? name.slice(prefix.length) : [])),
        readEntry: (name) => archive.readEntry(prefix + name),
    };
}

/** Throws a UserFacingError when `byteCount` is more than `freeByteCount`. */
export function assertFreeSpace(byteCount: number, freeByteCount: number): void {
    if (byteCount > freeByteCount) {
        const freeMegabytes = formatNumber(Math.floor(freeByteCount / BYTES_PER_MEGABYTE));
        throw new UserFacingError(
            `This file needs more than the ${freeMegabytes} MB free on this device. Make some room, then try again.`,
        );
    }
}

/** Returns a view of `archive` whose `readEntry` throws once the entries read total more than `freeByteCount`. */
export function limitUnpackedSize(archive: ZipArchive, freeByteCount: number): ZipArchive {
    let unpackedByteCount = 0;
    return {
        entryNames: archive.entryNames,
        readEntry: async (name) => {
            const bytes = await archive.readEntry(name);
            unpackedByteCount += bytes.length;
            assertFreeSpace(unpackedByteCount, freeByteCount);
            return bytes;
        },
    };
}
