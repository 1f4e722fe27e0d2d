// Registered first, because the carousel imports gesture-handler before `renderApp` loads its mock.
import "react-native-gesture-handler/jestSetup";

import { screen } from "@testing-library/react-native";

import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
    await createFinishedBook(device.database, { id: "book" });
});

describe("Reader Card", () => {
    test("saves the edited card and opens it in Share", async () => {
        await renderApp(device, "/reader-card");

        await pressButton("Middle cover: empty");
        await pressButton(/^Middlemarch/);
        await enterText("Name or handle", "@nightreader");
        await enterText("Add a genre", "Gothic");
        await enterText("Add a mood", "hopeful");
        await pressButton("Share");

        expect(screen).toHavePathnameWithParams("/share?card=reader");
        expect(await listLiveRecords(device.database, "readerCard")).toMatchObject([
            { handle: "@nightreader", genres: ["Gothic"], moods: ["hopeful"], coverBookIds: [null, "book", null] },
        ]);
    });

    test("shows the saved handle on More", async () => {
        await renderApp(device, "/more");

        await pressButton(/^Your Reader Card/);
        await enterText("Name or handle", "@nightreader");
        await pressButton("Save");

        expect(await screen.findByRole("button", { name: "@nightreader, Your Reader Card" })).toBeOnTheScreen();
    });

    test("creates no record until the first edit", async () => {
        await renderApp(device, "/reader-card");

        await pressButton("Share");

        expect(await screen.findByText("Your Reader Card is blank")).toBeOnTheScreen();
        expect(await listLiveRecords(device.database, "readerCard")).toEqual([]);
    });

    test.each([
        ["Add a genre", "a, b, c, d, e, f", "Choose up to 5."],
        ["Name or handle", "x".repeat(31), "Keep this to 30 characters or fewer."],
    ])("refuses too much in %s", async (label, text, expectedError) => {
        await renderApp(device, "/reader-card");

        await enterText(label, text);
        await pressButton("Save");

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
        expect(await listLiveRecords(device.database, "readerCard")).toEqual([]);
    });

    test("removes a book from its slot", async () => {
        await createRecord(device.database, "readerCard", { id: "reader-card", coverBookIds: [null, "book", null] });
        await renderApp(device, "/reader-card");

        await pressButton("Middle cover: Middlemarch");
        await chooseAction("Remove from card");

        expect(await screen.findByRole("button", { name: "Middle cover: empty" })).toBeOnTheScreen();
    });

    test("shows an empty slot for a deleted book", async () => {
        await createRecord(device.database, "book", { id: "deleted", deleted: true });
        await createRecord(device.database, "readerCard", { id: "reader-card", coverBookIds: [null, "deleted", null] });

        await renderApp(device, "/reader-card");

        expect(await screen.findByRole("button", { name: "Middle cover: empty" })).toBeOnTheScreen();
    });
});
