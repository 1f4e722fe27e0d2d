import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { clickButton, completeOnboarding } from "./support/app-actions";
import { test } from "./support/fixtures";

// Longer than the autosave delay and the write that follows it.
const DRAFT_TIMEOUT_MS = 2000;

test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await page.goto("/add/manual");
    await page.getByLabel("Title", { exact: true }).fill("Persuasion");
    await clickButton(page, "Save");
    await page.getByText("Quotes and notes").waitFor();
    await page.goto("/journal");
    await clickButton(page, "Capture a quote");
    await page.getByLabel("Quote", { exact: true }).fill("I am half agony, half hope.");
});

test("a typed quote is exported as a Markdown download", async ({ page }) => {
    await clickButton(page, "Book, Choose a book");
    await clickButton(page, /^Persuasion/);
    await clickButton(page, "Save");

    await clickButton(page, "Export as Markdown");
    const [download] = await Promise.all([page.waitForEvent("download"), clickButton(page, "Whole journal")]);

    expect(readFileSync(await download.path(), "utf8")).toContain("> I am half agony, half hope.");
});

test("a half-written quote survives a reload", async ({ page }) => {
    await page.waitForTimeout(DRAFT_TIMEOUT_MS);

    await page.reload();

    await expect(page.getByLabel("Quote", { exact: true })).toHaveValue("I am half agony, half hope.");
});
