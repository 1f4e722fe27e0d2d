import { expect } from "@playwright/test";

import { getButton } from "./support/app-actions";
import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";

/** Opens the Finish screen at `width`, and returns the bounding boxes of its two dates. */
async function measureFinishDates(page, width) {
    await restoreRecords(page, {
        book: [{ id: "emma", title: "Emma", status: "reading", pageCount: 400 }],
        read: [{ id: "first-read", bookId: "emma", outcome: "in_progress", format: "print" }],
    });
    await page.setViewportSize({ width, height: 640 });
    await page.goto("/book/emma/finish");
    return {
        startedBox: await getButton(page, /^Started, /).boundingBox(),
        finishedBox: await getButton(page, /^Finished, /).boundingBox(),
    };
}

test("a read's dates share a row at a width of 360", async ({ page }) => {
    const { startedBox, finishedBox } = await measureFinishDates(page, 360);

    expect(finishedBox.y).toBe(startedBox.y);
});

test("a read's dates are stacked at a width of 320", async ({ page }) => {
    const { startedBox, finishedBox } = await measureFinishDates(page, 320);

    expect(finishedBox.y).toBeGreaterThan(startedBox.y + startedBox.height);
});
