import { clickButton, completeOnboarding, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

const fillField = (page, name, text) => page.getByRole("textbox", { name, exact: true }).fill(text);
const chooseOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("searching and typing an ISBN", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Add a book");
    await captureScreen(page, "add");
    await fillField(page, "Search the catalog", "night");
    await captureScreen(page, "add-results");
    await fillField(page, "Search the catalog", "Piranesi");
    await captureScreen(page, "add-no-match");
    await clickButton(page, "Clear search");
    await clickButton(page, "Scan barcode");
    await fillField(page, "Type ISBN", "978-0-14-143954-9");
    await captureScreen(page, "add-isbn");
    await clickButton(page, "Find this book");
    await captureScreen(page, "add-isbn-unknown");
});

test("the form for a new book", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Add a book");
    await clickButton(page, "Add manually");
    await fillField(page, "Pages", "27.2");
    await clickButton(page, "Save");
    await captureScreen(page, "book-form-error");
    await fillField(page, "Title", "Piranesi");
    await fillField(page, "Authors", "Susanna Clarke");
    await fillField(page, "Pages", "272");
    await captureScreen(page, "book-form");
    await chooseOption(page, "Audiobook");
    await chooseOption(page, "Finished");
    await page.getByRole("button", { name: "Series and edition" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "book-form-finished");
    await clickButton(page, "Tags and shelves");
    await clickButton(page, "Add Fantasy");
    await clickButton(page, "Add reflective");
    await captureScreen(page, "book-form-tags");
    await clickButton(page, "Series and edition");
    await page.getByText("I own this book").scrollIntoViewIfNeeded();
    await captureScreen(page, "book-form-edition");
});

test("a duplicate and an edit", async ({ page }) => {
    await loadDevLibrary(page);
    await clickButton(page, "Add a book");
    await fillField(page, "Search the catalog", "Middlemarch");
    await captureScreen(page, "add-in-library");
    await clickButton(page, "Add manually");
    await clickButton(page, "Save");
    await captureScreen(page, "book-form-duplicate");
    await clickButton(page, "Open this book");
    await clickButton(page, "Book options");
    await clickButton(page, "Edit book");
    await chooseOption(page, "Audiobook");
    await captureScreen(page, "book-form-edit");
});

test("discover", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Discover");
    await captureScreen(page, "discover");
    await clickButton(page, "Press: all");
    await captureScreen(page, "discover-presses");
    await clickButton(page, /^Akashic Books/);
    await clickButton(page, /^An Unkindness of Ghosts/);
    await captureScreen(page, "discover-preview");
    await clickButton(page, "Add");
    await captureScreen(page, "discover-added");
    await chooseOption(page, "Romance");
    await captureScreen(page, "discover-no-match");
});

for (const mode of ["Slow", "Offline"]) {
    test(`a book source that is ${mode.toLowerCase()}`, async ({ page }) => {
        await completeOnboarding(page);
        await openTab(page, "More");
        await chooseOption(page.getByRole("radiogroup", { name: "Book source" }), mode);
        await openTab(page, "Home");
        await clickButton(page, "Discover small-press books");
        await captureScreen(page, `discover-${mode.toLowerCase()}`);
        await clickButton(page, "Back");
        await clickButton(page, "Add a book");
        await fillField(page, "Search the catalog", "night");
        await captureScreen(page, `add-${mode.toLowerCase()}`);
    });
}
