import { clickButton, completeOnboarding, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

const LONG_PRESS_DELAY_MS = 900;

async function openSampleShelves(page) {
    await loadDevLibrary(page);
    await openTab(page, "Shelves");
}

async function chooseLayout(page, name) {
    await page.getByRole("radio", { name }).click();
}

test("shelves, layouts and filters", async ({ page }) => {
    await openSampleShelves(page);
    await captureScreen(page, "shelves");
    await clickButton(page, /^Finished, /);
    await captureScreen(page, "shelf-spines");
    await chooseLayout(page, "List");
    await captureScreen(page, "shelf-list");
    await clickButton(page, /^Sort: /);
    await captureScreen(page, "shelf-sort");
    await clickButton(page, "Rating");
    await clickButton(page, "Back");
    await clickButton(page, /^Want to read, /);
    await captureScreen(page, "shelf-grid");
    await clickButton(page, /^Trope filter/);
    await page.getByRole("checkbox", { name: /^found family/ }).click();
    await captureScreen(page, "shelf-filter");
    await clickButton(page, "Done");
    await captureScreen(page, "shelf-filtered");
    await page.getByLabel("Search this shelf").fill("zzz");
    await captureScreen(page, "shelf-no-match");
    await clickButton(page, "Surprise me");
    await page.waitForTimeout(500);
    await captureScreen(page, "surprise");
    await page.keyboard.press("Escape");
    await clickButton(page, "Back");

    await clickButton(page, "All books");
    await clickButton(page, /^Sort: /);
    await clickButton(page, "Length");
    await clickButton(page, /^Sort: /);
    await clickButton(page, "Reverse order");
    await chooseLayout(page, "Spines");
    await captureScreen(page, "shelf-spines-long-titles");
});

test("selection and custom shelves", async ({ page }) => {
    await openSampleShelves(page);
    await clickButton(page, "New shelf");
    await page.getByLabel("Shelf name").fill("book club");
    await clickButton(page, "Create shelf");
    await captureScreen(page, "shelf-name-error");
    await page.getByLabel("Shelf name").fill("Books to read aloud on long winter days");
    await clickButton(page, "Create shelf");
    await page.getByText("Shelf created").waitFor();
    await page.getByText("Shelf created").waitFor({ state: "hidden" });
    await clickButton(page, "Reorder");
    await captureScreen(page, "shelves-reorder");
    await clickButton(page, "Done");
    await page.getByRole("button", { name: "Reorder" }).hover();
    await page.mouse.wheel(0, 1000);
    await captureScreen(page, "shelves-custom");
    await clickButton(page, /^Books to read aloud/);
    await captureScreen(page, "shelf-custom-empty");
    await clickButton(page, "Shelf options");
    await captureScreen(page, "shelf-menu");
    await page.keyboard.press("Escape");
    await clickButton(page, "Back");

    await clickButton(page, /^Want to read, /);
    await page.getByRole("button", { name: /^Passing, / }).click({ delay: LONG_PRESS_DELAY_MS });
    await page.getByRole("checkbox", { name: /^The Blue Castle, / }).click();
    await captureScreen(page, "shelf-selection");
    await chooseLayout(page, "Spines");
    await captureScreen(page, "shelf-selection-spines");
    await clickButton(page, "Status");
    await clickButton(page, "Finished");
    await captureScreen(page, "shelf-selection-status");
    await clickButton(page, "Cancel");
    await clickButton(page, "Trope");
    await clickButton(page, "Add found family");
    await captureScreen(page, "shelf-selection-tropes");
});

test("library search and tags", async ({ page }) => {
    await openSampleShelves(page);
    await page.getByLabel("Search your library").fill("zzz");
    await captureScreen(page, "library-search-no-match");
    await page.getByLabel("Search your library").fill("anne");
    await captureScreen(page, "library-search");
    await clickButton(page, /^Anne of the Island, /);
    await clickButton(page, /^(Add to a shelf|Change shelves)$/);
    await captureScreen(page, "book-shelves");
    await clickButton(page, "Save");
    await clickButton(page, /Anne of Green Gables/);
    await captureScreen(page, "tag-series");
    await clickButton(page, "Back");
    await clickButton(page, "Romance");
    await chooseLayout(page, "Spines");
    await captureScreen(page, "tag-genre");
});

test("empty shelves", async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, "Shelves");
    await captureScreen(page, "shelves-empty");
    await clickButton(page, /^Want to read, /);
    await captureScreen(page, "shelf-empty");
    await clickButton(page, "Surprise me");
    await captureScreen(page, "surprise-empty");
});
