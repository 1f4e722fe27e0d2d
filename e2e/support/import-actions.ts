import type { FileChooser, Page } from "@playwright/test";

import { clickButton } from "./app-actions";

/** Opens the file chooser from Import's list of sources. */
export async function openImportChooser(page: Page): Promise<FileChooser> {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, "Choose a file")]);
    return chooser;
}

/** Chooses `file`, a path or a named buffer, from Import's list of sources. */
export async function chooseImportFile(page: Page, file: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
    await (await openImportChooser(page)).setFiles(file);
}
