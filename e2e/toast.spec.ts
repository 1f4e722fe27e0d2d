import { expect } from "@playwright/test";

import { clickButton, completeOnboarding, openTab } from "./support/app-actions";
import { test } from "./support/fixtures";

test("a toast moves above a sheet that opens", async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, "Shelves");
    await clickButton(page, "New shelf");
    await page.getByRole("dialog").getByRole("textbox").fill("Book club");
    await page.keyboard.press("Enter");
    await page.getByText("Shelf created").waitFor();

    await clickButton(page, "New shelf");

    const sheetBox = await page.getByRole("dialog").boundingBox();
    const toastBox = await page.getByText("Shelf created").boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(sheetBox.y);
});
