import { act, screen } from "@testing-library/react-native";

import { updateRecord } from "@/storage/record-writes";
import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl, tapStars } from "@tests/support/interactions";
import { renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements, TODAY } from "@tests/support/test-device";

let device;

const listBooks = () => listLiveRecords(device.database, "book");

beforeEach(async () => {
    device = await createTestDevice();
});

describe("adding", () => {
    test("acceptance 1: a book added on a fresh install persists, with no network call", async () => {
        const serverTransport = { baseUrl: "http://deckle.test", fetch: jest.fn(), openSocket: jest.fn() };
        const globalFetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));
        device = await createTestDevice({ settings: { isOnboarded: false }, services: { serverTransport } });
        await renderApp(device);

        for (const name of ["Continue", "Start fresh", "Add a book", "Add manually"]) {
            await pressButton(name);
        }
        await enterText("Title", "Piranesi");
        await enterText("Authors", "Susanna Clarke");
        await pressButton("Save");
        await restartApp(device);

        expect(await screen.findByRole("button", { name: "Piranesi, Susanna Clarke" })).toBeOnTheScreen();
        expect(serverTransport.fetch).not.toHaveBeenCalled();
        expect(serverTransport.openSocket).not.toHaveBeenCalled();
        expect(globalFetch).not.toHaveBeenCalled();
    });

    test("opens the saved book, from which Back skips the form and the search", async () => {
        await renderApp(device);
        await pressButton("Add a book");
        await pressButton("Add manually");
        await enterText("Title", "Piranesi");

        await pressButton("Save");
        expect(screen).toHavePathname(`/book/${(await listBooks())[0].id}`);
        await pressButton("Back");

        expect(screen).toHavePathname("/");
    });

    test("asks for a missing title and keeps what was typed", async () => {
        await renderApp(device, "/add/manual");
        await enterText("Authors", "Susanna Clarke");

        await pressButton("Save");

        expect(screen.getByText("Enter the book's title.")).toBeOnTheScreen();
        expect(screen.getByLabelText("Authors")).toHaveDisplayValue("Susanna Clarke");
    });

    test("expands a collapsed group that has an error", async () => {
        await renderApp(device, "/add/manual?title=Piranesi");
        await pressButton("Series and edition");
        await enterText("ISBN", "12345");
        await pressButton("Series and edition");

        await pressButton("Save");

        expect(screen.getByText("That isn't a valid ISBN. Check the digits.")).toBeOnTheScreen();
    });

    test("stores an audiobook's runtime and narrators", async () => {
        await renderApp(device, "/add/manual?title=Piranesi");

        await pressControl("radio", "Audiobook");
        await enterText("Runtime, hours", "6");
        await enterText("Runtime, minutes", "58");
        await enterText("Narrators", "Chiwetel Ejiofor");
        await pressButton("Save");

        expect(await listBooks()).toMatchObject([
            { format: "audio", runtimeMinutes: 418, narrators: ["Chiwetel Ejiofor"] },
        ]);
    });

    test("stores tags, heat, pace and shelves", async () => {
        const shelf = await createRecord(device.database, "shelf");
        await renderApp(device, "/add/manual?title=Piranesi");

        await pressButton("Tags and shelves");
        await pressButton("Add Fantasy");
        await enterText("Add a trope", "endless house");
        await pressControl("radio", /^Clean/);
        await pressControl("radio", "Slow");
        await pressControl("checkbox", "Book club");
        await pressButton("Save");

        expect(await listBooks()).toMatchObject([
            { genres: ["Fantasy"], tropes: ["endless house"], heat: "clean", pace: "slow", shelfIds: [shelf.id] },
        ]);
    });

    test("stores the date and rating of a book that is already finished", async () => {
        await renderApp(device, "/add/manual?title=Piranesi");

        await pressControl("radio", "Finished");
        await pressButton("Finished, Unknown");
        await chooseAction("Today");
        await tapStars("Rating", 4.5);
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([
            { outcome: "finished", finishedAt: TODAY, rating: 4.5 },
        ]);
    });

    test("Save and add another empties the form and keeps the status", async () => {
        await renderApp(device, "/add/manual?title=Piranesi");
        await pressControl("radio", "Finished");

        await pressButton("Save and add another");

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
        expect(screen.getByRole("radio", { name: "Finished" })).toBeChecked();
        expect(await listBooks()).toMatchObject([{ title: "Piranesi" }]);
    });

    test.each([
        ["Open this book", 1],
        ["Add it anyway", 2],
    ])("answering a likely duplicate with %s leaves %i in the library", async (answer, expectedBookCount) => {
        await createRecord(device.database, "book");
        await renderApp(device, "/add/manual");
        await enterText("Title", "middlemarch");
        await pressButton("Save");

        await pressButton(answer);

        const books = await listBooks();
        expect(books).toHaveLength(expectedBookCount);
        expect(screen).toHavePathname(`/book/${books.at(-1).id}`);
    });

    test("asks before discarding typed text", async () => {
        await renderApp(device, "/add");
        await pressButton("Add manually");
        await enterText("Title", "Piranesi");

        await pressButton("Back");

        expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
        expect(screen).toHavePathname("/add/manual");
    });

    test("goes to Home after discarding a form that was opened from a link", async () => {
        await renderApp(device, "/add/manual");
        await enterText("Title", "Piranesi");
        await pressButton("Back");

        await pressButton("Discard");

        expect(screen).toHavePathname("/");
    });

    test("reports a failed write, and stores no part of the book", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        await renderApp(device, "/add/manual?title=Piranesi");
        await pressControl("radio", "Reading");
        failStatements(device, /insert into "reads"/);

        await pressButton("Save");

        expect(await screen.findByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
        expect(await listBooks()).toEqual([]);
    });
});

