import { test as baseTest, chromium, expect } from "@playwright/test";

import { addBookWithCover, countStoredCovers, enterCode, openSyncScreen, submitEmail } from "./support/account-actions";
import { clickButton } from "./support/app-actions";
import { watchForProblems } from "./support/fixtures";
import { API_URLS, createEmailAddress, fetchEmailedCode } from "./support/server-stack";

const TITLE = "Piranesi";

// APP_URL names a running dev entry, which calls port 8000 of its own host.
const BUNDLED_API_URL = process.env.APP_URL ? `http://${new URL(process.env.APP_URL).hostname}:8000` : API_URLS[0];

async function signIn(page, email) {
    await page.goto("/");
    await page.getByRole("radio", { name: /With a free account/ }).click();
    await clickButton(page, "Continue");
    await submitEmail(page, email);
    await enterCode(page, await fetchEmailedCode(email));
    await page.getByRole("heading", { name: "Up to date" }).waitFor();
    await clickButton(page, "Back");
}

/** A signed-in page on Home, in a browser whose HTTP and WebSocket connections reach the process at `apiUrl`. */
function createDeviceFixture(apiUrl) {
    return async ({ launchOptions, baseURL, email }, runTest) => {
        const resolverRule = `--host-resolver-rules=MAP ${new URL(BUNDLED_API_URL).host} ${new URL(apiUrl).host}`;
        const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, resolverRule] });
        const context = await browser.newContext();
        const problems = watchForProblems(context, [new URL(baseURL).origin, BUNDLED_API_URL]);
        const page = await context.newPage();
        const [response] = await Promise.all([page.waitForResponse(/sync\/pull/, { timeout: 0 }), signIn(page, email)]);
        expect(await response.serverAddr()).toMatchObject({ port: Number(new URL(apiUrl).port) });

        await runTest(page);

        await browser.close();
        // Chromium logs every failed request, and sync expects some: an outage, or a cover that is not uploaded yet.
        expect(problems.filter((problem) => !problem.includes("Failed to load resource"))).toEqual([]);
    };
}

const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    email: ({}, runTest) => runTest(createEmailAddress()),
    deviceA: createDeviceFixture(API_URLS[0]),
    deviceB: createDeviceFixture(API_URLS[1]),
});

test.describe.configure({ timeout: 240_000 });

async function openBookOnBothDevices(deviceA, deviceB) {
    await addBookWithCover(deviceA, TITLE);
    await clickButton(deviceB, new RegExp(`^${TITLE}`));
}

async function saveRating(page, starOffset) {
    await page.getByRole("slider", { name: "Rating" }).click({ position: { x: starOffset, y: 20 } });
    await clickButton(page, "Save");
}

/** Returns true when any file in the origin's private file system, where SQLite is stored, contains `text`. */
function isTextInFiles(page, text) {
    return page.evaluate(async (searchText) => {
        async function containsText(handle) {
            if (handle.kind === "file") {
                return (await (await handle.getFile()).text()).includes(searchText);
            }
            return (await Array.fromAsync(handle.values(), containsText)).includes(true);
        }
        return containsText(await navigator.storage.getDirectory());
    }, text);
}

test("acceptance 10: a rating edited on A shows on B, and a delete on B removes the book from A", async ({
    deviceA,
    deviceB,
}) => {
    await openBookOnBothDevices(deviceA, deviceB);
    await clickButton(deviceA, /^Status: /);
    await clickButton(deviceA, "Finished");
    await saveRating(deviceA, 115);
    await expect(deviceB.getByRole("button", { name: "Book rating: 3 of 5 stars" })).toBeVisible();

    await clickButton(deviceA, "Book rating: 3 of 5 stars");
    await saveRating(deviceA, 175);
    await expect(deviceB.getByRole("button", { name: "Book rating: 4.5 of 5 stars" })).toBeVisible();

    await clickButton(deviceA, "Back");
    await clickButton(deviceB, "Book options");
    await clickButton(deviceB, "Delete book");
    await expect(deviceA.getByText("What are you reading?")).toBeVisible();
});

test("a book and its cover that were added offline reach the other device on reconnection", async ({
    deviceA,
    deviceB,
}) => {
    await deviceA.context().setOffline(true);
    await addBookWithCover(deviceA, TITLE);
    await clickButton(deviceA, "Back");
    await openSyncScreen(deviceA);
    await expect(deviceA.getByRole("heading", { name: "Waiting" })).toBeVisible();

    await deviceA.context().setOffline(false);

    await expect(deviceB.locator('img[src^="blob:"]:visible')).toHaveJSProperty("naturalWidth", 600);
});

test("a reload stays signed in", async ({ deviceA }) => {
    await deviceA.goto("/account");

    await expect(deviceA.getByRole("heading", { name: "Up to date" })).toBeVisible();
});

test("sign-out on a shared computer leaves no title, cover or token in the browser", async ({ deviceA }) => {
    await addBookWithCover(deviceA, TITLE);
    await clickButton(deviceA, "Back");
    expect(await isTextInFiles(deviceA, TITLE)).toBe(true);

    await openSyncScreen(deviceA);
    await clickButton(deviceA, "Sign out");
    await deviceA.getByRole("radio", { name: /^Remove it/ }).click();
    await clickButton(deviceA, "Sign out and remove");
    await deviceA.getByRole("heading", { name: "Sync is off" }).waitFor();

    expect(await isTextInFiles(deviceA, TITLE)).toBe(false);
    expect(await countStoredCovers(deviceA)).toBe(0);
    expect(await deviceA.evaluate(() => localStorage.getItem("deckle.sessionToken"))).toBeNull();
});

test("deleting the account on A asks B to sign in again", async ({ deviceA, deviceB }) => {
    await openSyncScreen(deviceB);
    await openSyncScreen(deviceA);

    await clickButton(deviceA, "Delete account");
    await clickButton(deviceA, "Delete my account");

    await expect(deviceB.getByRole("heading", { name: "Sign in again" })).toBeVisible();
});
