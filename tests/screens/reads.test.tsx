import { screen } from "@testing-library/react-native";

import { createFinishedBook, createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pickDate, pressButton, pressControl, tapStars } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice, TODAY } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

test("acceptance 5: a finished re-read is listed beside the first read and sets the book's rating", async () => {
    const { book } = await createFinishedBook(device.database, {}, { rating: 4 });
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Start a re-read");
    await pressButton("Start");
    await pressButton("Status: Reading");
    await chooseAction("Finished");
    await tapStars("Rating", 5);
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Book rating: 5 of 5 stars" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^First read, Finished.*4 of 5 stars/ })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Second read, Finished.*5 of 5 stars/ })).toBeOnTheScreen();
});

test("stores the narration rating and review of a finished audiobook", async () => {
    const { book } = await createReadingBook(device.database, { format: "audio" });
    await renderApp(device, `/book/${book.id}/finish`);

    await tapStars("Narration", 3.5);
    await enterText("Review", "Beautifully read.");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([
        { outcome: "finished", finishedAt: TODAY, narrationRating: 3.5, review: "Beautifully read." },
    ]);
});

test("logs the remaining pages by default when the read has sessions", async () => {
    const { book, ids } = await createReadingBook(device.database);
    await createRecord(device.database, "session", { ...ids, toPos: 350 });
    await renderApp(device, `/book/${book.id}/finish`);

    expect(await screen.findByRole("switch", { name: "Log the remaining 50 pages" })).toBeChecked();
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "session")).toMatchObject([{}, { fromPos: 350, toPos: 400 }]);
});

test("logs no pages by default when the read has no sessions", async () => {
    const { book } = await createReadingBook(device.database);
    await renderApp(device, `/book/${book.id}/finish`);

    await pressButton("Save");

    expect(await listLiveRecords(device.database, "session")).toEqual([]);
});

test.each(["/", "/book/book"])("finishes a read from %s on the day it reached its last page", async (url) => {
    const { ids } = await createReadingBook(device.database, { id: "book" });
    await createRecord(device.database, "session", { ...ids, date: "2026-06-10", toPos: 400 });
    await renderApp(device, url);

    await pressButton("Mark as finished: Middlemarch");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([{ finishedAt: "2026-06-10" }]);
});

describe("a book with no length, read to page 180", () => {
    beforeEach(async () => {
        const { ids } = await createReadingBook(device.database, { id: "book", pageCount: null });
        await createRecord(device.database, "session", { ...ids, toPos: 180 });
    });

    async function addPageCount(text) {
        await pressButton("Add the page count");
        await enterText("Pages", text);
        await pressButton("Save length");
    }

    test("takes its page count on its own screen", async () => {
        await renderApp(device, "/book/book");

        await addPageCount("300");

        expect(await screen.findByText("120 pages left")).toBeOnTheScreen();
    });

    test("logs its remaining pages once the Finish form has its page count", async () => {
        await renderApp(device, "/book/book/finish");

        await addPageCount("300");
        await screen.findByRole("switch", { name: "Log the remaining 120 pages" });
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "session")).toMatchObject([{}, { fromPos: 180, toPos: 300 }]);
    });
});

test("shows the page at which an unfinished read stopped", async () => {
    const { book, ids } = await createReadingBook(device.database, { status: "dnf" }, { outcome: "dnf" });
    await createRecord(device.database, "session", { ...ids, toPos: 30 });

    await renderApp(device, `/book/${book.id}`);

    expect(await screen.findByText("Stopped, date unknown · page 30 · print")).toBeOnTheScreen();
});

test("accepts a finish date that is only a year", async () => {
    const book = await createRecord(device.database, "book");
    await renderApp(device, `/book/${book.id}/finish`);

    await pressButton("Finished, Today");
    await chooseAction("Only the month or year");
    await enterText("Year", "2019");
    await pressButton("Done");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([{ finishedAt: "2019" }]);
});

test("refuses a finish date before the start date", async () => {
    const { book } = await createReadingBook(device.database, {}, { startedAt: "2026-06-10" });
    await renderApp(device, `/book/${book.id}/finish`);

    await pressButton("Finished, Today");
    await pickDate(() => chooseAction("Choose a day"), "2026-06-01");
    await pressButton("Save");

    expect(await screen.findByText("This is before you started.")).toBeOnTheScreen();
});

