import { screen } from "@testing-library/react-native";

import { changeBookStatuses } from "@/storage/book-status-storage";
import { createFinishedBook, createReadingBook, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp, restartApp } from "@tests/support/render-app";
import { createSessions } from "@tests/support/sessions";
import { createTestClock, createTestDevice, failStatements } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

function findButton(name) {
    return screen.findByRole("button", { name });
}

async function logListeningPosition(hours, minutes) {
    await pressButton("Log progress in Middlemarch");
    await enterText("Hours", hours);
    await enterText("Minutes", minutes);
    await pressButton("Save");
}

describe("Stats", () => {
    test("acceptance 2: logging 1h30 and then 3h00 shows 3.0 hours listened", async () => {
        await createReadingBook(device.database, { format: "audio", runtimeMinutes: 600 });
        await renderApp(device);

        await logListeningPosition("1", "30");
        await logListeningPosition("3", "0");
        await pressControl(/button|tab/, "Insights");

        expect(await findButton("3.0 hours listened")).toBeOnTheScreen();
    });

    test("acceptance 5: the year count includes a book and its re-read", async () => {
        const { book } = await createFinishedBook(device.database, {}, { rating: 4 });
        await device.database.write((transaction) => changeBookStatuses(transaction, [book.id], "reading"));
        await renderApp(device, `/book/${book.id}/finish`);

        await pressButton("Save");
        await restartApp(device, "/insights");

        expect(await findButton("2 books finished")).toBeOnTheScreen();
    });

    test("offers to add or import books in an empty library", async () => {
        await renderApp(device, "/insights");

        expect(await findButton("Add a book")).toBeOnTheScreen();
        expect(await findButton("Import your history")).toBeOnTheScreen();
    });

    test("leads with book lengths when the period has no sessions", async () => {
        await createFinishedBook(device.database);
        await renderApp(device, "/insights");

        expect(await findButton("400 pages in books finished without a log")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "0 pages" })).toBeNull();
    });

    test("keeps book lengths apart from logged pages", async () => {
        await createFinishedBook(device.database);
        const { ids } = await createReadingBook(device.database, { title: "Emma" });
        await createSessions(device.database, ids, { "2026-06-01": 30 });
        await renderApp(device, "/insights");

        expect(await findButton("30 pages")).toBeOnTheScreen();
        expect(await findButton("400 pages in books finished without a log")).toBeOnTheScreen();
    });

    test("opens on All time when every finished book is undated", async () => {
        await createFinishedBook(device.database, {}, { finishedAt: null });
        await renderApp(device, "/insights");

        expect(await findButton("All time, change period")).toBeOnTheScreen();
        expect(await findButton("1 book finished")).toBeOnTheScreen();
    });

    test("says how many undated books a year leaves out, and lists them", async () => {
        await createFinishedBook(device.database);
        await createFinishedBook(device.database, { title: "Emma" }, { finishedAt: null });
        await renderApp(device, "/insights");

        await pressButton("1 book finished with no date, counted in All time only");

        expect(await findButton(/^Emma, .*Date unknown/)).toBeOnTheScreen();
    });

    test("offers last year's recap in January", async () => {
        device = await createTestDevice({ services: { clock: createTestClock(new Date(2027, 0, 9).getTime()) } });
        await createFinishedBook(device.database);
        await createFinishedBook(device.database, { title: "Emma" }, { finishedAt: "2027-01-02" });
        await renderApp(device, "/insights");

        await pressButton("Look back at 2026, 1 book finished");

        expect(await findButton("March 2026, 1 book")).toBeOnTheScreen();
    });

    test("shows the year chosen in the picker", async () => {
        await createFinishedBook(device.database, {}, { finishedAt: "2019-05-01" });
        await renderApp(device, "/insights");

        await pressButton("All time, change period");
        await chooseAction("2019");

        expect(await findButton("May 2019, 1 book")).toBeOnTheScreen();
    });

    test.each([
        "May 2026, 1 book",
        "Romance, 1 book",
        "slow burn, 1 book",
        "Juliet Stevenson, 10.0 hours, narration: 4.5 of 5 stars",
        "Jane Austen, 1 book",
        "Audiobook, 1 book",
        "funny, 1 book",
        "Fast, 1 book",
        "4 stars, 1 book",
    ])("lists only the book behind %s", async (name) => {
        await createFinishedBook(device.database);
        await createFinishedBook(
            device.database,
            {
                title: "Emma",
                authors: ["Jane Austen"],
                narrators: ["Juliet Stevenson"],
                format: "audio",
                runtimeMinutes: 600,
                genres: ["Romance"],
                tropes: ["slow burn"],
                moods: ["funny"],
                pace: "fast",
            },
            { finishedAt: "2026-05-04", rating: 4.25, narrationRating: 4.5 },
        );
        await renderApp(device, "/insights");

        await pressButton(name);

        expect(await findButton(/^Emma, /)).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /^Middlemarch/ })).toBeNull();
    });

    test("lists the books of a tag that contains URL syntax", async () => {
        await createFinishedBook(device.database, { tropes: ["100% m/m & more? #1"] });
        await renderApp(device, "/insights");

        await pressButton("100% m/m & more? #1, 1 book");

        expect(await findButton(/^Middlemarch, /)).toBeOnTheScreen();
    });

    test("returns to Insights from a malformed list address", async () => {
        await renderApp(device, "/reads?period=soon&kind=finished");

        expect(screen).toHavePathname("/insights");
    });

    test("opens the Year in Books card for the period shown", async () => {
        await createFinishedBook(device.database);
        await renderApp(device, "/insights");

        await pressButton("Your Year in Books, Ready to share");

        expect(screen).toHavePathnameWithParams("/share?card=year&year=2026");
    });

    test("loads again after a failure", async () => {
        await createFinishedBook(device.database);
        const failure = failStatements(device, /book_tags/);
        await renderApp(device, "/insights");
        await screen.findByText("This didn't load");

        failure.mockRestore();
        await pressButton("Try again");

        expect(await findButton("1 book finished")).toBeOnTheScreen();
    });
});

describe("the yearly goal", () => {
    async function saveGoal(text) {
        await createFinishedBook(device.database);
        await renderApp(device, "/insights");
        await pressButton("Set a goal");
        await enterText("Books to finish", text);
        await pressButton("Save goal");
    }

    test("is stored under the year's fixed id", async () => {
        await saveGoal("12");

        expect(await findButton("Goal of 12")).toBeOnTheScreen();
        expect(await listLiveRecords(device.database, "goal")).toMatchObject([
            { id: "goal-2026", targetBookCount: 12 },
        ]);
    });

    test("says when it is met", async () => {
        await saveGoal("1");

        expect(await findButton("Goal of 1 met")).toBeOnTheScreen();
    });

    test("refuses a fraction", async () => {
        await saveGoal("2.5");

        expect(await screen.findByText("Enter a whole number from 1 to 9999.")).toBeOnTheScreen();
    });

    test("can be removed", async () => {
        await saveGoal("12");

        await pressButton("Goal of 12");
        await pressButton("Remove goal");

        expect(await findButton("Set a goal")).toBeOnTheScreen();
    });
});
