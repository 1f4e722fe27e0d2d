import { fireEvent, screen, within } from "@testing-library/react-native";

import { createFinishedBook } from "@tests/support/factories";
import { pressButton } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

function findButton(name) {
    return screen.findByRole("button", { name });
}

describe("the bar chart", () => {
    const COLUMN_WIDTH = 25;

    /** Renders 2026 with one book finished in March and two in May, and returns the chart of its months. */
    async function renderMonthChart(columnWidth = COLUMN_WIDTH) {
        await createFinishedBook(device.database);
        await createFinishedBook(device.database, { title: "Emma" }, { finishedAt: "2026-05-04" });
        await createFinishedBook(device.database, { title: "Persuasion" }, { finishedAt: "2026-05-20" });
        await renderApp(device, "/insights");
        const chart = await screen.findByRole("adjustable", { name: "Books by month" });
        fireEvent(chart, "layout", { nativeEvent: { layout: { width: 12 * columnWidth } } });
        return chart;
    }

    function createTouchEvent(barIndex, pageY = 0) {
        const locationX = (barIndex + 0.5) * COLUMN_WIDTH;
        return { nativeEvent: { locationX, pageX: locationX + 31, pageY } };
    }

    function runAccessibilityAction(chart, actionName) {
        fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } });
    }

    function tapBar(chart, barIndex) {
        fireEvent(chart, "responderGrant", createTouchEvent(barIndex));
        fireEvent(chart, "responderRelease", createTouchEvent(barIndex));
    }

    test("selects the tallest bar at first", async () => {
        const chart = await renderMonthChart();

        expect(chart).toHaveAccessibilityValue({ text: "May 2026, 2 books" });
    });

    test("lists the books of a tapped bar from the row below it", async () => {
        const chart = await renderMonthChart();

        tapBar(chart, 2);
        await pressButton("March 2026, 1 book");

        expect(await findButton(/^Middlemarch, /)).toBeOnTheScreen();
    });

    test("follows a horizontal drag", async () => {
        const chart = await renderMonthChart();

        fireEvent(chart, "responderGrant", createTouchEvent(0));
        fireEvent(chart, "responderMove", createTouchEvent(2));

        expect(chart).toHaveAccessibilityValue({ text: "March 2026, 1 book" });
    });

    test("keeps its selection during a vertical drag", async () => {
        const chart = await renderMonthChart();

        fireEvent(chart, "responderGrant", createTouchEvent(0));
        fireEvent(chart, "responderMove", createTouchEvent(1, 80));

        expect(chart).toHaveAccessibilityValue({ text: "May 2026, 2 books" });
    });

    test.each([
        ["increment", "June 2026, 0 books"],
        ["decrement", "April 2026, 0 books"],
    ])("moves by one bar on a screen reader's %s", async (actionName, expectedText) => {
        const chart = await renderMonthChart();

        runAccessibilityAction(chart, actionName);

        expect(chart).toHaveAccessibilityValue({ text: expectedText });
    });

    test("stops at the last bar", async () => {
        const chart = await renderMonthChart();
        tapBar(chart, 11);

        runAccessibilityAction(chart, "increment");

        expect(chart).toHaveAccessibilityValue({ text: "December 2026, 0 books" });
    });

    test("hides the axis labels that would overlap", async () => {
        const chart = await renderMonthChart(8);

        expect(within(chart).getByText("N", { includeHiddenElements: true })).toHaveStyle({ opacity: 0 });
        expect(within(chart).getByText("D", { includeHiddenElements: true })).not.toHaveStyle({ opacity: 0 });
    });
});
