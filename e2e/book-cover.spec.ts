import path from "node:path";

import { expect } from "@playwright/test";

import { clickButton, completeOnboarding } from "./support/app-actions";
import { REPOSITORY_ROOT } from "./support/base-config";
import { test } from "./support/fixtures";

// A PNG of 1024×1024 pixels.
const IMAGE_PATH = path.join(REPOSITORY_ROOT, "assets/icon.png");

async function openFilledForm(page) {
    await completeOnboarding(page);
    await clickButton(page, "Add a book");
    await clickButton(page, "Add manually");
    await page.getByLabel("Title", { exact: true }).fill("Piranesi");
}

async function chooseCoverFile(page, file) {
    await openFilledForm(page);
    const fileChooser = page.waitForEvent("filechooser");
    await clickButton(page, "Choose a cover image");
    await (await fileChooser).setFiles(file);
}

test("shows a resized cover from a file after a reload", async ({ page }) => {
    await chooseCoverFile(page, IMAGE_PATH);
    await page.getByRole("button", { name: "Remove cover" }).waitFor();
    await clickButton(page, "Save");
    await page.waitForURL(/\/book\//);

    await page.reload();

    await page.getByRole("heading", { name: "Piranesi" }).waitFor();
    await expect(page.locator('img[src^="blob:"]:visible')).toHaveJSProperty("naturalWidth", 600);
});

test("does not return to the saved form with the browser's Back button", async ({ page }) => {
    await openFilledForm(page);
    await clickButton(page, "Save");
    await page.waitForURL(/\/book\//);

    await page.goBack();

    await expect(page).not.toHaveURL(/\/book\/|\/add\/manual/);
});

test("refuses a file that is not an image, and keeps the form", async ({ page }) => {
    await chooseCoverFile(page, { name: "cover.jpg", mimeType: "image/jpeg", buffer: Buffer.from("plain text") });

    await expect(page.getByText("Couldn't use that picture. Try another one.")).toBeVisible();
    await expect(page.getByLabel("Title", { exact: true })).toHaveValue("Piranesi");
});
