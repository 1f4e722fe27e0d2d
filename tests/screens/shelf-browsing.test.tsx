import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { insertRecords } from "@/storage/record-writes";
import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements, TODAY } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

function createBook(title, fields) {
    return createRecord(device.database, "book", { title, ...fields });
}

function listShownTitles() {
    const buttons = screen.queryAllByRole("button", { name: /, George Eliot/ });
    return buttons.map((button) => button.props.accessibilityLabel.split(",")[0]);
}

async function chooseFilter(filterName, optionName) {
    await pressButton(`${filterName} filter: any`);
    await pressControl("checkbox", optionName);
    await pressButton("Done");
}

test("acceptance 4: filtering by a trope and Clean lists only the matching book", async () => {
    await createBook("Silas Marner", { tropes: ["found family"], heat: "clean" });
    await createBook("Romola", { tropes: ["found family"], heat: "steamy" });
    await createBook("Adam Bede", { heat: "clean" });
    await renderApp(device, "/shelves");

    await pressButton("Want to read, 3 books");
    await chooseFilter("Trope", "found family, 2 books");
    await chooseFilter("Heat", "Clean, 1 book");

    expect(await screen.findByText("1 of 3 books")).toBeOnTheScreen();
    expect(listShownTitles()).toEqual(["Silas Marner"]);
});

test("clears a search that matches nothing", async () => {
    await createBook("Romola");
    await renderApp(device, "/shelves/want");

    await enterText("Search this shelf", "zzz");
    await pressButton("Clear search and filters");

    expect(listShownTitles()).toEqual(["Romola"]);
});

test("opens Finished as spines grouped by year", async () => {
    await createFinishedBook(device.database);
    await renderApp(device, "/shelves/finished");

    expect(await screen.findByText("2026 · 1 book")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Spines" })).toBeChecked();
});

test("remembers a shelf's layout and sort after a restart", async () => {
    await createBook("Adam Bede");
    await createBook("Romola");
    await renderApp(device, "/shelves/want");
    await pressControl("radio", "List");
    await pressButton("Sort: Recently added");
    await chooseAction("Title");

    await restartApp(device, "/shelves/want");

    expect(await screen.findByRole("button", { name: "Sort: Title A–Z" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "List" })).toBeChecked();
    expect(listShownTitles()).toEqual(["Adam Bede", "Romola"]);
});

describe("a shelf of 900 books", () => {
    beforeEach(async () => {
        const inputs = Array.from({ length: 900 }, (_, index) => ({
            title: `Book ${index + 100}`,
            authors: ["George Eliot"],
        }));
        await device.database.write((transaction) => insertRecords(transaction, "book", inputs));
        await renderApp(device, "/shelves/all");
        await screen.findByText("900 books");
    });

    test.each(["List", "Grid", "Spines"])("mounts under half of them as %s", async (layoutName) => {
        await pressControl("radio", layoutName);

        expect(listShownTitles()).toContain("Book 100");
        expect(listShownTitles().length).toBeLessThan(450);
    });

    test("loads the next page on scrolling", async () => {
        fireEvent.scroll(screen.getByTestId("shelf-list"), {
            nativeEvent: { contentOffset: { y: 4000 }, layoutMeasurement: { width: 390 } },
        });
        await advanceTimers(200);

        expect(listShownTitles()).toContain("Book 300");
    });

    test("selects all of them, including those not loaded", async () => {
        await pressButton("Shelf options");
        await chooseAction("Select books");
        await pressButton("Select all");

        expect(await screen.findByText("900 selected")).toBeOnTheScreen();
    });
});

test("retries a shelf that failed to load", async () => {
    await createBook("Romola");
    const failure = failStatements(device, /nulls last/);
    await renderApp(device, "/shelves/want");
    await screen.findByText("This didn't load");
    failure.mockRestore();

    await pressButton("Try again");

    expect(listShownTitles()).toEqual(["Romola"]);
});

test("opens a book found by its narrator in the library search", async () => {
    const book = await createBook("Romola", { format: "audio", narrators: ["Lucy Scott"] });
    await createBook("Adam Bede");
    await renderApp(device, "/shelves");

    await enterText("Search your library", "scott");
    await pressButton(/, George Eliot/);

    expect(screen).toHavePathname(`/book/${book.id}`);
});

test("passes a library search without matches to Add Book", async () => {
    await renderApp(device, "/shelves");
    await enterText("Search your library", "Piranesi");
    await screen.findByText("Not in your library");

    await pressButton("Add a book");

    expect(screen.getByLabelText("Search the catalog")).toHaveDisplayValue("Piranesi");
});

test("shares the open shelf", async () => {
    await renderApp(device, "/shelves/finished");

    await pressButton("Share this shelf");

    expect(screen).toHavePathnameWithParams("/share?card=shelf&shelfId=finished");
});

describe("tags", () => {
    test("lists the books of a genre that is tapped on a book", async () => {
        const book = await createBook("Romola", { genres: ["Art & Sci/Fi 100%"] });
        await createBook("Adam Bede", { genres: ["art & sci/fi 100%"] });
        await createBook("Silas Marner");
        await renderApp(device, `/book/${book.id}`);

        await pressButton("Art & Sci/Fi 100%");

        expect(await screen.findByText("2 books")).toBeOnTheScreen();
        expect(listShownTitles()).toEqual(["Adam Bede", "Romola"]);
    });

    test("lists a series in order", async () => {
        await createBook("Second", { seriesName: "Scenes", seriesPosition: 2 });
        await createBook("Tenth", { seriesName: "Scenes", seriesPosition: 10 });
        await createBook("Third", { seriesName: "Scenes", seriesPosition: 3 });
        await renderApp(device, "/tag?kind=series&label=Scenes");

        await screen.findByText("3 books");

        expect(listShownTitles()).toEqual(["Second", "Third", "Tenth"]);
    });

    test("redirects an unknown kind to Shelves", async () => {
        await renderApp(device);

        act(() => router.navigate("/tag?kind=color&label=red"));
        await advanceTimers();

        expect(screen).toHavePathname("/shelves");
    });
});

describe("Surprise me", () => {
    async function openSurpriseSheet() {
        await renderApp(device, "/shelves/want");
        await pressButton("Surprise me");
    }

    async function getPickLabel() {
        return (await screen.findByRole("button", { name: /^Your pick: / })).props.accessibilityLabel;
    }

    test("asks for a book when Want to Read is empty", async () => {
        await openSurpriseSheet();

        expect(await screen.findByText("Add a book to Want to Read first.")).toBeOnTheScreen();
    });

    test("starts reading the picked book", async () => {
        const book = await createBook("Romola");
        await openSurpriseSheet();

        await pressButton("Start reading");

        expect(await screen.findByRole("button", { name: "Status: Reading" })).toBeOnTheScreen();
        expect(await listLiveRecords(device.database, "read")).toMatchObject([{ bookId: book.id, startedAt: TODAY }]);
    });

    test("picks a different book on request", async () => {
        await createBook("Romola");
        await createBook("Adam Bede");
        await openSurpriseSheet();
        const firstLabel = await getPickLabel();

        await pressButton("Pick another");

        expect(await getPickLabel()).not.toBe(firstLabel);
    });
});
