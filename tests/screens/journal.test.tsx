import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";

import { shareFile } from "@/services/file-sharing";
import { insertRecords } from "@/storage/record-writes";
import { createFinishedBook, createReadingBook, createRecord } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("@/services/file-sharing");

const QUOTE = "Quote: A line worth keeping.";
const NOTE = "Note: A passing thought.";
const REVIEW = "Review: Quiet, then the letter.";

let device;

beforeEach(async () => {
    device = await createTestDevice();
    await createReadingBook(device.database, { id: "book" });
    await createReadingBook(device.database, { title: "Emma" });
});

function getCellTop(element) {
    return element ? (StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent)) : 0;
}

/** Lists the entries from top to bottom. FlashList recycles cells, so their order in the tree can differ. */
function listEntryLabels() {
    return screen
        .queryAllByLabelText(/^(Quote|Note|Review): /)
        .sort((first, second) => getCellTop(first) - getCellTop(second))
        .map((entry) => entry.props.accessibilityLabel);
}

function createQuotes(quoteCount) {
    const quotes = Array.from({ length: quoteCount }, (_, index) => ({
        bookId: "book",
        text: `Line ${index + 1}`,
        createdAt: index,
    }));
    return device.database.write((transaction) => insertRecords(transaction, "quote", quotes));
}

describe("with one entry of each kind", () => {
    let view;

    beforeEach(async () => {
        await createFinishedBook(device.database, { title: "Persuasion" }, { review: "Quiet, then the letter." });
        await createRecord(device.database, "note", { date: "2026-06-16" });
        await createRecord(device.database, "quote", { id: "quote" });
        view = await renderApp(device, "/journal");
    });

    test("lists them newest first", () => {
        expect(listEntryLabels()).toEqual([QUOTE, NOTE, REVIEW]);
    });

    test("groups them under date headings", () => {
        expect(screen.getAllByRole("heading", { name: /^(Today|Yesterday|Sunday, March 1)$/ })).toHaveLength(3);
    });

    test("searches their text", async () => {
        await enterText("Search quotes and notes", "letter");
        await advanceTimers();

        expect(listEntryLabels()).toEqual([REVIEW]);
    });

    test("filters by kind", async () => {
        await pressControl("radio", "Notes");
        await advanceTimers();

        expect(listEntryLabels()).toEqual([NOTE]);
    });

    test("filters by book", async () => {
        await pressButton("Filter by book");
        await pressButton(/^Middlemarch/);
        await advanceTimers();

        expect(listEntryLabels()).toEqual([QUOTE, NOTE]);
    });

    test("offers to clear a search that finds nothing", async () => {
        await enterText("Search quotes and notes", "whale");
        await pressButton("Show everything");

        expect(listEntryLabels()).toHaveLength(3);
    });

    test("copies a review", async () => {
        await pressButton("Review options");
        await chooseAction("Copy");

        expect(setStringAsync).toHaveBeenLastCalledWith("Quiet, then the letter.");
    });

    test.each([
        ["Quote", QUOTE],
        ["Note", NOTE],
        ["Review", REVIEW],
    ])("deletes a %s with Undo", async (kindLabel, entryLabel) => {
        await pressButton(`${kindLabel} options`);
        await chooseAction("Delete");
        expect(listEntryLabels()).not.toContain(entryLabel);

        await pressButton("Undo");

        expect(listEntryLabels()).toEqual([QUOTE, NOTE, REVIEW]);
    });

    test.each([
        ["Quote", "Middlemarch"],
        ["Review", "Persuasion"],
    ])("moves a %s to another book with Undo", async (kindLabel, sourceTitle) => {
        await pressButton(`${kindLabel} options`);
        await chooseAction("Move to another book");
        await pressButton(/^Emma/);
        expect(await screen.findByRole("button", { name: new RegExp(`^Emma, ${kindLabel}`) })).toBeOnTheScreen();

        await pressButton("Undo");

        expect(await screen.findByRole("button", { name: `${sourceTitle}, ${kindLabel}` })).toBeOnTheScreen();
    });

    test("opens a quote as a share card", async () => {
        await pressButton("Quote options");
        await chooseAction("Share as a card");

        expect(view.getPathnameWithParams()).toBe("/share?card=quote&quoteId=quote");
    });

    test("exports the whole journal", async () => {
        await pressButton("Export as Markdown");
        await chooseAction("Whole journal");

        expect(shareFile).toHaveBeenLastCalledWith({
            fileName: "deckle-journal.md",
            mimeType: "text/markdown",
            content: expect.stringMatching(/^# Middlemarch[^]*# Persuasion/),
        });
    });

    test("exports one book", async () => {
        await pressButton("Export as Markdown");
        await chooseAction("One book");
        await pressButton(/^Persuasion/);

        expect(jest.mocked(shareFile).mock.lastCall[0].content.match(/^# .*/gm)).toEqual(["# Persuasion"]);
    });
});

test("invites the first entry when the journal is empty", async () => {
    await renderApp(device, "/journal");

    expect(await screen.findByText("Keep what stays with you")).toBeOnTheScreen();
});

test("says so when there is nothing to export", async () => {
    await renderApp(device, "/book/book/entries");

    await pressButton("Export as Markdown");

    expect(await screen.findByText("There are no quotes, notes or reviews to export yet.")).toBeOnTheScreen();
});

test("expands a long note", async () => {
    await createRecord(device.database, "note", { text: `${"word ".repeat(200)}end` });
    await renderApp(device, "/journal");
    expect(screen.queryByText(/word end$/)).toBeNull();

    await pressButton("Show more");

    expect(screen.getByText(/word end$/)).toBeOnTheScreen();
});

test("loads older entries as the reader scrolls", async () => {
    await createQuotes(30);
    await renderApp(device, "/journal");

    for (const offset of [1500, 2100]) {
        fireEvent.scroll(screen.getByTestId("timeline"), {
            nativeEvent: {
                contentOffset: { x: 0, y: offset },
                contentSize: { width: 390, height: offset + 900 },
                layoutMeasurement: { width: 390, height: 900 },
            },
        });
        await advanceTimers(500);
    }

    expect(await screen.findByLabelText("Quote: Line 1")).toBeOnTheScreen();
});

describe("Book Detail", () => {
    beforeEach(async () => {
        await createQuotes(4);
        await createFinishedBook(device.database, { title: "Persuasion" }, { review: "Another book's." });
        await renderApp(device, "/book/book");
        await screen.findByLabelText("Quote: Line 4");
    });

    test("shows the book's three newest entries", () => {
        expect(listEntryLabels()).toEqual(["Quote: Line 4", "Quote: Line 3", "Quote: Line 2"]);
    });

    test("leads to all of the book's entries", async () => {
        await pressButton("See all quotes and notes");
        await screen.findByLabelText("Quote: Line 1");

        expect(listEntryLabels()).toHaveLength(4);
    });
});
