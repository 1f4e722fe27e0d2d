import { BACKUP_FORMAT_NAME } from "@/storage/backup/backup-format";
import {
    limitUnpackedSize,
    openZipArchive,
    selectParentDirectory,
    type ZipArchive,
} from "@/storage/backup/zip-archive";

import { type BookmoryBackup, parseBookmory } from "../bookmory/bookmory-parser";
import { type OpenSqliteFile, readJsonLineRecords, readSqliteRecords } from "../bookmory/sembast-records";
import { ImportRefusedError, type RefusalReason } from "../import-errors";
import type { ImportFile } from "../import-file";
import type { ImportTask } from "../import-task";
import { decodeText } from "./text-file";

export interface ArchiveOptions {
    openSqliteFile: OpenSqliteFile;
    /** The device's free space. */
    freeByteCount: number;
}

/** Returns the first entry whose base name matches `pattern`, ignoring the metadata files that macOS adds. */
function findEntry(archive: ZipArchive, pattern: RegExp): string | undefined {
    return archive.entryNames.find(
        (name) => !name.startsWith("__MACOSX/") && pattern.test(name.slice(name.lastIndexOf("/") + 1)),
    );
}

async function hasEntryText(archive: ZipArchive, namePattern: RegExp, textPattern: RegExp): Promise<boolean> {
    const name = findEntry(archive, namePattern);
    return name !== undefined && textPattern.test(new TextDecoder().decode(await archive.readEntry(name)));
}

async function getRefusalReason(archive: ZipArchive): Promise<RefusalReason> {
    if (await hasEntryText(archive, /^manifest\.json$/, new RegExp(BACKUP_FORMAT_NAME))) {
        return "deckle_backup";
    }
    if (await hasEntryText(archive, /^sharedStrings\.xml$|\.(txt|md)$/, /Reading log 1|Book information/)) {
        return "bookmory_table";
    }
    return findEntry(archive, /^(workbook\.xml|content\.xml|Document\.iwa)$/) ? "spreadsheet" : "other_archive";
}

async function readBookmoryBackup(
    archive: ZipArchive,
    openSqliteFile: OpenSqliteFile,
    task: ImportTask,
): Promise<BookmoryBackup | null> {
    const sqliteName = findEntry(archive, /^new_bookmory\.db$/);
    const databaseName = sqliteName ?? findEntry(archive, /^bookmory\.db$/);
    if (databaseName === undefined) {
        return null;
    }

    const bytes = await archive.readEntry(databaseName);
    const directory = selectParentDirectory(archive, databaseName);
    const entryNames = new Set(directory.entryNames);
    return {
        records: sqliteName
            ? await readSqliteRecords(bytes, openSqliteFile, task)
            : await readJsonLineRecords(decodeText(bytes), task),
        findCover: (imagePath) => {
            const entryName = imagePath.replace(/^.*bookmory_data\//, "");
            return entryNames.has(entryName) ? () => directory.readEntry(entryName) : null;
        },
    };
}

/** Opens the Bookmory backup that is, or is zipped inside, the zip file in `bytes`. Refuses any other archive. */
export async function openArchiveFile(
    bytes: Uint8Array,
    { openSqliteFile, freeByteCount }: ArchiveOptions,
    task: ImportTask,
): Promise<ImportFile> {
    const archive = limitUnpackedSize(await openZipArchive(bytes), freeByteCount);

    async function readNestedBackup(): Promise<BookmoryBackup | null> {
        const name = findEntry(archive, /\.(bookmory|zip)$/i);
        if (name === undefined) {
            return null;
        }
        const nestedArchive = await openZipArchive(await archive.readEntry(name));
        return readBookmoryBackup(limitUnpackedSize(nestedArchive, freeByteCount), openSqliteFile, task);
    }

    const backup = (await readBookmoryBackup(archive, openSqliteFile, task)) ?? (await readNestedBackup());
    if (!backup) {
        throw new ImportRefusedError(await getRefusalReason(archive));
    }
    return { source: "bookmory", parseCandidates: (context) => parseBookmory(backup, context.task) };
}