test("clears the date error when the start date is corrected", async () => {
    const { book } = await createReadingBook(device.database, {}, { startedAt: TODAY });
    await renderApp(device, `/book/${book.id}/finish?date=2026-06-01`);
    await pressButton("Save");
    await screen.findByText("This is before you started.");

    await pressButton("Started, Today");
    await chooseAction("I don't remember");

    expect(screen.queryByText("This is before you started.")).toBeNull();
});

test("asks before discarding a typed review", async () => {
    const { book } = await createReadingBook(device.database);
    await renderApp(device, `/book/${book.id}`);
    await pressButton(/^First read/);

    await enterText("Review", "Half a thought");
    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Review")).toHaveDisplayValue("Half a thought");
});

test("starts a read part-way through without a session", async () => {
    const book = await createRecord(device.database, "book", { pageCount: 400 });
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Start reading");
    await enterText("Already part-way through", "120");
    await pressButton("Start");

    expect(await screen.findByText("Page 120")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "session")).toEqual([]);
});

test("changes the book's status when its only read becomes unfinished", async () => {
    const { book } = await createFinishedBook(device.database);
    await renderApp(device, `/book/${book.id}`);

    await pressButton(/^First read/);
    await pressControl("radio", "Did not finish");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Status: Did not finish" })).toBeOnTheScreen();
});

test("restores a deleted read with Undo", async () => {
    const { book } = await createFinishedBook(device.database, {}, { rating: 4 });
    await renderApp(device, `/book/${book.id}`);

    await pressButton(/^First read/);
    await pressButton("Delete this read");
    await screen.findByRole("button", { name: "Status: Want to read" });
    await pressButton("Undo");

    expect(await screen.findByRole("button", { name: "Book rating: 4 of 5 stars" })).toBeOnTheScreen();
});

test("returns from Finish to the book's existing screen", async () => {
    await createReadingBook(device.database);
    await renderApp(device);
    await pressButton(/^Middlemarch, /);
    await pressButton("Status: Reading");
    await chooseAction("Finished");
    await tapStars("Rating", 4);

    await pressButton("Save");
    await pressButton("Back");

    expect(screen).toHavePathname("/");
});

test("offers the card of a book that was just finished", async () => {
    const { book } = await createFinishedBook(device.database, {}, { startedAt: "2026-06-13", finishedAt: TODAY });
    await renderApp(device, `/book/${book.id}`);

    expect(await screen.findByText("400 pages in 5 days")).toBeOnTheScreen();
    await pressButton("Share");

    expect(screen).toHavePathname("/share");
});

test("does not call a book that was finished months ago just finished", async () => {
    const { book } = await createFinishedBook(device.database);

    await renderApp(device, `/book/${book.id}`);

    expect(screen.queryByText("Just finished")).not.toBeOnTheScreen();
});

describe("a closed read with sessions", () => {
    async function openClosedBook(outcome) {
        const { book, ids } = await createFinishedBook(device.database, { status: outcome }, { outcome });
        await createRecord(device.database, "session", { ...ids, date: "2026-03-01", toPos: 120 });
        await renderApp(device, `/book/${book.id}`);
    }

    test("continues from the page at which it was stopped", async () => {
        await openClosedBook("dnf");

        await pressButton("Start reading");
        await chooseAction("Continue from page 120");

        expect(await screen.findByText("280 pages left")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Status: Reading" })).toBeOnTheScreen();
    });

    test("reopens after it was finished by mistake", async () => {
        await openClosedBook("finished");

        await pressButton("Status: Finished");
        await chooseAction("Reading");
        await chooseAction("I haven't finished yet");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([
            { outcome: "in_progress", finishedAt: null },
        ]);
    });

    test("stays closed when the reader starts a new read", async () => {
        await openClosedBook("finished");

        await pressButton("Status: Finished");
        await chooseAction("Reading");
        await chooseAction("Start a new read");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([
            { outcome: "finished" },
            { outcome: "in_progress" },
        ]);
    });
});
