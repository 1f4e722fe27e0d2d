import { computeSha256, editBackupFixture, readBackupFixture } from "../../tests/support/backups";
import { clickButton } from "./app-actions";
import { openBackupChooser } from "./backup-actions";

const RECORD_METADATA = { createdAt: 1, updatedAt: 1, changeId: "a" };

/** Returns the book fields that select the cover image which `restoreRecords` also restores. */
export async function getStoredCoverFields() {
    const coverHash = await computeSha256(readBackupFixture("cover.jpg"));
    return { coverHash, coverLocalPath: `${coverHash}.jpg` };
}

/** Opens a fresh install and restores a backup that holds exactly `recordsByType`. */
export async function restoreRecords(page, recordsByType) {
    const buffer = await editBackupFixture(async (zip, manifest) => {
        for (const recordFile of manifest.recordFiles) {
            const records = (recordsByType[recordFile.type] ?? []).map((fields) => ({ ...RECORD_METADATA, ...fields }));
            zip.file(recordFile.name, JSON.stringify(records));
            recordFile.sha256 = await computeSha256(JSON.stringify(records));
        }
    });
    await page.goto("/");
    await clickButton(page, "Restore from a backup");
    await (await openBackupChooser(page)).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
    await clickButton(page, "Restore backup");
    await clickButton(page, "Go to my library");
}

/** Chooses `format` on the Share screen, saves the card, and returns the download. */
export async function downloadCard(page, format) {
    await page.getByRole("radio", { name: format }).click();
    const download = page.waitForEvent("download", { timeout: 120_000 });
    await clickButton(page, "Save and copy caption");
    return download;
}
