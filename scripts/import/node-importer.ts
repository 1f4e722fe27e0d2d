import { randomUUID } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { getDefaultOptions, type ImportOptions } from "@/importers/import-file";
import { createImportTask } from "@/importers/import-task";
import { commitImport, type ImportDependencies, type ImportResult, previewImport } from "@/importers/importer";
import { openImportFile } from "@/importers/open-import-file";
import { type Clock, systemClock } from "@/services/clock";
import type { PickedFile } from "@/services/file-picker";
import { createMemoryDatabase } from "@dev/stand-ins/memory-database";
import { createMemoryCoverStore } from "@dev/stand-ins/memory-stores";
import { createSqlJsDriver } from "@dev/stand-ins/sqljs-driver";

/** Returns the dependencies for an empty in-memory library. Node has no image decoder, so covers are kept as is. */
export async function createMemoryLibrary(clock: Clock = systemClock): Promise<ImportDependencies> {
    return {
        database: await createMemoryDatabase(clock),
        coverStore: createMemoryCoverStore(),
        clock,
        createId: randomUUID,
        createCoverJpeg: async (imageBytes) => imageBytes,
    };
}

/** Returns the file at `filePath` as the system picker would. */
export async function openLocalFile(filePath: string): Promise<PickedFile> {
    return { name: path.basename(filePath), size: (await stat(filePath)).size, readBytes: () => readFile(filePath) };
}

/** Runs the app's whole import of `pickedFile`, with the default options and `optionOverrides`. */
export async function runImport(
    library: ImportDependencies,
    pickedFile: PickedFile,
    optionOverrides: Partial<ImportOptions> = {},
    task = createImportTask(),
): Promise<ImportResult> {
    const file = await openImportFile(pickedFile, { openSqliteFile: createSqlJsDriver, freeByteCount: Infinity }, task);
    const options = { ...getDefaultOptions(file.source), ...optionOverrides };
    const preview = await previewImport(library, file, options, task);
    return commitImport(library, preview, task);
}
