import type { FileChooser, Page } from "@playwright/test";

import { clickButton, openTab } from "./app-actions";

/** Goes from any tab to Export and restore. */
export async function openBackupScreen(page: Page): Promise<void> {
    await openTab(page, "More");
    await clickButton(page, /^Export and restore/);
    await page.getByText("Your library, in one file").waitFor();
}

/** Exports from Export and restore, and returns the path of the download. */
export async function downloadBackup(page: Page): Promise<string> {
    const download = page.waitForEvent("download", { timeout: 120_000 });
    await clickButton(page, "Export everything");
    return (await download).path();
}

/** Opens the file chooser on Restore. */
export async function openBackupChooser(page: Page): Promise<FileChooser> {
    const chooser = page.waitForEvent("filechooser");
    await clickButton(page, /^Choose (a backup|another) file$/);
    return chooser;
}
