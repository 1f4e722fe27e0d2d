import type { Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "../../src/styles/layout";

// A switch is omitted, because its whole row is the target.
const CONTROL_SELECTOR =
    "button, a, textarea, input:not([role=switch]), [role=button], [role=radio], [role=checkbox], [role=slider]";

/**
 * Returns the label and layout size of each accessible control that is under MIN_TOUCH_SIZE. Spines, chart bars and
 * calendar days stand side by side, so a control of their proportions passes when it covers the same area.
 */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
    return page.locator(CONTROL_SELECTOR).evaluateAll((controls: HTMLElement[], minSize) => {
        function isLargeEnough({ offsetWidth: width, offsetHeight: height }: HTMLElement): boolean {
            const isColumn = height >= 1.5 * width;
            return isColumn ? width * height >= minSize ** 2 : Math.min(width, height) >= minSize;
        }

        return controls
            .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
            .filter((control) => !isLargeEnough(control))
            .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`);
    }, MIN_TOUCH_SIZE);
}
