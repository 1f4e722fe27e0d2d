import { clickButton, completeOnboarding, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

test("an empty journal", async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, "Journal");
    await captureScreen(page, "journal-empty");
    await clickButton(page, "Capture a quote");
    await clickButton(page, "Save");
    await captureScreen(page, "journal-editor-errors");
});

test("the timeline and the editor", async ({ page }) => {
    await loadDevLibrary(page);
    await openTab(page, "Journal");
    await captureScreen(page, "journal");
    await page.getByRole("button", { name: "Quote options" }).first().click();
    await captureScreen(page, "journal-menu");
    await clickButton(page, "Edit");
    await page.getByLabel("Comment", { exact: true }).fill("The whole book is in this one sentence.");
    await captureScreen(page, "journal-quote-editor");
    await clickButton(page, "Save");
    await page.getByLabel("Search quotes and notes").fill("hear");
    await captureScreen(page, "journal-search");
    await clickButton(page, "Filter by book");
    await clickButton(page, /^Jane Eyre, Charlotte/);
    await captureScreen(page, "journal-no-results");
    await clickButton(page, "Show everything");
    await page.getByRole("radio", { name: "Reviews" }).click();
    await captureScreen(page, "journal-reviews");
    await clickButton(page, "Capture a quote");
    await page
        .getByLabel("Quote", { exact: true })
        .fill("It is not down in any map; true places never are. ".repeat(42));
    await clickButton(page, "Save");
    await captureScreen(page, "journal-quote-too-long");
    await page.goto("/journal");
    await page.getByText("Unfinished quote").waitFor();
    await captureScreen(page, "journal-draft");
});

test("one book's entries", async ({ page }) => {
    await loadDevLibrary(page);
    await clickButton(page, /^Jane Eyre, /);
    await clickButton(page, "Add a quote or note");
    await clickButton(page, "Write a note");
    await page
        .getByLabel("Note", { exact: true })
        .fill("She leaves with nothing, and it reads as a victory. ".repeat(10));
    await page.getByLabel("Time, hours").fill("14");
    await captureScreen(page, "journal-note-editor");
    await clickButton(page, "Save");
    await page.getByRole("button", { name: "Show more" }).waitFor();
    await page.getByText("Note saved").waitFor({ state: "hidden" });
    await page.getByRole("button", { name: "See all quotes and notes" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "journal-book-section");
    await clickButton(page, "See all quotes and notes");
    await clickButton(page, "Show more");
    await captureScreen(page, "journal-book-entries");
});
