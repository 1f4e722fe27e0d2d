import { expect } from "@playwright/test";

import { clickButton, completeOnboarding } from "./support/app-actions";
import { test } from "./support/fixtures";
import { chooseImportFile } from "./support/import-actions";

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
    const rows = Array.from({ length: 400 }, (_, index) => `${index + 1},Volume ${index + 100},A. Writer,0,to-read`);
    const csv = ["Book Id,Title,Author,My Rating,Exclusive Shelf", ...rows].join("\n");
    await completeOnboarding(page);
    await clickButton(page, "Import from another app");
    await chooseImportFile(page, { name: "goodreads.csv", mimeType: "text/csv", buffer: Buffer.from(csv) });
    await clickButton(page, "Import 400 books");
    await clickButton(page, "See my shelves");
    await clickButton(page, "Want to read, 400 books");
    await page.getByRole("heading", { name: "400 books" }).waitFor();
});

async function scrollToLastBook(page) {
    const lastBook = page.getByRole("button", { name: /^Volume 499, / });
    await expect(async () => {
        await page.getByTestId("shelf-list").evaluate((list) => (list.scrollTop += 3000));
        await expect(lastBook).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
    return lastBook;
}

/** Scrolls down until `book` is in the first visible row. */
async function scrollBookToTop(page, book) {
    await expect(async () => {
        await page.getByTestId("shelf-list").evaluate((list) => (list.scrollTop += list.clientHeight));
        await expect(book).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [50] });
    await book.evaluate((element) => element.scrollIntoView());
    await expect(book).toBeInViewport();
}

test("a shelf keeps its scroll offset while a book is open", async ({ page }) => {
    const lastBook = await scrollToLastBook(page);

    await lastBook.click();
    await page.getByRole("button", { name: "Start reading" }).waitFor();
    await clickButton(page, "Back");

    await expect(lastBook).toBeInViewport();
});

test("searching a scrolled shelf shows the first match and keeps the field focused", async ({ page }) => {
    await scrollToLastBook(page);

    await page.getByLabel("Search this shelf").pressSequentially("volume 1", { delay: 50 });

    await expect(page.getByRole("button", { name: /^Volume 100, / })).toBeInViewport();
    await expect(page.getByLabel("Search this shelf")).toBeFocused();
});

test("a long touch selects a book, and a tap selects another", async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const { x, y } = await page.getByRole("button", { name: /^Volume 100, / }).boundingBox();

    await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x: x + 20, y: y + 20 }] });
    await page.getByText("1 selected").waitFor();
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    await page.getByRole("checkbox", { name: /^Volume 101, / }).tap();

    await expect(page.getByText("2 selected")).toBeVisible();
});

test("Tab moves through a long list in the shelf's order", async ({ page }) => {
    await page.getByRole("button", { name: /^Volume 100, / }).focus();

    for (let volumeNumber = 101; volumeNumber <= 140; volumeNumber += 1) {
        const book = page.getByRole("button", { name: new RegExp(`^Volume ${volumeNumber}, `) });
        await book.waitFor();
        await page.keyboard.press("Tab");
        await expect(book).toBeFocused();
    }
});

test("the keyboard still scrolls a shelf after the focused book is unmounted", async ({ page }) => {
    const firstBook = page.getByRole("button", { name: /^Volume 100, / });
    await firstBook.focus();
    await scrollToLastBook(page);

    await page.keyboard.press("Home");

    await expect(firstBook).toBeInViewport();
});

test("a shelf keeps its scroll offset when the device is rotated on a book", async ({ page }) => {
    const lastBook = await scrollToLastBook(page);
    await lastBook.click();
    await page.getByRole("button", { name: "Start reading" }).waitFor();

    for (const viewportSize of [
        { width: 844, height: 390 },
        { width: 390, height: 844 },
    ]) {
        await page.setViewportSize(viewportSize);
        await page.getByRole("button", { name: "Start reading" }).hover();
    }
    await clickButton(page, "Back");

    await expect(lastBook).toBeInViewport();
});

for (const layoutName of ["Grid", "Spines"]) {
    test(`${layoutName} keeps its first visible book when rotation changes its rows`, async ({ page }) => {
        const book = page.getByRole("button", { name: /^Volume 190, / });
        const rowBooks = page.locator("[data-index]", { has: book }).getByRole("button");
        await page.getByRole("radio", { name: layoutName }).click();
        await scrollBookToTop(page, book);
        const portraitBookCount = await rowBooks.count();

        await page.setViewportSize({ width: 844, height: 390 });

        await expect.poll(() => rowBooks.count()).toBeGreaterThan(portraitBookCount);
        await expect(book).toBeInViewport();
    });
}

test("the grid keeps its last books in view when rotation makes the viewport taller", async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole("radio", { name: "Grid" }).click();
    const lastBook = await scrollToLastBook(page);

    await page.setViewportSize({ width: 390, height: 844 });

    await expect(page.locator("[data-index]", { has: lastBook }).getByRole("button")).toHaveCount(1);
    await expect(lastBook).toBeInViewport();
});
