import { act, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { AppState, RefreshControl } from "react-native";

import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";
import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pressButton, pressControl, tapStars } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createSyncDevice, createTestServer, listServerRecords, signInDevice } from "@tests/support/sync-devices";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

const OTHER_EMAIL = "other@example.com";

let server, phone;

beforeEach(async () => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    server = createTestServer();
    phone = await createSyncDevice(server);
});

function waitForSync() {
    return advanceTimers(1000);
}

async function submitEmail(email = TEST_LOGIN.email) {
    await enterText("Email", email);
    await pressButton("Email me a code");
}

async function signInOnScreen(email = TEST_LOGIN.email) {
    await submitEmail(email);
    await enterText("Code", TEST_LOGIN.code);
    await waitForSync();
}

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

describe("sign-in", () => {
    test("from onboarding ends on the sync status, above Home", async () => {
        await phone.settingsStore.updateSettings({ isOnboarded: false });
        await renderApp(phone);
        await pressControl("radio", /With a free account/);
        await pressButton("Continue");

        await signInOnScreen();

        expect(screen.getByText("Up to date")).toBeOnTheScreen();
        await pressButton("Back");
        expect(screen).toHavePathname("/");
    });

    test("refuses a malformed address without a request", async () => {
        await renderApp(phone, "/sign-in");

        await submitEmail("reader");

        expect(screen.getByText("Enter an email address, like you@example.com.")).toBeOnTheScreen();
        expect(phone.transport.fetch).not.toHaveBeenCalled();
    });

    test("says when the server is unreachable", async () => {
        server.switches.isOffline = true;
        await renderApp(phone, "/sign-in");

        await submitEmail();

        expect(await screen.findByText(/^Can't reach Deckle/)).toBeOnTheScreen();
    });
});

describe("the code step", () => {
    beforeEach(async () => {
        server = createTestServer({ resendIntervalSeconds: 60 });
        await renderApp(await createSyncDevice(server), "/sign-in");
        await submitEmail();
    });

    test("offers autofill", async () => {
        expect(await screen.findByLabelText("Code")).toHaveProp("autoComplete", "one-time-code");
    });

    test("accepts a pasted code with spaces and punctuation", async () => {
        await enterText("Code", " 1234 5678.");

        expect(await screen.findByText("Up to date")).toBeOnTheScreen();
    });

    test("says that a code is wrong", async () => {
        await enterText("Code", "00000000");

        expect(await screen.findByText(/^That code isn't right/)).toBeOnTheScreen();
    });

    test("says that a code has expired", async () => {
        server.clock.advanceTime(600_000);

        await enterText("Code", TEST_LOGIN.code);

        expect(await screen.findByText("That code has expired. Send a new one.")).toBeOnTheScreen();
    });

    test("says how long a rate limit lasts", async () => {
        server.clock.advanceTime(15_000);
        await pressButton("Use a different email");

        await submitEmail();

        expect(await screen.findByText("Too many tries. Try again in 45 seconds.")).toBeOnTheScreen();
    });

    test("sends a new code after the countdown", async () => {
        expect(await screen.findByText("You can ask for a new code in 60s")).toBeOnTheScreen();
        server.clock.advanceTime(60_000);
        await advanceTimers(1000);

        await pressButton("Send a new code");

        expect(await screen.findByText("New code sent")).toBeOnTheScreen();
    });
});

describe("sign-in to a different account", () => {
    beforeEach(async () => {
        await createRecord(phone.database, "book");
        await signInDevice(phone);
        await phone.account.signOut("keep");
        await renderApp(phone, "/sign-in");
        await signInOnScreen(OTHER_EMAIL);
    });

    test("uploads the library only after the reader agrees", async () => {
        expect(await listServerRecords(server, OTHER_EMAIL)).toEqual([]);

        await pressButton("Add it to this account");
        await waitForSync();

        expect(await listServerRecords(server, OTHER_EMAIL)).toHaveLength(1);
    });

    test("can remove the library instead", async () => {
        await pressButton("Remove it from this device");
        await pressButton("Remove and sign in");
        await waitForSync();

        expect(screen.getByText(OTHER_EMAIL)).toBeOnTheScreen();
        expect(await listLiveRecords(phone.database, "book")).toEqual([]);
    });
});

describe("triggers", () => {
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

describe("status", () => {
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

describe("leaving", () => {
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
