import type { Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "../../src/styles/layout";

const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "slider"];
// A switch is omitted, because its whole row is the target.
const CONTROL_ELEMENTS = ["button", "a", "textarea", "input:not([role=switch])"];
const CONTROL_SELECTOR = [...CONTROL_ELEMENTS, ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join(", ");

/** Returns the label and layout size of each accessible control whose width or height is under MIN_TOUCH_SIZE. */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
    return page.locator(CONTROL_SELECTOR).evaluateAll(
        (controls: HTMLElement[], minSize) =>
            controls
                .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
                .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
                .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
        MIN_TOUCH_SIZE,
    );
}
