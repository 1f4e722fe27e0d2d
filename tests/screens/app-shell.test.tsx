import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler } from "react-native";

import { createFinishedBook, createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

const DAY_MS = 24 * 60 * 60 * 1000;

describe("Startup", () => {
    test("preselects Device in onboarding", async () => {
        await renderApp(await createTestDevice({ settings: { isOnboarded: false } }));

        expect(await screen.findByRole("radio", { name: /^On this device/ })).toBeChecked();
    });

    test("opens the import steps of the source pressed in onboarding", async () => {
        await renderApp(await createTestDevice({ settings: { isOnboarded: false } }));
        await pressButton("Continue");

        await pressButton(/^StoryGraph/);

        expect(await screen.findByRole("radio", { name: /^StoryGraph/ })).toBeChecked();
    });

    test("opens the untouched library when a failed migration is retried", async () => {
        const device = await createTestDevice();
        await createReadingBook(device.database);
        const failure = failStatements(device, /__drizzle_migrations/);
        await renderApp(device);
        await screen.findByText("Your library didn't open");

        failure.mockRestore();
        await pressButton("Try again");

        expect(await screen.findByText("Middlemarch")).toBeOnTheScreen();
    });

    test("shows the error boundary when a screen throws", async () => {
        const consoleError = jest.spyOn(console, "error").mockImplementation(jest.fn());
        const DevPanel = () => {
            throw new Error("Render failed");
        };

        await renderApp(await createTestDevice({ services: { DevPanel } }), "/more");

        expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
        consoleError.mockRestore();
    });

    test("leads from an unknown link to Home", async () => {
        await renderApp(await createTestDevice(), "/no-such-page");

        await pressButton("Go to Home");

        expect(await screen.findByText("What are you reading?")).toBeOnTheScreen();
    });
});

describe("Appearance", () => {
    test.each([
        ["parchment", "light", "#8A4B1F"],
        ["evergreen", "dark", "#8AD0A2"],
    ])("colors a gluestack button with %s %s", async (palette, theme, backgroundColor) => {
        await renderApp(await createTestDevice({ settings: { palette, theme } }));

        expect(await screen.findByRole("button", { name: "Add a book" })).toHaveStyle({ backgroundColor });
    });

    test("recolors a mounted gluestack button when the mode changes", async () => {
        await renderApp(await createTestDevice());

        await pressButton("Switch to dark mode");

        expect(screen.getByRole("button", { name: "Add a book" })).toHaveStyle({ backgroundColor: "#E3AA6B" });
    });

    test("keeps the palette after a restart", async () => {
        const device = await createTestDevice();
        await renderApp(device, "/more");

        await pressControl("radio", "Plum");
        await restartApp(device, "/more");

        expect(screen.getByRole("radio", { name: "Plum" })).toBeChecked();
    });
});

test("closes a sheet on Android back", async () => {
    const device = await createTestDevice();
    await createReadingBook(device.database);
    await renderApp(device);
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await pressButton("Log progress in Middlemarch");
    await screen.findByLabelText("Page number");

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.queryByLabelText("Page number")).not.toBeOnTheScreen();
});

describe("Recently deleted", () => {
    let device;

    beforeEach(async () => {
        device = await createTestDevice();
        const { book } = await createFinishedBook(device.database);
        await createRecord(device.database, "quote", { bookId: book.id });
        await renderApp(device, `/book/${book.id}`);
        await pressButton("Book options");
        await chooseAction("Delete book");
    });

    test("undoes a deletion from its toast", async () => {
        await pressButton("Undo");

        expect(await listLiveRecords(device.database, "book")).toMatchObject([{ title: "Middlemarch" }]);
    });

    test("stops offering Undo after Delete forever", async () => {
        await screen.findByRole("button", { name: "Undo" });
        act(() => router.navigate("/recently-deleted"));

        await pressButton("Delete Middlemarch forever");
        await pressButton("Delete forever");

        expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
    });

    test("recovers a book after 29 days", async () => {
        device.clock.advanceTime(29 * DAY_MS);
        await restartApp(device, "/recently-deleted");

        await pressButton("Recover Middlemarch");

        expect(await listLiveRecords(device.database, "book")).toMatchObject([{ title: "Middlemarch" }]);
    });

    test("erases a book at launch after 30 days", async () => {
        device.clock.advanceTime(30 * DAY_MS);
        await restartApp(device, "/recently-deleted");

        expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
    });

    test("erases a book's quotes on Delete forever", async () => {
        await restartApp(device, "/recently-deleted");

        await pressButton("Delete Middlemarch forever");
        await pressButton("Delete forever");

        expect(await listLiveRecords(device.database, "quote")).toEqual([]);
    });
});
