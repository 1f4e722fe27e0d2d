import type { Locator, Page } from "@playwright/test";

/** Returns the button whose accessible name is exactly `name`, or matches it. */
export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true });
}

/** Returns the bottom tab `name`. */
export function getTab(page: Page, name: string): Locator {
    return page.getByRole("tab", { name, exact: true });
}

/** Clicks the button `name`. */
export async function clickButton(page: Page, name: string | RegExp): Promise<void> {
    await getButton(page, name).click();
}

/** Switches to the bottom tab `name`. */
export async function openTab(page: Page, name: string): Promise<void> {
    await getTab(page, name).click();
}

/** Opens a fresh install and accepts onboarding's defaults, ending on the empty Home. */
export async function completeOnboarding(page: Page): Promise<void> {
    await page.goto("/");
    await clickButton(page, "Continue");
    await clickButton(page, "Start fresh");
    await page.getByText("What are you reading?").waitFor();
}

/** Onboards, then fills the library with the dev panel's `rowName`, ending on Home. Needs the dev entry. */
export async function loadDevLibrary(page: Page, rowName = "Load the sample library"): Promise<void> {
    await completeOnboarding(page);
    await openTab(page, "More");
    await clickButton(page, rowName);
    await page.getByText("Library loaded").waitFor({ timeout: 600_000 });
    await openTab(page, "Home");
    await page.getByText("Library loaded").waitFor({ state: "hidden" });
}
