import type { WheelEvent } from "react";

function isScrollable(element: Element): boolean {
    return element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === "auto";
}

/** On web, applies a wheel `event` over a screen's empty margin to the scroll view at the screen's center. */
export function forwardWheelEvent(event: WheelEvent): void {
    const screen = event.currentTarget;
    // With ctrlKey, the browser zooms the page.
    if (event.target !== screen || event.ctrlKey) {
        return;
    }
    const { x, y, width, height } = screen.getBoundingClientRect();
    const scrollView = document.elementsFromPoint(x + width / 2, y + height / 2).findLast(isScrollable);
    scrollView?.scrollBy(0, event.deltaY);
}
