import { act, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { AppState, RefreshControl } from "react-native";

import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";
import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, pressButton, pressControl, tapStars } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { signInOnScreen, waitForSync } from "@tests/support/sign-in";
import { createSyncDevice, createTestServer, listServerRecords, signInDevice } from "@tests/support/sync-devices";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

let server, phone;

beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    server = createTestServer();
    phone = await createSyncDevice(server);
});

async function renderSignedIn(initialUrl) {
    await signInDevice(phone);
    phone.account.stopSync();
    await renderApp(phone, initialUrl);
    await waitForSync();
}

test("acceptance 10: a rating edited on A shows on B, and a delete on B removes the book from A", async () => {
    const tablet = await createSyncDevice(server);
    const { book } = await createFinishedBook(phone.database, {}, { rating: 3 });
    await renderApp(phone, "/sign-in");
    await signInOnScreen();
    await restartApp(tablet, "/sign-in");
    await signInOnScreen();

    await restartApp(phone, `/book/${book.id}`);
    await pressButton("Book rating: 3 of 5 stars");
    await tapStars("Rating", 4.5);
    await pressButton("Save");
    await waitForSync();

    await restartApp(tablet, `/book/${book.id}`);
    expect(await screen.findByRole("button", { name: "Book rating: 4.5 of 5 stars" })).toBeOnTheScreen();
    await pressButton("Book options");
    await chooseAction("Delete book");
    await waitForSync();

    await restartApp(phone, "/");
    expect(await screen.findByText("What are you reading?")).toBeOnTheScreen();
});

describe("Device mode", () => {
    test("makes no request", async () => {
        const { book } = await createFinishedBook(phone.database);
        await renderApp(phone, `/book/${book.id}`);

        await pressButton("Book options");
        await chooseAction("Delete book");
        await advanceTimers(60_000);

        expect(phone.transport.fetch).not.toHaveBeenCalled();
        expect(phone.transport.openSocket).not.toHaveBeenCalled();
    });

    test("explains a build without a server", async () => {
        await renderApp(await createTestDevice(), "/more");

        await pressButton("Sync, Not available");

        expect(screen.getByText("This version has no accounts")).toBeOnTheScreen();
    });
});

describe("sync triggers", () => {
    const returnToForeground = () =>
        AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === "change" && listener("active"));

    test.each([
        ["pull-to-refresh", () => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh()],
        ["a reconnection", () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true })],
        ["a return to the foreground", returnToForeground],
    ])("%s syncs", async (_name, fireTrigger) => {
        await renderSignedIn("/");
        await createRecord(phone.database, "book");

        act(() => fireTrigger());
        await waitForSync();

        expect(await listServerRecords(server)).toHaveLength(1);
    });
});

describe("sync status", () => {
    test("More shows Waiting, the last sync and the pending count during an outage", async () => {
        await renderSignedIn("/");
        server.switches.isOffline = true;
        await createFinishedBook(phone.database);

        await restartApp(phone, "/more");

        const name = /^Sync, Last sync: Today.*\s2 changes to send, Waiting$/;
        expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
    });

    test("a 401 offers sign-in with the address filled in", async () => {
        await renderSignedIn("/account");
        server.switches.isUnauthorized = true;

        await pressButton("Sync now");
        await pressButton("Sign in");

        expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_LOGIN.email);
    });

    test("a refused change is listed under its book", async () => {
        const book = await createRecord(phone.database, "book");
        await createRecord(phone.database, "note", { id: "invalid id", bookId: book.id });

        await renderSignedIn("/account");

        expect(await screen.findByRole("button", { name: /^Note · Middlemarch, Not accepted/ })).toBeOnTheScreen();
    });
});

describe("sign-out and account deletion", () => {
    beforeEach(() => createRecord(phone.database, "book"));

    test("sign-out warns about unsynced changes", async () => {
        await createRecord(phone.database, "note", { id: "invalid id" });
        await renderSignedIn("/account");

        await pressButton("Sign out");

        expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
    });

    test.each([
        [/^Keep my library/, "Sign out and keep", 1],
        [/^Remove it/, "Sign out and remove", 0],
    ])("choosing %s, then %s, leaves %i books", async (choice, buttonLabel, expectedCount) => {
        await renderSignedIn("/account");

        await pressButton("Sign out");
        await pressControl("radio", choice);
        await pressButton(buttonLabel);

        expect(await screen.findByText("Sync is off")).toBeOnTheScreen();
        expect(await listLiveRecords(phone.database, "book")).toHaveLength(expectedCount);
    });

    test("Delete account warns when this device is not up to date", async () => {
        await renderSignedIn("/account");
        server.switches.isOffline = true;
        await pressButton("Sync now");
        await screen.findByText("Waiting");

        await pressButton("Delete account");

        expect(await screen.findByText(/anything it hasn't received yet may be lost/)).toBeOnTheScreen();
    });

    test("Delete account removes the server's data and keeps the local copy", async () => {
        await renderSignedIn("/account");

        await pressButton("Delete account");
        await pressButton("Delete my account");

        expect(await screen.findByText("Sync is off")).toBeOnTheScreen();
        expect(await listServerRecords(server)).toEqual([]);
        expect(await listLiveRecords(phone.database, "book")).toHaveLength(1);
    });
});
