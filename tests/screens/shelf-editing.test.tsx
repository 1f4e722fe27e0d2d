import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
    await createRecord(device.database, "shelf", { id: "club", name: "Book club" });
    await createRecord(device.database, "book", { id: "romola", title: "Romola", shelfIds: ["club"] });
    await createRecord(device.database, "book", { id: "bede", title: "Adam Bede" });
    await createRecord(device.database, "book", { id: "marner", title: "Silas Marner" });
});

async function listBookValues(field) {
    return (await listLiveRecords(device.database, "book")).map((book) => book[field]);
}

async function createShelf(name) {
    await pressButton("New shelf");
    await enterText("Shelf name", name);
    await pressButton("Create shelf");
}

async function chooseShelfOption(label) {
    await pressButton("Shelf options");
    await chooseAction(label);
}

describe("custom shelves", () => {
    beforeEach(() => renderApp(device, "/shelves"));

    test("lists a new shelf", async () => {
        await createShelf("Winter");

        expect(await screen.findByRole("button", { name: "Winter, 0 books" })).toBeOnTheScreen();
    });

    test("shows why a duplicate name is refused", async () => {
        await createShelf("BOOK CLUB");

        expect(await screen.findByText("You already have a shelf with this name.")).toBeOnTheScreen();
    });

    test("renames a shelf", async () => {
        await pressButton("Book club, 1 book");
        await chooseShelfOption("Rename shelf");
        await enterText("Shelf name", "Tuesday club");
        await pressButton("Save name");

        expect(await screen.findByRole("heading", { name: "Tuesday club" })).toBeOnTheScreen();
    });

    test("moves a shelf up", async () => {
        await createShelf("Winter");

        await pressButton("Reorder");
        await pressButton("Move Winter up");

        expect(await listLiveRecords(device.database, "shelf")).toMatchObject([
            { name: "Book club", sortOrder: 1 },
            { name: "Winter", sortOrder: 0 },
        ]);
    });

    test("keeps the books of a deleted shelf", async () => {
        await pressButton("Book club, 1 book");
        await chooseShelfOption("Delete shelf");

        expect(await screen.findByText("Make a shelf of your own")).toBeOnTheScreen();
        expect(await listBookValues("title")).toEqual(["Romola", "Adam Bede", "Silas Marner"]);
    });

    test("restores a deleted shelf with its books on Undo", async () => {
        await pressButton("Book club, 1 book");
        await chooseShelfOption("Delete shelf");
        await screen.findByText("Make a shelf of your own");

        await pressButton("Undo");

        expect(await screen.findByRole("button", { name: "Book club, 1 book" })).toBeOnTheScreen();
    });

    test("adds a book from the library to the open shelf", async () => {
        await pressButton("Book club, 1 book");
        await chooseShelfOption("Add from your library");
        await pressButton(/^Adam Bede, /);

        expect(await screen.findByRole("heading", { name: "2 books" })).toBeOnTheScreen();
    });
});

test("explains a link to a shelf that does not exist", async () => {
    await renderApp(device, "/shelves/unknown");

    expect(await screen.findByText("This shelf is gone")).toBeOnTheScreen();
});

describe("Book Detail", () => {
    beforeEach(() => renderApp(device, "/book/romola"));

    test("puts the book on a shelf created there", async () => {
        await pressButton("Change shelves");
        await createShelf("Winter");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: "Winter" })).toBeOnTheScreen();
    });

    test("opens a shelf that the book is on", async () => {
        await pressButton("Book club");

        expect(await screen.findByRole("heading", { name: "Book club" })).toBeOnTheScreen();
    });
});

test("gives no finish date to a book that was imported as Paused", async () => {
    await createReadingBook(device.database, { status: "paused" });
    await renderApp(device, "/shelves/paused");

    fireEvent(await screen.findByRole("button", { name: /^Middlemarch, / }), "longPress");
    await pressButton("Status");
    await chooseAction("Finished");
    await pressButton("Move 1 book");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([{ outcome: "finished", finishedAt: null }]);
});