describe("editing", () => {
    test("keeps a field that changed elsewhere while the form was open", async () => {
        const { id } = await createRecord(device.database, "book");
        await renderApp(device, `/book/${id}/edit`);
        await enterText("Pages", "880");
        await act(() =>
            device.database.write((transaction) => updateRecord(transaction, "book", { id, heat: "clean" })),
        );

        await pressButton("Save");

        expect(await listBooks()).toMatchObject([{ pageCount: 880, heat: "clean" }]);
    });

    test("adds a genre to an untagged book from its own screen", async () => {
        const { id } = await createRecord(device.database, "book");
        await renderApp(device, `/book/${id}`);

        await pressButton("Add genres and tropes");
        await pressButton("Add Fantasy");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: "Fantasy" })).toBeOnTheScreen();
    });

    test("adds a trope to a book that has a genre from its own screen", async () => {
        const { id } = await createRecord(device.database, "book", { genres: ["Fantasy"] });
        await renderApp(device, `/book/${id}`);

        await pressButton("Edit tags");
        await pressButton("Add found family");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: "found family" })).toBeOnTheScreen();
    });

    test("says that a switch to audio applies to the next read", async () => {
        const { book, ids } = await createReadingBook(device.database);
        await createRecord(device.database, "session", ids);
        await renderApp(device, `/book/${book.id}/edit`);

        await pressControl("radio", "Audiobook");

        expect(screen.getByText(/Audiobook applies to your next read/)).toBeOnTheScreen();
    });

    test("refuses a length below the logged position", async () => {
        const { book, ids } = await createReadingBook(device.database);
        await createRecord(device.database, "session", { ...ids, toPos: 300 });
        await renderApp(device, `/book/${book.id}/edit`);

        await enterText("Pages", "250");
        await pressButton("Save");

        expect(screen.getByText(/You've already reached page 300/)).toBeOnTheScreen();
        expect(await listBooks()).toMatchObject([{ pageCount: 400 }]);
    });
});
