import { screen } from "@testing-library/react-native";

import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp } from "@tests/support/render-app";
import { signInOnScreen, submitEmail, waitForSync } from "@tests/support/sign-in";
import { createSyncDevice, createTestServer, listServerRecords, signInDevice } from "@tests/support/sync-devices";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

const OTHER_EMAIL = "other@example.com";

let server, phone;

beforeEach(async () => {
    jest.useFakeTimers();
    server = createTestServer();
    phone = await createSyncDevice(server);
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

    test("leads from the sync status to Home", async () => {
        await renderApp(phone, "/more");
        await pressButton(/^Sync, /);
        await signInOnScreen();

        await pressButton("Go to my library");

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
