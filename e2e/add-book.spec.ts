import { expect } from "@playwright/test";

import { clickButton, completeOnboarding } from "./support/app-actions";
import { test } from "./support/fixtures";

test("refining a scrolled search shows the best match and keeps the field focused", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Add a book");
    const searchField = page.getByLabel("Search the catalog");
    const heading = page.getByRole("heading", { name: "Catalog", exact: true });
    await searchField.fill("t");
    await expect(async () => {
        await page.mouse.move(200, 500);
        await page.mouse.wheel(0, 1500);
        await expect(heading).not.toBeInViewport({ timeout: 500 });
    }).toPass();

    await searchField.pressSequentially("he", { delay: 200 });

    await expect(heading).toBeInViewport();
    await expect(searchField).toBeFocused();
});
