import path from "node:path";

import { clickButton, openTab } from "./app-actions";
import { REPOSITORY_ROOT } from "./base-config";

/** Goes from any tab to sign-in, or to the account when signed in. */
export async function openSyncScreen(page) {
    await openTab(page, "More");
    await clickButton(page, /^Sync, /);
}

/** Submits `email` on the sign-in screen, and waits for the code field. */
export async function submitEmail(page, email) {
    await page.getByLabel("Email", { exact: true }).fill(email);
    await clickButton(page, "Email me a code");
    await page.getByLabel("Code", { exact: true }).waitFor();
}

export async function enterCode(page, code) {
    await page.getByLabel("Code", { exact: true }).fill(code);
}

/** Adds a book with a cover image from Home, and ends on its Book Detail. */
export async function addBookWithCover(page, title) {
    await clickButton(page, "Add a book");
    await clickButton(page, /^Add manually/);
    await page.getByLabel("Title", { exact: true }).fill(title);
    const fileChooser = page.waitForEvent("filechooser");
    await clickButton(page, "Choose a cover image");
    await (await fileChooser).setFiles(path.join(REPOSITORY_ROOT, "assets/icon.png"));
    await page.getByRole("button", { name: "Remove cover" }).waitFor();
    await clickButton(page, "Save");
    await page.waitForURL(/\/book\//);
}

/** Returns the number of cover files in the page's IndexedDB. */
export function countStoredCovers(page) {
    return page.evaluate(async () => {
        const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await getResult(indexedDB.open("deckle-covers"));
        return getResult(database.transaction("covers").objectStore("covers").count());
    });
}
