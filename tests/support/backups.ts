import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import JSZip from "jszip";

import { RECORD_TYPES } from "@/models/records";
import { exportBackup } from "@/storage/backup/export-backup";
import { readBackup } from "@/storage/backup/read-backup";
import { restoreBackup } from "@/storage/backup/restore-backup";
import { listRecords } from "@/storage/record-queries";
import { compareStrings } from "@/utils/collections";

export function readBackupFixture(fileName) {
    return readFileSync(path.join(__dirname, "../../src/storage/backup/fixtures", fileName));
}

export async function computeSha256(bytes) {
    return createHash("sha256").update(bytes).digest("hex");
}

function getStores({ database, settingsStore, services }) {
    return { database, settingsStore, coverStore: services.coverStore };
}

/** Returns the bytes of a backup of `device`. */
export async function exportDevice(device) {
    return (await exportBackup(getStores(device), computeSha256)).content;
}

export function openBackup(bytes, freeByteCount = Infinity) {
    return readBackup(bytes, { computeSha256, freeByteCount });
}

/** Restores the backup in `bytes` to `device`. The default is a plain merge. */
export async function restoreDevice(device, bytes, options = {}) {
    const defaultOptions = { mode: "merge", shouldUndelete: false, shouldApplyAppearance: false };
    await restoreBackup(getStores(device), await openBackup(bytes), { ...defaultOptions, ...options });
}

/** Returns every record of `device` in id order, tombstones included, and the bytes of each cover file. */
export async function dumpLibrary({ database, services: { coverStore } }) {
    const records = {};
    for (const type of RECORD_TYPES) {
        records[type] = await listRecords(database.connection, type);
        records[type].sort((first, second) => compareStrings(first.id, second.id));
    }
    const covers = {};
    for (const coverPath of await coverStore.listCoverPaths()) {
        covers[coverPath] = [...(await coverStore.readCover(coverPath))];
    }
    return { records, covers };
}

/** Returns the version 1 backup after `edit(zip, manifest)` has changed either argument. */
export async function editBackupFixture(edit) {
    const zip = await JSZip.loadAsync(readBackupFixture("version-1-backup.zip"));
    const manifest = JSON.parse(await zip.file("manifest.json").async("string"));
    await edit(zip, manifest);
    return zip.file("manifest.json", JSON.stringify(manifest)).generateAsync({ type: "nodebuffer" });
}
