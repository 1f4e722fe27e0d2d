import { expect } from "@playwright/test";

import { clickButton, completeOnboarding, getButton } from "./support/app-actions";
import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";

test("a book that is added, logged, finished and re-read is all there after a restart", async ({ page }) => {
    await completeOnboarding(page);
    await clickButton(page, "Add a book");
    await clickButton(page, /^Add manually/);
    await page.getByLabel("Title", { exact: true }).fill("Persuasion");
    await page.getByLabel("Pages", { exact: true }).fill("249");
    await clickButton(page, "Save");

    await clickButton(page, "Start reading");
    await clickButton(page, "Start");
    await clickButton(page, "Log progress");
    await page.getByLabel("Page number").fill("249");
    await clickButton(page, "Save");
    await clickButton(page, "Mark as finished");
    await page.getByRole("slider", { name: "Rating" }).click({ position: { x: 175, y: 20 } });
    await clickButton(page, "Save");
    await clickButton(page, "Start a re-read");
    await clickButton(page, "Start");
    await page.getByRole("button", { name: "Status: Reading" }).waitFor();

    await page.reload();

    await expect(page.getByRole("button", { name: /^First read, Finished.*4.5 of 5 stars/ })).toBeVisible();
    await expect(page.getByRole("button", { name: /^Second read, Since/ })).toBeVisible();
    await clickButton(page, "Sessions");
    await expect(page.getByText("To page 249")).toBeVisible();
});

test("a sheet takes the keyboard focus and returns it on Escape", async ({ page }) => {
    await completeOnboarding(page);
    await page.goto("/review-copies");
    const addButton = page.getByRole("button", { name: "Add a review copy" });

    await addButton.press("Enter");
    await page.getByRole("dialog").waitFor();
    await page.keyboard.press("Tab");
    await expect(page.getByLabel("Search your books")).toBeFocused();
    await page.keyboard.press("Escape");

    await expect(addButton).toBeFocused();
});

test("a double tap on a sheet's Save does not press the control under it", async ({ page }) => {
    await restoreRecords(page, {
        book: [{ id: "emma", title: "Emma", status: "reading", pageCount: 400 }],
        read: [{ id: "first-read", bookId: "emma", outcome: "in_progress", format: "print" }],
    });
    await page.goto("/book/emma");
    await clickButton(page, /^Book rating/);
    await page.getByRole("slider").press("End");

    await getButton(page, "Save").dblclick({ delay: 20 });

    await expect(getButton(page, /^Book rating: 5 of/)).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();
});

test("a source that is chosen in onboarding is scrolled into view on a small phone", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto("/");
    await clickButton(page, "Continue");

    await clickButton(page, /^Audible/);

    await expect(page.getByRole("radio", { name: /^Audible/ })).toBeInViewport({ ratio: 1 });
});
