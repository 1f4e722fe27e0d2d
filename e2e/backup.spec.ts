import { readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";
import JSZip from "jszip";

import { clickButton } from "./support/app-actions";
import { downloadBackup, openBackupChooser, openBackupScreen } from "./support/backup-actions";
import { REPOSITORY_ROOT } from "./support/base-config";
import { test, watchForProblems } from "./support/fixtures";

const FIXTURE_PATH = path.join(REPOSITORY_ROOT, "src/storage/backup/fixtures/version-1-backup.zip");

async function restoreOnFreshInstall(page, backupPath) {
    await page.goto("/");
    await clickButton(page, "Restore from a backup");
    await (await openBackupChooser(page)).setFiles(backupPath);
    await clickButton(page, "Restore backup");
    await clickButton(page, "Go to my library");
    // A restart proves that the data is stored. It also erases the fixture's expired book in Recently deleted.
    await page.reload();
}

/** Returns the content of each entry but the manifest, which holds the time of the export. */
async function readEntries(backupPath) {
    const zip = await JSZip.loadAsync(readFileSync(backupPath), { checkCRC32: true });
    const entries = zip.remove("manifest.json").file(/./);
    return Object.fromEntries(
        await Promise.all(entries.map(async (entry) => [entry.name, await entry.async("binarystring")])),
    );
}

test("acceptance 8: a backup restored after a reinstall returns all records and covers", async ({
    page,
    browser,
    baseURL,
}) => {
    await restoreOnFreshInstall(page, FIXTURE_PATH);
    await clickButton(page, "Log progress in The Warden");
    await page.getByLabel("Page number").fill("180");
    await clickButton(page, "Save");
    await openBackupScreen(page);
    const backupPath = await downloadBackup(page);

    const reinstalledPage = await browser.newPage();
    const problems = watchForProblems(reinstalledPage.context(), [new URL(baseURL).origin]);
    await restoreOnFreshInstall(reinstalledPage, backupPath);

    await expect(reinstalledPage.getByText("Page 180 of 240")).toBeVisible();
    await expect(reinstalledPage.locator('img[src^="blob:"]:visible')).toHaveJSProperty("naturalWidth", 120);
    await openBackupScreen(reinstalledPage);
    expect(await readEntries(await downloadBackup(reinstalledPage))).toEqual(await readEntries(backupPath));
    expect(problems).toEqual([]);
    await reinstalledPage.close();
});
