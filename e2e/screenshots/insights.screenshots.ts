import { getFixturePath } from "../../tests/support/import-files";
import { clickButton, completeOnboarding, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";
import { chooseImportFile } from "../support/import-actions";

function openSection(page, name) {
    return page.getByRole("radio", { name }).click();
}

function scrollToHeading(page, name) {
    return page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView());
}

test("insights of an empty library, then of an import", async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, "Insights");
    await page.getByText("Your reading, in numbers").waitFor();
    await captureScreen(page, "stats-empty");
    await openSection(page, "Calendar");
    await captureScreen(page, "calendar-empty");
    await clickButton(page, /day 1 /);
    await captureScreen(page, "calendar-day-empty");
    await page.keyboard.press("Escape");
    await openSection(page, "Habits");
    await captureScreen(page, "habits-empty");

    await openSection(page, "Stats");
    await clickButton(page, "Import your history");
    await chooseImportFile(page, getFixturePath("goodreads-2026.csv"));
    await clickButton(page, /^Import \d+ books$/);
    await clickButton(page, "See my shelves");
    await openTab(page, "Insights");
    await page.getByText("hours listened").waitFor();
    await captureScreen(page, "stats-imported");
});

test("insights of the sample library", async ({ page }) => {
    await loadDevLibrary(page);
    await openTab(page, "Insights");
    await page.getByText("hours listened").waitFor();
    await captureScreen(page, "stats-current-year");
    await clickButton(page, /goal/i);
    await captureScreen(page, "stats-goal");
    await page.keyboard.press("Escape");
    await clickButton(page, "Previous period");
    await captureScreen(page, "stats");
    await scrollToHeading(page, "Top tropes");
    await captureScreen(page, "stats-rankings");
    await scrollToHeading(page, "Formats");
    await captureScreen(page, "stats-formats");
    await scrollToHeading(page, "Ratings");
    await captureScreen(page, "stats-ratings");
    await clickButton(page, /^\d+ books? finished$/);
    await captureScreen(page, "stats-books");
    await clickButton(page, "Back");
    await clickButton(page, /change period$/);
    await captureScreen(page, "stats-periods");
    await clickButton(page, "All time");
    await captureScreen(page, "stats-all-time");

    await openSection(page, "Calendar");
    await captureScreen(page, "calendar-current-month");
    await clickButton(page, "Previous month");
    await captureScreen(page, "calendar");
    await page
        .getByRole("button", { name: /other book/ })
        .last()
        .click();
    await captureScreen(page, "calendar-day");
    await page.keyboard.press("Escape");

    await openSection(page, "Habits");
    await captureScreen(page, "habits");
});
