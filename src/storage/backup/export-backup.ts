import JSZip from "jszip";

import { RECORD_TYPES } from "@/models/records";
import { UserFacingError } from "@/models/user-facing-error";
import type { CoverStore } from "@/services/cover-store";
import type { OutgoingFile } from "@/services/outgoing-file";
import { listUsedCoverPaths } from "@/storage/cover-storage";
import type { Database } from "@/storage/database";
import type { SettingsStore } from "@/storage/settings/settings-storage";
import type { Transaction } from "@/storage/transaction";
import { toCalendarDate } from "@/utils/dates";
import { formatNumber } from "@/utils/number-format";

import {
    appearanceSchema,
    BACKUP_FORMAT_NAME,
    BACKUP_SCHEMA_VERSION,
    type ComputeSha256,
    CSV_ENTRY_NAME,
    getCoverEntryName,
    type Manifest,
    MANIFEST_ENTRY_NAME,
    SETTINGS_ENTRY_NAME,
} from "./backup-format";
import { serializeLibraryCsv } from "./library-csv";
import { type RecordFile, serializeRecordFiles } from "./record-files";
import { ARCHIVE_LIMITS } from "./zip-archive";

/** The stores that a backup is exported from or restored into. */
export interface LibraryStores {
    database: Database;
    settingsStore: SettingsStore;
    coverStore: CoverStore;
}

export interface BackupFile extends OutgoingFile {
    content: Uint8Array;
    /** When the records were read, in epoch milliseconds. */
    exportedAt: number;
}

interface LibrarySnapshot {
    exportedAt: number;
    recordFiles: RecordFile[];
    coverPaths: string[];
}

async function readSnapshot({ connection, now }: Transaction): Promise<LibrarySnapshot> {
    const [filesByType, coverPaths] = await Promise.all([
        Promise.all(RECORD_TYPES.map((type) => serializeRecordFiles(connection, type))),
        listUsedCoverPaths(connection),
    ]);
    return { exportedAt: now, recordFiles: filesByType.flat(), coverPaths };
}

async function createManifest(snapshot: LibrarySnapshot, computeSha256: ComputeSha256): Promise<Manifest> {
    return {
        format: BACKUP_FORMAT_NAME,
        schemaVersion: BACKUP_SCHEMA_VERSION,
        exportedAt: new Date(snapshot.exportedAt).toISOString(),
        recordFiles: await Promise.all(
            snapshot.recordFiles.map(async ({ bytes, ...file }) => ({ ...file, sha256: await computeSha256(bytes) })),
        ),
    };
}

/** Returns the whole library as a zip file. The records are read in one transaction, so they are consistent. */
export async function exportBackup(stores: LibraryStores, computeSha256: ComputeSha256): Promise<BackupFile> {
    const snapshot = await stores.database.write(readSnapshot);
    const zip = new JSZip();
    zip.file(MANIFEST_ENTRY_NAME, JSON.stringify(await createManifest(snapshot, computeSha256), null, 2));
    zip.file(SETTINGS_ENTRY_NAME, JSON.stringify(appearanceSchema.parse(stores.settingsStore.getSettings())));
    snapshot.recordFiles.forEach(({ name, bytes }) => zip.file(name, bytes));
    for (const path of snapshot.coverPaths) {
        const jpegBytes = await stores.coverStore.readCover(path);
        if (jpegBytes) {
            zip.file(getCoverEntryName(path), jpegBytes);
        }
    }
    if (Object.keys(zip.files).length >= ARCHIVE_LIMITS.maxEntryCount) {
        throw new UserFacingError(`A backup can hold ${formatNumber(ARCHIVE_LIMITS.maxEntryCount)} covers and files.`);
    }
    // JSZip awaits this last entry itself, so SQLite builds it while the others are being written.
    zip.file(CSV_ENTRY_NAME, serializeLibraryCsv(stores.database.connection));

    return {
        fileName: `deckle-backup-${toCalendarDate(snapshot.exportedAt)}.zip`,
        mimeType: "application/zip",
        // Deflate would run on the JavaScript thread and take several times as long, and JPEG covers do not shrink.
        content: await zip.generateAsync({ type: "uint8array", compression: "STORE" }),
        exportedAt: snapshot.exportedAt,
    };
}
