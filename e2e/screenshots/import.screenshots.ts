import JSZip from "jszip";

import { generateExportText } from "../../bench/import/generated-exports";
import { getFixturePath } from "../../tests/support/import-files";
import { clickButton, completeOnboarding, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-actions";

const createUpload = (name, content) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });

async function captureFile(page, file, heading, screenshotName) {
    await chooseImportFile(page, file);
    await page.getByRole("heading", { name: heading }).waitFor();
    await captureScreen(page, screenshotName);
}

test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Import from another app");
});

test("import preview and result", async ({ page }) => {
    const duplicatesPath = getFixturePath("goodreads-2024-duplicates.csv");
    await captureScreen(page, "import-sources");
    await captureFile(page, duplicatesPath, "20 books found", "import-preview");
    await clickButton(page, /^abandoned/);
    await captureScreen(page, "import-shelf-status");
    await clickButton(page, "Paused");
    await clickButton(page, "Import 20 books");
    await page.getByText("Import complete").waitFor();
    await captureScreen(page, "import-result");
    await clickButton(page, "Import another file");
    await captureFile(page, duplicatesPath, "Nothing new to import", "import-repeated");
    await clickButton(page, "See all 20");
    await captureScreen(page, "import-merged-books");
});

test("import questions and skipped rows", async ({ page }) => {
    const csv =
        "Title,Author,Exclusive Shelf,Date Read\nCane,Jean Toomer,read,3/2/23\nEmma,Jane Austen,read,####\n,,read,";
    await captureFile(page, createUpload("export.csv", csv), "2 books found", "import-date-order");
    await clickButton(page, "Choose another file");
    await captureFile(page, getFixturePath("kindle_en_us.txt"), "25 highlights found", "import-kindle");
    await clickButton(page, /^Bookmarks/);
    await captureScreen(page, "import-skipped-entries");
});

test("a freshly imported library", async ({ page }) => {
    await chooseImportFile(page, getFixturePath("goodreads-2026.csv"));
    await clickButton(page, /^Import \d+ books$/);
    await clickButton(page, "Import another file");
    await chooseImportFile(page, getFixturePath("kindle_en_us.txt"));
    await clickButton(page, /^Import \d+ /);
    await page.getByText("Import complete").waitFor();
    await page.goto("/");
    for (const tabName of ["Home", "Journal", "Shelves"]) {
        await openTab(page, tabName);
        await captureScreen(page, `${tabName.toLowerCase()}-imported`);
    }
    await clickButton(page, /^Finished, /);
    await captureScreen(page, "shelf-spines-imported");
    await page.getByRole("radio", { name: "List" }).click();
    await captureScreen(page, "shelf-list-imported");
    await clickButton(page, /^Broken Country, /);
    await captureScreen(page, "book-detail-imported");
});

test("import refusals", async ({ page }) => {
    const manifest = JSON.stringify({ format: "deckle-backup" });
    const backup = await new JSZip().file("manifest.json", manifest).generateAsync({ type: "nodebuffer" });
    await captureFile(page, getFixturePath("bookmory_workbook.xlsx"), "Can’t import this file", "import-refused");
    await clickButton(page, "How to get the file");
    await captureFile(page, createUpload("deckle-backup.zip", backup), "That’s a backup", "import-deckle-backup");
});

test("import progress", async ({ page }) => {
    await chooseImportFile(page, createUpload("export.csv", generateExportText("goodreads", 30_000)));
    await clickButton(page, "Import 30,000 books");
    await captureScreen(page, "import-progress");
    await clickButton(page, "Cancel");
    await page.getByText("Import cancelled. Nothing was changed.").waitFor();
    await captureScreen(page, "import-cancelled");
});
