import { z } from "zod";

import { createRecordLists, type RecordLists } from "@/models/record-lists";
import { parseRecords, type RecordByType, type RecordType } from "@/models/records";
import { UserFacingError } from "@/models/user-facing-error";
import { createStoredCover } from "@/services/cover-store";
import { decodeUtf8 } from "@/utils/utf8";

import {
    type Appearance,
    appearanceSchema,
    BACKUP_SCHEMA_VERSION,
    type ComputeSha256,
    getCoverEntryName,
    type Manifest,
    MANIFEST_ENTRY_NAME,
    manifestHeaderSchema,
    manifestSchema,
    SETTINGS_ENTRY_NAME,
} from "./backup-format";
import { limitUnpackedSize, openZipArchive, selectParentDirectory, type ZipArchive } from "./zip-archive";

/** A validated backup. Covers stay in `archive` until they are restored. */
export interface Backup {
    /** Epoch milliseconds. */
    exportedAt: number;
    appearance: Appearance;
    records: RecordLists;
    archive: ZipArchive;
    /** The `coverLocalPath` values whose entries match their hash. */
    coverPaths: string[];
    /** The number of covers that a book refers to, and whose entries are missing or do not match their hash. */
    damagedCoverCount: number;
}

interface ReadBackupOptions {
    computeSha256: ComputeSha256;
    /** The device's free space. */
    freeByteCount: number;
}

function createDamageError(detail: string): UserFacingError {
    return new UserFacingError(`This backup is damaged: ${detail}. Try another copy of it, or an earlier backup.`);
}

function parseJson(name: string, bytes: Uint8Array): unknown {
    try {
        return JSON.parse(decodeUtf8(bytes));
    } catch {
        throw createDamageError(`“${name}” can’t be read`);
    }
}

/** Returns the result of `parseContent`, and reports a ZodError from it as damage to the entry `name`. */
function validateContent<Value>(name: string, parseContent: () => Value): Value {
    try {
        return parseContent();
    } catch (error) {
        const isInvalid = error instanceof z.ZodError;
        throw isInvalid ? createDamageError(`“${name}” holds something Deckle doesn’t recognize`) : error;
    }
}

// Safari and the Files app unpack a zip file into a directory. Compressing it again puts every entry in there.
async function openBackupArchive(bytes: Uint8Array): Promise<ZipArchive> {
    const archive = await openZipArchive(bytes);
    const manifestName = archive.entryNames.find((name) => name.split("/").at(-1) === MANIFEST_ENTRY_NAME);
    return selectParentDirectory(archive, manifestName ?? MANIFEST_ENTRY_NAME);
}

async function readManifest(archive: ZipArchive): Promise<Manifest> {
    const content = archive.entryNames.includes(MANIFEST_ENTRY_NAME)
        ? parseJson(MANIFEST_ENTRY_NAME, await archive.readEntry(MANIFEST_ENTRY_NAME))
        : null;
    const header = manifestHeaderSchema.safeParse(content);
    if (!header.success) {
        throw new UserFacingError("This isn’t a Deckle backup. Look for a file whose name starts with deckle-backup.");
    }
    if (header.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
        throw new UserFacingError("This backup was made by a newer version of Deckle. Update the app, then try again.");
    }
    return validateContent(MANIFEST_ENTRY_NAME, () => manifestSchema.parse(content));
}

async function readRecords(
    archive: ZipArchive,
    manifest: Manifest,
    computeSha256: ComputeSha256,
): Promise<RecordLists> {
    const records = createRecordLists();
    const idsByType: Partial<Record<RecordType, Set<string>>> = {};
    for (const { name, type, sha256 } of manifest.recordFiles) {
        const bytes = await archive.readEntry(name);
        if ((await computeSha256(bytes)) !== sha256) {
            throw createDamageError(`“${name}” has changed since it was exported`);
        }
        const content = parseJson(name, bytes);
        const recordsOfType: RecordByType[RecordType][] = records[type];
        const ids = (idsByType[type] ??= new Set());
        for (const record of validateContent(name, () => parseRecords(type, z.array(z.unknown()).parse(content)))) {
            if (ids.has(record.id)) {
                throw createDamageError(`“${name}” repeats an entry`);
            }
            ids.add(record.id);
            recordsOfType.push(record);
        }
    }
    return records;
}

async function listIntactCovers(
    archive: ZipArchive,
    paths: Set<string>,
    computeSha256: ComputeSha256,
): Promise<string[]> {
    const entryNames = new Set(archive.entryNames);
    const intactPaths: string[] = [];
    for (const path of paths) {
        const entryName = getCoverEntryName(path);
        const hash = entryNames.has(entryName) ? await computeSha256(await archive.readEntry(entryName)) : null;
        if (hash && createStoredCover(hash).coverLocalPath === path) {
            intactPaths.push(path);
        }
    }
    return intactPaths;
}

/** Validates all of the backup file in `bytes`, and writes nothing. Throws a UserFacingError that names the fault. */
export async function readBackup(
    bytes: Uint8Array,
    { computeSha256, freeByteCount }: ReadBackupOptions,
): Promise<Backup> {
    const archive = await openBackupArchive(bytes);
    const limitedArchive = limitUnpackedSize(archive, freeByteCount);
    const manifest = await readManifest(archive);
    const settings = parseJson(SETTINGS_ENTRY_NAME, await archive.readEntry(SETTINGS_ENTRY_NAME));
    const records = await readRecords(limitedArchive, manifest, computeSha256);
    const referencedPaths = new Set(records.book.flatMap((book) => book.coverLocalPath ?? []));
    const coverPaths = await listIntactCovers(limitedArchive, referencedPaths, computeSha256);

    return {
        exportedAt: Date.parse(manifest.exportedAt),
        appearance: validateContent(SETTINGS_ENTRY_NAME, () => appearanceSchema.parse(settings)),
        records,
        archive,
        coverPaths,
        damagedCoverCount: referencedPaths.size - coverPaths.length,
    };
}