describe("two books selected by a long press", () => {
    let addBackListener;

    beforeEach(async () => {
        await renderApp(device, "/shelves/want");
        addBackListener = jest.spyOn(BackHandler, "addEventListener");
        fireEvent(await screen.findByRole("button", { name: /^Romola, / }), "longPress");
        await pressControl("checkbox", /^Adam Bede, /);
    });

    test("sets their status", async () => {
        await pressButton("Status");
        await chooseAction("Finished");
        await pressButton("Move 2 books");

        expect(await listBookValues("status")).toEqual(["finished", "finished", "want"]);
    });

    test("creates no Read when the status change is cancelled", async () => {
        await pressButton("Status");
        await chooseAction("Finished");
        await pressButton("Cancel");

        expect(await listLiveRecords(device.database, "read")).toEqual([]);
    });

    test("keeps them selected when Select all adds the matches of a search", async () => {
        await enterText("Search this shelf", "marner");
        await pressButton("Select all");

        expect(await screen.findByText("3 selected")).toBeOnTheScreen();
    });

    test.each([
        ["Add to 2 books", [["club"], ["club"], []]],
        ["Remove from 2 books", [[], [], []]],
    ])("applies a shelf with %s", async (buttonName, expectedShelfIds) => {
        await pressButton("Shelf");
        await pressControl("checkbox", "Book club");
        await pressButton(buttonName);

        expect(await listBookValues("shelfIds")).toEqual(expectedShelfIds);
    });

    test.each([
        ["Genre", "genre"],
        ["Trope", "trope"],
    ])("gives them a %s", async (buttonName, kind) => {
        fireEvent.press(screen.getByLabelText(buttonName));
        await enterText(`Add a ${kind}`, "Pastoral");
        await pressButton("Add to 2 books");

        expect(await listBookValues(`${kind}s`)).toEqual([["Pastoral"], ["Pastoral"], []]);
    });

    async function setHeat(label) {
        fireEvent.press(screen.getByLabelText("Heat"));
        await chooseAction(label);
    }

    test("sets their heat", async () => {
        await setHeat("Mild");

        expect(await listBookValues("heat")).toEqual(["mild", "mild", null]);
    });

    test("reverts an edit on Undo", async () => {
        await setHeat("Mild");
        await pressButton("Undo");

        expect(await listBookValues("heat")).toEqual([null, null, null]);
    });

    test("hides the previous edit's toast when another action starts", async () => {
        await setHeat("Mild");
        await screen.findByText("2 books updated");

        await pressButton("Shelf");

        expect(screen.queryByText("2 books updated", { includeHiddenElements: true })).toBeNull();
    });

    test("deletes them", async () => {
        await pressButton("Delete");

        expect(await listBookValues("title")).toEqual(["Silas Marner"]);
    });

    test("lists them again when their deletion is undone", async () => {
        await pressButton("Delete");
        await screen.findByRole("heading", { name: "1 book" });

        await pressButton("Undo");

        expect(await screen.findByRole("heading", { name: "3 books" })).toBeOnTheScreen();
    });

    test("keeps the selection when a write fails", async () => {
        failStatements(device, /insert into "books"/);
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());

        await pressButton("Delete");

        expect(await screen.findByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
        expect(screen.getByText("2 selected")).toBeOnTheScreen();
    });

    if (Platform.OS === "android") {
        test("ends the selection on Android back", () => {
            const [, handleBackPress] = addBackListener.mock.lastCall;

            act(() => void handleBackPress());

            expect(screen.getByRole("heading", { name: "Want to read" })).toBeOnTheScreen();
        });

        test("leaves Android back to the screen that covers the selection", async () => {
            const [, handleBackPress] = addBackListener.mock.lastCall;

            await act(async () => router.navigate("/about"));

            expect(handleBackPress()).toBe(false);
        });
    }
});

test.each([
    ["/", "/shelves"],
    ["/shelves/want", "/shelves/want"],
])("a shelf reached through a book opened at %s goes back to %s", async (url, expectedPathname) => {
    await renderApp(device, url);
    await pressButton(/^Romola, /);
    await pressButton("Book club");
    await screen.findByRole("heading", { name: "Book club" });

    await pressButton("Back");

    expect(screen).toHavePathname(expectedPathname);
});
