import path from "node:path";

import { clickButton, loadDevLibrary, openTab } from "../support/app-actions";
import { downloadBackup, openBackupChooser, openBackupScreen } from "../support/backup-actions";
import { REPOSITORY_ROOT } from "../support/base-config";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

const FIXTURE_DIRECTORY = path.join(REPOSITORY_ROOT, "src/storage/backup/fixtures");

async function chooseFixture(page, fileName, expectedTitle) {
    await (await openBackupChooser(page)).setFiles(path.join(FIXTURE_DIRECTORY, fileName));
    await page.getByText(expectedTitle).waitFor();
}

test("restore on a fresh install", async ({ page }) => {
    await page.goto("/backup");
    await page.getByText("Your library, in one file").waitFor();
    await captureScreen(page, "backup-empty");
    await clickButton(page, "Restore from a backup");
    await captureScreen(page, "restore");
    await chooseFixture(page, "cover.jpg", "This file can’t be restored");
    await captureScreen(page, "restore-refused");
    await chooseFixture(page, "version-1-backup.zip", "Ready to restore");
    await captureScreen(page, "restore-preview");
    await clickButton(page, "Restore backup");
    await page.getByText("Backup restored").waitFor();
    await captureScreen(page, "restore-done");
});

test("reminder, export, merge and replace", async ({ page }) => {
    await loadDevLibrary(page);
    await openBackupScreen(page);
    await page.getByRole("switch", { name: "Remind me to back up" }).click();
    await captureScreen(page, "backup");
    await clickButton(page, "Back");
    await openTab(page, "Home");
    await page.getByText("Back up your library").waitFor();
    await captureScreen(page, "backup-reminder");
    await clickButton(page, /^Back up your library/);
    await downloadBackup(page);
    await captureScreen(page, "backup-exported");
    await clickButton(page, "Restore from a backup");
    await chooseFixture(page, "version-1-backup.zip", "Ready to restore");
    await page.getByText("Backup exported").waitFor({ state: "hidden" });
    await captureScreen(page, "restore-merge");
    await page.getByRole("radio", { name: /^Replace/ }).click();
    await clickButton(page, "Replace my library");
    await captureScreen(page, "restore-replace");
});
