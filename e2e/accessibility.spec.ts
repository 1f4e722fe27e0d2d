import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { clickButton } from "./support/app-actions";
import { test } from "./support/fixtures";
import { listRoutePaths } from "./support/routes";
import { restoreRecords } from "./support/share-actions";
import { listSmallTouchTargets } from "./support/touch-targets";

const FAILING_IMPACTS = ["serious", "critical"];
const RENDER_TIMEOUT_MS = 400;
const MAX_TAB_PRESS_COUNT = 60;
const TODAY = new Date().toLocaleDateString("sv");
const YEAR = TODAY.slice(0, 4);

const BOOK_FIELDS = { authors: ["Jane Austen"], pageCount: 300, genres: ["Classics"], tropes: ["slow burn"] };
const READ_FIELDS = { format: "print", startedAt: TODAY };
const RECORDS = {
    book: [
        { ...BOOK_FIELDS, id: "emma", title: "Emma", status: "reading" },
        { ...BOOK_FIELDS, id: "persuasion", title: "Persuasion", status: "finished" },
        { ...BOOK_FIELDS, id: "sanditon", title: "Sanditon", status: "want" },
    ],
    read: [
        { ...READ_FIELDS, id: "open", bookId: "emma", outcome: "in_progress" },
        { ...READ_FIELDS, id: "finished", bookId: "persuasion", outcome: "finished", finishedAt: TODAY, rating: 4 },
    ],
    session: [{ id: "session", bookId: "emma", readId: "open", date: TODAY, toPos: 40 }],
    quote: [{ id: "quote", bookId: "emma", text: "If I loved you less, I might be able to talk about it more." }],
    reviewCopy: [{ id: "overdue", bookId: "sanditon", source: "NetGalley", dueAt: "2020-01-01" }],
};

const QUERIES_BY_PATH = {
    "/book/emma/read": "?readId=open",
    "/entry": "?bookId=emma",
    "/reads": `?period=${YEAR}&kind=finished`,
    "/share": `?card=year&year=${YEAR}`,
    "/tag": "?kind=genre&label=Classics",
};

/** Navigates through the browser's history, which is several times faster than loading the app again. */
async function openRoute(page, url) {
    await page.evaluate((routeUrl) => {
        history.pushState(null, "", routeUrl);
        dispatchEvent(new PopStateEvent("popstate"));
    }, url);
    await page.waitForTimeout(RENDER_TIMEOUT_MS);
    await expect(page).toHaveURL(url);
}

async function expectNoViolations(page) {
    await page.getByRole("heading").first().waitFor();
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        // The app has no iframes, and legacy mode saves opening a blank page for each run.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const failures = violations
            .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
            .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
        expect.soft(failures, `${page.url()} in ${colorScheme}`).toEqual([]);
    }
    expect.soft(await listSmallTouchTargets(page), `Small touch targets on ${page.url()}`).toEqual([]);
}

/** Presses Tab until `control` has the focus. */
async function focusWithTab(page, control) {
    for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
        if (await control.evaluate((element) => element === document.activeElement)) {
            return;
        }
        await page.keyboard.press("Tab");
    }
    throw new Error(`${control} is not focused after ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

async function pressButtonByKeyboard(page, name) {
    await focusWithTab(page, page.getByRole("button", { name, exact: true }));
    await page.keyboard.press("Enter");
}

async function fillFieldByKeyboard(page, name, text) {
    await focusWithTab(page, page.getByRole("textbox", { name, exact: true }));
    await page.keyboard.type(text);
}

test("onboarding has no serious axe violation or small touch target", async ({ page }) => {
    await page.goto("/");
    await expectNoViolations(page);

    await clickButton(page, "Continue");
    await page.getByRole("button", { name: "Start fresh" }).waitFor();
    await expectNoViolations(page);
});

test("no route has a serious axe violation or a small touch target", async ({ page }) => {
    test.setTimeout(400_000);
    await restoreRecords(page, RECORDS);
    const routePaths = listRoutePaths({ bookId: "emma", shelfId: "want" });
    const routeUrls = routePaths.map((routePath) => `${routePath}${QUERIES_BY_PATH[routePath] ?? ""}`);

    for (const url of [
        ...routeUrls,
        "/insights?tab=calendar",
        "/insights?tab=habits",
        "/shelves/finished",
        "/missing",
    ]) {
        await openRoute(page, url);
        await expectNoViolations(page);
    }
});

test("a first book can be added with the keyboard alone", async ({ page }) => {
    await page.goto("/");
    for (const buttonName of ["Continue", "Start fresh", "Add a book", /^Add manually/]) {
        await pressButtonByKeyboard(page, buttonName);
    }

    await fillFieldByKeyboard(page, "Title", "Piranesi");
    await pressButtonByKeyboard(page, "Save");

    await expect(page.getByRole("heading", { name: "Piranesi" })).toBeVisible();
});

test("progress can be logged with the keyboard alone", async ({ page }) => {
    await restoreRecords(page, RECORDS);

    await pressButtonByKeyboard(page, "Log progress in Emma");
    await fillFieldByKeyboard(page, "Page number", "75");
    await pressButtonByKeyboard(page, "Save");

    await expect(page.getByText("Page 75 of 300")).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({ page }) => {
    await restoreRecords(page, RECORDS);
    await pressButtonByKeyboard(page, "Log progress in Emma");
    await page.getByLabel("Page number").waitFor();

    await page.keyboard.press("Escape");

    await expect(page.getByRole("button", { name: "Log progress in Emma" })).toBeFocused();
});

test("Tab skips the cover slots that the carousel hides", async ({ page }) => {
    await page.goto("/reader-card");

    await page.getByRole("button", { name: "Middle cover: empty" }).press("Tab");

    await expect(page.getByRole("button", { name: "Previous cover" })).toBeFocused();
});

test("Space selects a radio", async ({ page }) => {
    await page.goto("/");
    const radio = page.getByRole("radio", { name: /^With a backup file/ });

    await radio.press("Space");

    await expect(radio).toBeChecked();
});

test("Space toggles a checkbox", async ({ page }) => {
    await restoreRecords(page, RECORDS);
    await openRoute(page, "/shelves/want");
    await clickButton(page, /^Trope filter/);
    const checkbox = page.getByRole("checkbox", { name: /^slow burn/ });

    await checkbox.press("Space");

    await expect(checkbox).toBeChecked();
});

test("the stars stay beside their clear button at a width of 320", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await restoreRecords(page, RECORDS);
    await openRoute(page, "/book/emma/finish");

    await page.getByRole("slider", { name: "Rating" }).press("ArrowRight");

    const starsBox = await page.getByRole("slider", { name: "Rating" }).boundingBox();
    const buttonBox = await page.getByRole("button", { name: "Clear rating" }).boundingBox();
    expect(starsBox.y + starsBox.height / 2).toBeCloseTo(buttonBox.y + buttonBox.height / 2, 0);
});
