import { TEST_LOGIN } from "../../dev/stand-ins/memory-server/auth";
import { enterCode, openSyncScreen, submitEmail } from "../support/account-actions";
import { clickButton, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

async function toggleDevSwitch(page, name) {
    await openTab(page, "More");
    await page.getByRole("switch", { name }).last().click();
}

async function captureHeading(page, heading, name) {
    await page.getByRole("heading", { name: heading }).waitFor();
    await captureScreen(page, name);
}

async function captureSyncRow(page, name) {
    await page.getByText("Appearance").scrollIntoViewIfNeeded();
    await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
    await loadDevLibrary(page, "Generate 500 books");
    await toggleDevSwitch(page, "Use the in-memory server");
});

test("sign-in, the first sync and account deletion", async ({ page }) => {
    await toggleDevSwitch(page, "Server is slow");
    await openSyncScreen(page);
    await captureScreen(page, "sign-in");
    await submitEmail(page, TEST_LOGIN.email);
    await captureScreen(page, "sign-in-code");
    await enterCode(page, "40271958");
    await page.getByText("That code isn't right").waitFor();
    await captureScreen(page, "sign-in-wrong-code");
    await enterCode(page, TEST_LOGIN.code);
    await page
        .getByText(/^Sent 500 of/)
        .last()
        .waitFor();
    await captureScreen(page, "account-first-sync");
    await page.getByRole("heading", { name: "Up to date" }).waitFor({ timeout: 120_000 });
    await captureScreen(page, "account");
    await clickButton(page, "Back");
    await captureSyncRow(page, "more-synced");

    await openSyncScreen(page);
    await clickButton(page, "Delete account");
    await captureScreen(page, "account-delete");
    await clickButton(page, "Delete my account");
    await captureHeading(page, "Sync is off", "account-signed-out");
    await clickButton(page, "Sign in");
    await submitEmail(page, "a.reader.with.a.very.long.address@library.example.com");
    await enterCode(page, TEST_LOGIN.code);
    await captureHeading(page, "Bring this library", "sign-in-other-library");
});

test("an outage, a 401 and sign-out", async ({ page }) => {
    await toggleDevSwitch(page, "Server answers 401");
    await openSyncScreen(page);
    await submitEmail(page, TEST_LOGIN.email);
    await enterCode(page, TEST_LOGIN.code);
    await captureHeading(page, "Sign in again", "account-unauthorized");
    await clickButton(page, "Back");

    await toggleDevSwitch(page, "Server is offline");
    await captureSyncRow(page, "more-waiting");
    await openSyncScreen(page);
    await captureHeading(page, "Waiting", "account-waiting");
    await clickButton(page, "Sign out");
    await page.getByRole("radio", { name: /^Remove it/ }).click();
    await captureScreen(page, "account-sign-out");
    await clickButton(page, "Sign out and remove");
    await clickButton(page, "Sign in");
    await page.getByLabel("Email", { exact: true }).fill(TEST_LOGIN.email);
    await clickButton(page, "Email me a code");
    await captureScreen(page, "sign-in-offline");
});
