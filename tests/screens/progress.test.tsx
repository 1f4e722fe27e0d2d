import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pickDate, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements, TODAY } from "@tests/support/test-device";

const MINUTE_MS = 60_000;

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

async function openHome(bookFields = {}, sessions = []) {
    const { ids } = await createReadingBook(device.database, bookFields);
    for (const session of sessions) {
        await createRecord(device.database, "session", { ...ids, ...session });
    }
    await renderApp(device);
}

async function openLogProgress(bookFields = {}, sessions = []) {
    await openHome(bookFields, sessions);
    await pressButton("Log progress in Middlemarch");
}

async function savePage(page) {
    await enterText("Page number", page);
    await pressButton("Save");
}

function listSessions() {
    return listLiveRecords(device.database, "session");
}

describe("Log Progress", () => {
    test("logs a page with one tap, the number and Save", async () => {
        await openLogProgress();
        await savePage("120");

        expect(await screen.findByText("Page 120 of 400")).toBeOnTheScreen();
    });

    test("converts a percentage to a page after asking for the length", async () => {
        await openLogProgress({ pageCount: null });

        await pressControl("radio", "%");
        await enterText("Pages", "300");
        await pressButton("Save length");
        await enterText("Percent", "50");
        await pressButton("Save");

        expect(await screen.findByText("Page 150 of 300")).toBeOnTheScreen();
    });

    test("opens in percentages after they were last chosen", async () => {
        await openLogProgress({ format: "ebook" });
        await pressControl("radio", "%");
        await restartApp(device);

        await pressButton("Log progress in Middlemarch");

        expect(await screen.findByLabelText("Percent")).toBeOnTheScreen();
    });

    test("keeps pages for print after percentages were chosen for an ebook", async () => {
        await createReadingBook(device.database, { title: "Romola" });
        await openLogProgress({ format: "ebook" });
        await pressControl("radio", "%");
        await pressButton("Close");

        await pressButton("Log progress in Romola");

        expect(await screen.findByLabelText("Page number")).toBeOnTheScreen();
    });

    test("sets the starting point of an imported read without logging a session", async () => {
        await openLogProgress();

        await enterText("Page number", "300");
        await pressButton("Start counting from here instead");

        expect(await screen.findByText("Page 300 of 400")).toBeOnTheScreen();
        expect(await listSessions()).toEqual([]);
    });

    test("offers to move a starting point that is past the entry", async () => {
        await openLogProgress();
        await enterText("Page number", "310");
        await pressButton("Start counting from here instead");

        await pressButton("Log progress in Middlemarch");
        await savePage("130");
        await chooseAction("Start counting from here");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([{ startPos: 130 }]);
    });

    test("converts time left to an audio position", async () => {
        await openLogProgress({ format: "audio", runtimeMinutes: 600 });

        await pressControl("radio", "Left");
        await enterText("Hours", "2");
        await enterText("Minutes", "30");
        await pressButton("Save");

        expect(await screen.findByText("7h 30m of 10h")).toBeOnTheScreen();
    });

    test("refuses a page past the end and keeps what was typed", async () => {
        await openLogProgress();
        await savePage("450");

        expect(screen.getByRole("alert")).toHaveTextContent("This book is only 400 pages long.");
        expect(screen.getByLabelText("Page number")).toHaveDisplayValue("450");
    });

    test("announces a refused page to screen readers", async () => {
        await openLogProgress({ pageCount: 320 });
        await enterText("Page number", "450");

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            "This book is only 320 pages long.",
        );
    });

    test("accepts that page once the length is corrected", async () => {
        await openLogProgress();
        await enterText("Page number", "450");

        await pressButton("Change the book's length");
        await enterText("Pages", "500");
        await pressButton("Save length");
        await pressButton("Save");

        expect(await screen.findByText("Page 450 of 500")).toBeOnTheScreen();
    });

    test("back-dates an entry", async () => {
        await openLogProgress();

        await pickDate(() => pressButton("Another day"), "2026-06-02");
        await savePage("30");

        expect(await listSessions()).toMatchObject([{ date: "2026-06-02", toPos: 30 }]);
    });

    test("fixes a typo from the same day in place", async () => {
        await openLogProgress({}, [{ toPos: 310 }]);

        await savePage("130");
        await pressButton("Fix that entry");

        expect(await listSessions()).toMatchObject([{ fromPos: 0, toPos: 130 }]);
    });

    test("fixes an earlier day's typo and logs today's pages", async () => {
        await openLogProgress({}, [{ date: "2026-06-16", toPos: 310 }]);

        await savePage("150");
        await enterText("It should have been page", "130");
        await pressButton("Fix that entry");

        expect(await listSessions()).toMatchObject([{ toPos: 130 }, { date: TODAY, fromPos: 130, toPos: 150 }]);
    });

    test("keeps both entries when the reader went back", async () => {
        await openLogProgress({}, [{ toPos: 310 }]);

        await savePage("130");
        await pressButton("I went back");

        expect(await listSessions()).toMatchObject([{ toPos: 310 }, { fromPos: 310, toPos: 130 }]);
    });

    test("offers to finish the book at its last page", async () => {
        await openLogProgress();

        await savePage("400");
        await pressButton("Mark as finished");
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([
            { outcome: "finished", finishedAt: TODAY },
        ]);
    });

    test("shows the book after it is finished from Home", async () => {
        await openLogProgress();

        await savePage("400");
        await pressButton("Mark as finished");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: "Status: Finished" })).toBeOnTheScreen();
    });

    test("saves a thought as a note at the logged page", async () => {
        await openLogProgress();

        await enterText("Add a thought", "Poor Dorothea.");
        await savePage("88");

        expect(await listLiveRecords(device.database, "note")).toMatchObject([
            { text: "Poor Dorothea.", position: 88 },
        ]);
    });

    test("reports a failed write and changes nothing", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        await openLogProgress();
        failStatements(device, /insert into "notes"/);

        await enterText("Add a thought", "Poor Dorothea.");
        await savePage("88");

        expect(await screen.findByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
        expect(screen.getByLabelText("Add a thought")).toHaveDisplayValue("Poor Dorothea.");
        expect(await listSessions()).toEqual([]);
    });
});

