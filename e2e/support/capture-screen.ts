import path from "node:path";

import { expect } from "@playwright/test";

import { REPOSITORY_ROOT } from "./base-config";
import { listSmallTouchTargets } from "./touch-targets";

const ANIMATION_TIMEOUT_MS = 300;
const THEME_RENDER_TIMEOUT_MS = 100;

/** Saves the page in light and dark as screenshots/<width>/<name>-<scheme>.png, and checks its touch targets. */
export async function captureScreen(page, name) {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        // The page receives the media query's change event with its next frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.waitForTimeout(THEME_RENDER_TIMEOUT_MS);
        const fileName = `${page.viewportSize().width}/${name}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(REPOSITORY_ROOT, "screenshots", fileName), animations: "disabled" });
    }
    expect.soft(await listSmallTouchTargets(page), `Small touch targets on ${name}`).toEqual([]);
}
