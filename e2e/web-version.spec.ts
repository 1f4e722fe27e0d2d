import { expect } from "@playwright/test";

import { addBookWithCover, countStoredCovers } from "./support/account-actions";
import { clickButton, completeOnboarding } from "./support/app-actions";
import { test } from "./support/fixtures";
import { listRoutePaths } from "./support/routes";

// Without these parameters, a route redirects to its tab.
const REQUIRED_QUERIES = { "/reads": "?period=2026&kind=finished", "/tag": "?kind=genre&label=Fantasy" };

test("every route loads from its own URL", async ({ page }) => {
    test.setTimeout(400_000);
    await completeOnboarding(page);
    await addBookWithCover(page, "Piranesi");
    const bookId = new URL(page.url()).pathname.split("/").at(-1);

    for (const routePath of listRoutePaths({ bookId, shelfId: "want" })) {
        await test.step(routePath, async () => {
            await page.goto(`${routePath}${REQUIRED_QUERIES[routePath] ?? ""}`);
            await page.getByRole("heading").first().waitFor();
            expect(new URL(page.url()).pathname).toBe(routePath);
            await expect(page.getByText(/This page is missing|Your library didn't open|another tab/)).toBeHidden();
        });
    }
});

test("scrollbars follow the app's dark mode", async ({ page }) => {
    await completeOnboarding(page);

    await clickButton(page, "Switch to dark mode");

    await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
});

test.describe("on a desktop", () => {
    test.use({ viewport: { width: 1280, height: 800 } });

    test("every genre of Discover is in view", async ({ page }) => {
        await page.goto("/discover");

        await expect(page.getByRole("radio").last()).toBeInViewport({ ratio: 1 });
    });

    test("a dialog closes with its own button", async ({ page }) => {
        await page.goto("/discover");
        await clickButton(page, "Press: all");
        const dialog = page.getByRole("dialog");

        await dialog.getByRole("button", { name: "Close" }).click();

        await expect(dialog).toBeHidden();
    });
});

test("a cover is still in IndexedDB after a reload", async ({ page }) => {
    await completeOnboarding(page);
    await addBookWithCover(page, "Piranesi");

    await page.reload();
    await page.locator('img[src^="blob:"]:visible').waitFor();

    expect(await countStoredCovers(page)).toBe(1);
});

test("persistent storage is requested after onboarding", async ({ page }) => {
    await page.addInitScript(() => {
        window.persistCallCount = 0;
        navigator.storage.persist = async () => {
            window.persistCallCount += 1;
            return true;
        };
    });

    await completeOnboarding(page);

    expect(await page.evaluate(() => window.persistCallCount)).toBe(1);
});

test("a second tab explains itself, and opens the library when the first closes", async ({ context, page }) => {
    await completeOnboarding(page);
    await addBookWithCover(page, "Piranesi");
    const secondPage = await context.newPage();

    await secondPage.goto(page.url());
    await expect(secondPage.getByText("Deckle is open in another tab")).toBeVisible();
    await page.close();

    await expect(secondPage.getByRole("heading", { name: "Piranesi" })).toBeVisible();
});
