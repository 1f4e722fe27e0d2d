import { act, screen } from "@testing-library/react-native";

import { createCoverJpeg } from "@/services/cover-image";
import { deletePhoto, pickPhoto } from "@/services/photo-picker";
import { recognizeTextLines } from "@/services/text-recognizer";
import { updateRecord } from "@/storage/record-writes";
import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl, tapStars } from "@tests/support/interactions";
import { renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements, TODAY } from "@tests/support/test-device";

jest.mock("@/services/cover-image", () => ({ createCoverJpeg: jest.fn() }));
jest.mock("@/services/photo-picker", () => ({ pickPhoto: jest.fn(), deletePhoto: jest.fn() }));
jest.mock("@/services/text-recognizer", () => ({ IS_TEXT_RECOGNITION_AVAILABLE: true, recognizeTextLines: jest.fn() }));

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

describe("the cover", () => {
    const PHOTO = { uri: "file:///cache/photo.jpg", width: 3000, height: 4000 };
    const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

    beforeEach(async () => {
        jest.mocked(pickPhoto).mockResolvedValue({ status: "picked", photo: PHOTO });
        jest.mocked(deletePhoto).mockClear();
        jest.mocked(createCoverJpeg).mockResolvedValue(JPEG_BYTES);
        jest.mocked(recognizeTextLines).mockResolvedValue(["THE MILL", "ON THE FLOSS", "GEORGE ELIOT"]);
        await renderApp(device, "/add/manual");
    });

    test("is stored from Photos", async () => {
        await enterText("Title", "Piranesi");

        await pressButton("Choose from Photos");
        await pressButton("Save");

        const [{ coverLocalPath }] = await listBooks();
        expect(await device.services.coverStore.readCover(coverLocalPath)).toEqual(JPEG_BYTES);
    });

    test("disables Save until it is stored", async () => {
        jest.mocked(createCoverJpeg).mockReturnValue(new Promise(jest.fn()));

        await pressButton("Choose from Photos");

        expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    });

    test("can be removed", async () => {
        await enterText("Title", "Piranesi");
        await pressButton("Choose from Photos");

        await pressButton("Remove cover");
        await pressButton("Save");

        expect(await listBooks()).toMatchObject([{ coverHash: null, coverLocalPath: null }]);
    });

    test("offers its recognized lines for the title and the authors", async () => {
        await pressButton("Photograph the cover");

        await pressButton("THE MILL");
        await pressButton("ON THE FLOSS");
        await pressControl("radio", "Into Authors");
        await pressButton("GEORGE ELIOT");

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("The Mill on the Floss");
        expect(screen.getByLabelText("Authors")).toHaveDisplayValue("George Eliot");
    });

    test("leaves no temporary photo behind", async () => {
        await pressButton("Photograph the cover");

        expect(deletePhoto).toHaveBeenCalledWith(PHOTO.uri);
    });

    test("with no text says to try more light", async () => {
        jest.mocked(recognizeTextLines).mockResolvedValue([]);

        await pressButton("Photograph the cover");

        expect(screen.getByText("No text found, try more light.")).toBeOnTheScreen();
    });

    test("stays set when recognition fails", async () => {
        jest.mocked(recognizeTextLines).mockRejectedValue(new Error("Recognizer unavailable"));

        await pressButton("Photograph the cover");

        expect(await screen.findByText("The cover is set, but its text couldn't be read.")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Remove cover" })).toBeOnTheScreen();
    });

    test("offers Settings when the camera is denied", async () => {
        jest.mocked(pickPhoto).mockResolvedValue({ status: "denied" });

        await pressButton("Photograph the cover");

        expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    });
});
