import type { FileChooser, Page } from "@playwright/test";

import { clickButton } from "./app-actions";

/** Presses `buttonName` on the Import screen, and answers the file chooser with `file`, a path or a buffer. */
export async function chooseImportFile(
    page: Page,
    file: Parameters<FileChooser["setFiles"]>[0],
    buttonName = "Choose a file",
): Promise<void> {
    const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), clickButton(page, buttonName)]);
    await fileChooser.setFiles(file);
}
