import { expect } from "@playwright/test";

import { clickButton, getButton, openTab } from "./support/app-actions";
import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";
import { listSmallTouchTargets } from "./support/touch-targets";

const YEAR = new Date().getFullYear() - 1;
const FINISH_DATE = `${YEAR}-03-10`;
const RECORDS = {
    book: [
        {
            id: "emma",
            title: "Emma",
            authors: ["Jane Austen"],
            pageCount: 300,
            genres: ["Classics"],
            status: "finished",
        },
    ],
    read: [
        {
            id: "read",
            bookId: "emma",
            format: "print",
            outcome: "finished",
            startedAt: FINISH_DATE,
            finishedAt: FINISH_DATE,
            rating: 4,
        },
    ],
    session: [{ id: "session", bookId: "emma", readId: "read", date: FINISH_DATE, toPos: 300 }],
};

function getMonthChart(page) {
    return page.getByRole("slider", { name: "Books by month" });
}

/** Swipes from the center of `locator` by `distances`, in pixels. */
async function swipeFrom(locator, distances) {
    const { x, y, width, height } = await locator.boundingBox();
    const session = await locator.page().context().newCDPSession(locator.page());
    const stepCount = 10;
    for (let step = 0; step <= stepCount; step += 1) {
        const progress = step / stepCount;
        const touchPoint = { x: x + width / 2 + distances.x * progress, y: y + height / 2 + distances.y * progress };
        await session.send("Input.dispatchTouchEvent", {
            type: step === 0 ? "touchStart" : "touchMove",
            touchPoints: [touchPoint],
        });
    }
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
    await restoreRecords(page, RECORDS);
    await openTab(page, "Insights");
    await page.getByRole("heading", { name: "Ratings" }).waitFor();
});

test("an arrow key selects the next bar", async ({ page }) => {
    await getMonthChart(page).press("ArrowRight");

    await expect(getButton(page, `April ${YEAR}, 0 books`)).toBeVisible();
});

test("a horizontal swipe selects the bar at which it ends", async ({ page }) => {
    await swipeFrom(getMonthChart(page), { x: 150, y: 0 });

    await expect(getButton(page, `December ${YEAR}, 0 books`)).toBeVisible();
});

test("a vertical swipe over a chart scrolls the screen and selects no bar", async ({ page }) => {
    await swipeFrom(getMonthChart(page), { x: 0, y: -150 });

    await expect(getButton(page, "Previous period")).not.toBeInViewport();
    await expect(getMonthChart(page)).toHaveAttribute("aria-valuetext", `March ${YEAR}, 1 book`);
});

test("the tiles of a row have equal widths", async ({ page }) => {
    const pageBox = await getButton(page, "300 pages").boundingBox();
    const hourBox = await getButton(page, /hours listened$/).boundingBox();

    expect(hourBox.width).toBeCloseTo(pageBox.width, 0);
});

test("the calendar has no small touch target at a width of 320", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.getByRole("radio", { name: "Calendar" }).click();
    await clickButton(page, "Previous month");

    expect(await listSmallTouchTargets(page)).toEqual([]);
});

test("the mouse wheel scrolls the screen from outside its content column", async ({ page }) => {
    await page.setViewportSize({ width: 1600, height: 500 });
    await expect(getButton(page, "Previous period")).toBeInViewport();

    await page.mouse.move(1580, 300);
    await page.mouse.wheel(0, 200);

    await expect(getButton(page, "Previous period")).not.toBeInViewport();
});