describe("Sessions", () => {
    async function openSession() {
        await openHome({}, [{ toPos: 50 }]);
        await pressButton(/^Middlemarch, /);
        await pressButton("Sessions");
        await pressButton(/^Today, To page 50/);
    }

    test("edits a session", async () => {
        await openSession();
        await savePage("60");

        expect(await screen.findByText("To page 60")).toBeOnTheScreen();
    });

    test("restores a deleted session with Undo", async () => {
        await openSession();

        await pressButton("Delete session");
        await screen.findByText("No sessions");
        await pressButton("Undo");

        expect(await screen.findByText("To page 50")).toBeOnTheScreen();
    });
});

describe("Home", () => {
    const THREE_DAYS = [14, 15, 16].map((day, index) => ({ date: `2026-06-${day}`, toPos: 20 * (index + 1) }));

    test("estimates the days left from the recent pace", async () => {
        await openHome({}, THREE_DAYS);

        expect(await screen.findByText("George Eliot · about 17 days left")).toBeOnTheScreen();
    });

    test("marks an audiobook that has no estimate yet", async () => {
        await openHome({ format: "audio" });

        expect(await screen.findByText("George Eliot · audio")).toBeOnTheScreen();
    });

    test("resets the streak at midnight after a missed day", async () => {
        await openHome({}, THREE_DAYS);
        await screen.findByText("3-day streak");

        device.clock.advanceTime(12 * 60 * MINUTE_MS);
        await advanceTimers(12 * 60 * MINUTE_MS);

        expect(await screen.findByText("This week")).toBeOnTheScreen();
    });
});
