import path from "node:path";

import { REPOSITORY_ROOT } from "./base-config";

const ANIMATION_TIMEOUT_MS = 400;

/** Saves the page in light and dark as screenshots/<width>/<name>-<scheme>.png. */
export async function captureScreen(page, name) {
    for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        const fileName = `${page.viewportSize().width}/${name}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(REPOSITORY_ROOT, "screenshots", fileName) });
    }
}
