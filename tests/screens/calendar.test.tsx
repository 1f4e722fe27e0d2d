import { screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { Dimensions } from "react-native";

import { createFinishedBook, createReadingBook, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createSessions } from "@tests/support/sessions";
import { createTestDevice } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

function findButton(name) {
    return screen.findByRole("button", { name });
}

async function chooseBookForDay(dayName) {
    await pressButton(dayName);
    await pressButton("Log reading for this day");
    await pressButton(/^Middlemarch/);
}

async function savePage(page) {
    await enterText("Page number", page);
    await pressButton("Save");
}

describe("the month grid", () => {
    const defaultWindow = Dimensions.get("window");

    afterAll(() => Dimensions.set({ window: defaultWindow }));

    test.each([
        [320, -10],
        [390, 0],
    ])("at a window width of %i has a horizontal margin of %i", async (width, expectedMargin) => {
        Dimensions.set({ window: { ...defaultWindow, width } });
        await renderApp(device, "/insights?tab=calendar");

        expect(await screen.findByTestId("month-grid")).toHaveStyle({ marginHorizontal: expectedMargin });
    });
});

describe("Calendar", () => {
    afterEach(() => jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 2 }]));

    test("starts the week on the device's first weekday", async () => {
        jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 1 }]);
        await renderApp(device, "/insights?tab=calendar");

        const initials = await screen.findAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

        expect(initials.map((initial) => initial.props.children).join("")).toBe("SMTWTFS");
    });

    test("disables future days and months", async () => {
        await renderApp(device, "/insights?tab=calendar");

        expect(await findButton("Thursday, June 18")).toBeDisabled();
        expect(await findButton("Next month")).toBeDisabled();
    });

    test("shows a day's sessions when it is pressed", async () => {
        const { ids } = await createReadingBook(device.database);
        await createSessions(device.database, ids, { "2026-05-11": 10, "2026-05-12": 35 });
        await renderApp(device, "/insights?tab=calendar");

        await pressButton("Previous month");
        await pressButton("Tuesday, May 12, Middlemarch");

        expect(await findButton("To page 35, 25 pages")).toBeOnTheScreen();
    });

    test("logs a session on the pressed day", async () => {
        await createReadingBook(device.database);
        await renderApp(device, "/insights?tab=calendar");

        await chooseBookForDay("Wednesday, June 10");
        await savePage("42");
        await pressButton("Close");

        expect(await findButton("Wednesday, June 10, Middlemarch")).toBeOnTheScreen();
    });

    test("adds a day before a book's finish date to that read", async () => {
        const { read } = await createFinishedBook(device.database, {}, { finishedAt: "2026-06-12" });
        await renderApp(device, "/insights?tab=calendar");

        await chooseBookForDay("Wednesday, June 10");
        await savePage("42");

        expect(await listLiveRecords(device.database, "session")).toMatchObject([{ readId: read.id }]);
        expect(await listLiveRecords(device.database, "book")).toMatchObject([{ status: "finished" }]);
    });

    test("asks before a day after a book's finish date starts a re-read", async () => {
        await createFinishedBook(device.database);
        await renderApp(device, "/insights?tab=calendar");

        await chooseBookForDay("Wednesday, June 10");

        expect(await screen.findByText("Start a re-read?")).toBeOnTheScreen();
    });

    test("closes the day when reaching the end opens the finish screen", async () => {
        await createReadingBook(device.database);
        await renderApp(device, "/insights?tab=calendar");

        await chooseBookForDay("Wednesday, June 10");
        await savePage("400");
        await pressButton("Mark as finished");

        expect(await screen.findByRole("adjustable", { name: "Rating" })).toBeOnTheScreen();
    });

    test("marks the finish date of a book that has no sessions", async () => {
        await createFinishedBook(device.database, {}, { finishedAt: "2026-06-12" });
        await renderApp(device, "/insights?tab=calendar");

        await pressButton("Friday, June 12, finished a book");

        expect(await findButton("Middlemarch, George Eliot, Finished on this day")).toBeOnTheScreen();
    });

    test("shows unlogged book lengths in a month that also has logged pages", async () => {
        await createFinishedBook(device.database, {}, { finishedAt: "2026-06-12" });
        const { ids } = await createReadingBook(device.database, { title: "Emma" });
        await createSessions(device.database, ids, { "2026-06-01": 30 });
        await renderApp(device, "/insights?tab=calendar");

        expect(await findButton("30 pages")).toBeOnTheScreen();
        expect(await findButton("400 pages in books finished without a log")).toBeOnTheScreen();
    });

    test("opens the month picker on the month shown", async () => {
        await renderApp(device, "/insights?tab=calendar");

        await pressButton("June 2026, change month");

        expect(await screen.findByRole("checkbox", { name: "Jun" })).toBeChecked();
    });

    test("goes to the month chosen in the picker", async () => {
        await renderApp(device, "/insights?tab=calendar");

        await pressButton("June 2026, change month");
        await pressControl("checkbox", "Mar");
        await pressButton("Done");

        expect(await findButton("Sunday, March 1")).toBeOnTheScreen();
    });

    test("hides the prerendered month from screen readers", async () => {
        await renderApp(device, "/insights?tab=calendar");

        await screen.findByLabelText("Tuesday, May 12", { includeHiddenElements: true });

        expect(screen.queryByLabelText("Tuesday, May 12")).toBeNull();
    });

    test("shows a month's own totals after stepping away and back", async () => {
        await createReadingBook(device.database);
        await renderApp(device, "/insights?tab=calendar");
        await pressButton("Previous month");
        await chooseBookForDay("Tuesday, May 12");
        await savePage("42");
        await pressButton("Close");

        await pressButton("Next month");
        await pressButton("Previous month");

        expect(await findButton("42 pages")).toBeOnTheScreen();
    });

    test("shares the month shown", async () => {
        await renderApp(device, "/insights?tab=calendar");

        await pressButton("Previous month");
        await pressButton("Share this month");

        expect(screen).toHavePathnameWithParams("/share?card=calendar&month=2026-05");
    });
});
