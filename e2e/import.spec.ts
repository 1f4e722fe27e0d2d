import { expect } from "@playwright/test";

import { getFixturePath } from "../tests/support/import-files";
import { clickButton, completeOnboarding, openTab } from "./support/app-actions";
import { test } from "./support/fixtures";
import { chooseImportFile } from "./support/import-actions";

async function importFixture(page, name) {
    await chooseImportFile(page, getFixturePath(name));
    await clickButton(page, /^Import \d+ (books|highlights)$/);
    await page.getByText("Import complete").waitFor();
}

test("a Goodreads library imported during onboarding is there after a restart", async ({ page }) => {
    await page.goto("/");
    await clickButton(page, "Continue");
    await clickButton(page, "Import my library");
    await importFixture(page, "goodreads-2026.csv");
    await clickButton(page, "See my shelves");
    await page.waitForURL("/shelves");

    await page.reload();
    await openTab(page, "Home");

    await expect(page.getByRole("button", { name: "Log progress in The Last Wish" })).toBeVisible();
});

test("a Bookmory backup's SQLite file and cover are read in the browser", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Import from another app");

    await importFixture(page, "bookmory_backup.bookmory");

    await expect(page.getByRole("group", { name: "6 new" })).toBeVisible();
    await expect(page.getByText("Covers", { exact: true })).toBeVisible();
});

test("Kindle highlights appear in the Journal", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Import from another app");
    await importFixture(page, "kindle_en_gb_lf.txt");

    await clickButton(page, "See my highlights");

    await expect(page.getByText("The carriage arrived after dark.")).toBeVisible();
});
