import { clickButton, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

test("review copies", async ({ page }) => {
    await loadDevLibrary(page);
    await openTab(page, "Shelves");
    await clickButton(page, /^Review copies/);
    await captureScreen(page, "review-copies");
    await clickButton(page, "New review copy");
    await captureScreen(page, "book-picker");
    await clickButton(page, /^Middlemarch/);
    await clickButton(page, "Save");
    await captureScreen(page, "review-copy-form");
    await page.keyboard.press("Escape");
    await clickButton(page, /^Passing/);
    await page.getByRole("button", { name: "Mark as posted" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "review-copy-panel");
    await clickButton(page, "Mark as posted");
    await captureScreen(page, "review-copy-posted");
});
