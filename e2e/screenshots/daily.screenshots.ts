import { clickButton, loadDevLibrary, openTab } from "../support/app-actions";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";

test("onboarding and an empty library", async ({ page }) => {
    await page.goto("/");
    await page.getByText("On this device").waitFor();
    await captureScreen(page, "onboarding");
    await clickButton(page, "Continue");
    await captureScreen(page, "onboarding-import");
    await clickButton(page, "Start fresh");
    await captureScreen(page, "home-empty");
    await openTab(page, "More");
    await clickButton(page, "About and privacy");
    await captureScreen(page, "about");
    await clickButton(page, "Back");
    await clickButton(page, /^Recently deleted/);
    await captureScreen(page, "recently-deleted-empty");
    await page.goto("/no-such-page");
    await page.getByText("This page is missing").waitFor();
    await captureScreen(page, "not-found");
});

test("home and progress", async ({ page }) => {
    await loadDevLibrary(page);
    await captureScreen(page, "home");
    await clickButton(page, "Log progress in Middlemarch");
    await page.getByLabel("Page number").fill("448");
    await captureScreen(page, "log-progress");
    await page.getByLabel("Page number").fill("1448");
    await captureScreen(page, "log-progress-error");
    await page.getByLabel("Page number").fill("405");
    await clickButton(page, "Save");
    await captureScreen(page, "log-progress-backward");
    await clickButton(page, "Fix that entry");
    await clickButton(page, "Start timer for Jane Eyre");
    await captureScreen(page, "home-timer");
    await clickButton(page, "Stop timer");
    await captureScreen(page, "log-progress-audio");
});

test("book detail and reads", async ({ page }) => {
    await loadDevLibrary(page);
    await clickButton(page, /^Jane Eyre, /);
    await captureScreen(page, "book-detail");
    await clickButton(page, "Sessions");
    await captureScreen(page, "book-sessions");
    await clickButton(page, "Back");
    await clickButton(page, /^First read/);
    await captureScreen(page, "read-edit");
    await clickButton(page, "Back");
    await clickButton(page, "Status: Reading");
    await captureScreen(page, "book-status");
    await clickButton(page, "Finished");
    await page.getByRole("slider", { name: "Rating" }).click({ position: { x: 170, y: 20 } });
    await captureScreen(page, "read-finish");
    await clickButton(page, "Save");
    await clickButton(page, "Start a re-read");
    await captureScreen(page, "read-start");
    await clickButton(page, "Start");
    await clickButton(page, "Book options");
    await clickButton(page, "Delete book");
    await captureScreen(page, "toast-undo");
    await openTab(page, "More");
    await clickButton(page, /^Recently deleted/);
    await captureScreen(page, "recently-deleted");
});

test("more and palettes", async ({ page }) => {
    await loadDevLibrary(page);
    await openTab(page, "More");
    await page.getByRole("button", { name: /^Your Reader Card/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, "more");
    for (const palette of ["Midnight", "Evergreen", "Terracotta", "Plum"]) {
        await openTab(page, "More");
        await page.getByRole("radio", { name: palette }).click();
        await openTab(page, "Home");
        await captureScreen(page, `home-${palette.toLowerCase()}`);
    }
});
