import type { PickedFile } from "@/services/file-picker";

import { type ArchiveOptions, openArchiveFile } from "./detection/archive-file";
import { decodeText, openTextFile } from "./detection/text-file";
import { assertFileSize, ImportRefusedError } from "./import-errors";
import type { ImportFile } from "./import-file";
import type { ImportTask } from "./import-task";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const LEGACY_EXCEL_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const TEXT_EXTENSION_PATTERN = /\.(csv|tsv|txt|json|html?)$/i;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
    return signature.every((byte, index) => bytes[index] === byte);
}

/** Reads `file` and recognizes its source by content. Throws a UserFacingError when it cannot be imported. */
export async function openImportFile(
    file: PickedFile,
    archiveOptions: ArchiveOptions,
    task: ImportTask,
): Promise<ImportFile> {
    // The name is used only to refuse an oversized file without loading it.
    assertFileSize(TEXT_EXTENSION_PATTERN.test(file.name) ? "text" : "archive", file.size);
    const bytes = await file.readBytes();
    await task.reportProgress("reading", 0);

    if (hasSignature(bytes, ZIP_SIGNATURE)) {
        return openArchiveFile(bytes, archiveOptions, task);
    }
    if (hasSignature(bytes, LEGACY_EXCEL_SIGNATURE)) {
        throw new ImportRefusedError("spreadsheet");
    }
    assertFileSize("text", bytes.length);
    return openTextFile(decodeText(bytes), task);
}
