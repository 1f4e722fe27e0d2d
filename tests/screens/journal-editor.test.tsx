import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { AUTOSAVE_DELAY_MS } from "@/hooks/journal/use-drafts";
import { listDrafts } from "@/storage/journal/draft-storage";
import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pickDate, pressButton } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
    await createReadingBook(device.database, { id: "book" }, { id: "read" });
});

async function enterDraftText(label, text) {
    await enterText(label, text);
    await advanceTimers(AUTOSAVE_DELAY_MS);
}

test("adds a dated note with a page from the Journal", async () => {
    await renderApp(device, "/journal");

    await pressButton("Add to your journal");
    await chooseAction("Write a note");
    await enterText("Note", "Poor Casaubon.");
    await enterText("Page", "280");
    await pickDate(() => pressButton("Date, Today"), "2026-06-10");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "note")).toMatchObject([
        { bookId: "book", text: "Poor Casaubon.", position: 280, positionUnit: "pages", date: "2026-06-10" },
    ]);
});

test("takes a time for a note once an audiobook is chosen", async () => {
    await createRecord(device.database, "book", { id: "audiobook", title: "Jane Eyre", format: "audio" });
    await renderApp(device, "/entry?kind=note");

    await pressButton("Change book");
    await pressButton(/^Jane Eyre/);
    await enterText("Note", "Missed my stop.");
    await enterText("Time, hours", "2");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "note")).toMatchObject([
        { bookId: "audiobook", position: 120, positionUnit: "minutes" },
    ]);
});

test("takes a time for a quote from an audiobook", async () => {
    await createRecord(device.database, "book", { id: "audiobook", title: "Jane Eyre", format: "audio" });
    await renderApp(device, "/entry?kind=quote&bookId=audiobook");

    await enterText("Quote", "I am no bird.");
    await enterText("Chapter or time", "10h 05m");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "quote")).toMatchObject([{ location: "10h 05m" }]);
});

test("shows a review written from Book Detail", async () => {
    await renderApp(device, "/book/book");

    await pressButton("Add a quote or note");
    await chooseAction("Write a review");
    await enterText("Review", "Worth every page.");
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Review: Worth every page." })).toBeOnTheScreen();
});

test("shows a comment added to a quote", async () => {
    await createRecord(device.database, "quote");
    await renderApp(device, "/journal");

    await pressButton("Quote options");
    await chooseAction("Edit");
    await enterText("Comment", "Read this aloud.");
    await pressButton("Save");

    expect(await screen.findByText("Read this aloud.")).toBeOnTheScreen();
});

test("refuses a blank entry", async () => {
    await renderApp(device, "/entry?kind=note");

    await enterText("Note", "  ");
    await pressButton("Save");

    expect(screen.getByText("Write the note first.")).toBeOnTheScreen();
});

test("refuses a page that is not a whole number", async () => {
    await renderApp(device, "/entry?kind=quote");

    await enterText("Page", "xii");
    await pressButton("Save");

    expect(screen.getByText("Use whole numbers only.")).toBeOnTheScreen();
});

test("asks for a book when none is being read", async () => {
    await renderApp(await createTestDevice(), "/entry?kind=quote");

    await enterText("Quote", "Text");
    await pressButton("Save");

    expect(await screen.findByText("Choose a book.")).toBeOnTheScreen();
});

test("keeps the text when saving fails", async () => {
    await renderApp(device, "/entry?kind=note");
    await enterText("Note", "Not lost.");
    failStatements(device, /insert into "notes"/);
    jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());

    await pressButton("Save");

    expect(screen.getByText("Couldn't save. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Not lost.");
});

test("says so when the entry no longer exists", async () => {
    await renderApp(device, "/entry?kind=quote&entryId=missing");

    expect(await screen.findByText("This quote is gone")).toBeOnTheScreen();
});

describe.each([
    ["a new note", "/entry?kind=note", "Note"],
    ["an edited quote", "/entry?kind=quote&entryId=quote", "Comment"],
    ["a review in the Finish form", "/book/book/finish", "Review"],
    ["a review in the Edit Read form", "/book/book/read?readId=read", "Review"],
])("the draft of %s", (_name, url, label) => {
    beforeEach(async () => {
        await createRecord(device.database, "quote", { id: "quote" });
        await renderApp(device, url);
        await enterDraftText(label, "Half a thought");
    });

    test("survives a restart", async () => {
        await restartApp(device, url);

        expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
    });

    test("is removed by Save, even with an autosave pending", async () => {
        await enterText(label, "A whole thought");
        await pressButton("Save");
        await advanceTimers(AUTOSAVE_DELAY_MS);

        expect(await listDrafts(device.database.connection)).toEqual([]);
    });

    test("is removed by Discard", async () => {
        await pressButton("Back");
        await pressButton("Discard");

        expect(await listDrafts(device.database.connection)).toEqual([]);
    });
});

test("lists a draft in the Journal after a restart", async () => {
    await renderApp(device, "/entry?kind=note");
    await enterDraftText("Note", "Half a thought");
    await restartApp(device, "/journal");

    await pressButton("Half a thought, Unfinished note");

    expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Half a thought");
});

describe("the review draft of a read that was never saved", () => {
    beforeEach(async () => {
        await renderApp(device, "/book/book/read");
        await enterDraftText("Review", "Half a thought");
    });

    test("is saved with its own read", async () => {
        await restartApp(device, "/journal");

        await pressButton("Half a thought, Unfinished review");
        await screen.findByDisplayValue("Half a thought");
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "read")).toContainEqual(
            expect.objectContaining({ outcome: "finished", review: "Half a thought" }),
        );
    });

    test("is not restored into the review of another read", async () => {
        await restartApp(device, "/entry?kind=review&bookId=book");

        expect(await screen.findByLabelText("Review")).toHaveDisplayValue("");
    });
});

test("stores the draft at once when the app leaves the foreground", async () => {
    await renderApp(device, "/entry?kind=note");
    await enterText("Note", "Half a thought");
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    act(() => handleAppStateChange("background"));
    await advanceTimers();

    expect(await listDrafts(device.database.connection)).toMatchObject([{ values: { text: "Half a thought" } }]);
});

describe("a thought in Log Progress", () => {
    beforeEach(async () => {
        await renderApp(device, "/book/book");
        await pressButton("Log progress");
        await enterDraftText("Add a thought", "Half a thought");
    });

    test("is stored as the draft of a note", async () => {
        expect(await listDrafts(device.database.connection)).toMatchObject([
            { kind: "note", values: { bookId: "book", text: "Half a thought" } },
        ]);
    });

    test("leaves no draft once it is saved", async () => {
        await enterText("Page number", "10");
        await pressButton("Save");
        await advanceTimers(AUTOSAVE_DELAY_MS);

        expect(await listDrafts(device.database.connection)).toEqual([]);
    });
});
