import { screen } from "@testing-library/react-native";

import { createRecord } from "@tests/support/factories";
import { pressButton } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { waitForSync } from "@tests/support/sign-in";
import { createSyncDevice, createTestServer, signInDevice } from "@tests/support/sync-devices";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

let server, phone;

beforeEach(async () => {
    jest.useFakeTimers();
    server = createTestServer();
    phone = await createSyncDevice(server);
    await createRecord(phone.database, "book");
    await signInDevice(phone);
    phone.account.stopSync();
});

test("links to sign-in from Home after a 401", async () => {
    server.switches.isUnauthorized = true;
    await renderApp(phone);
    await waitForSync();

    await pressButton(/^Sync has stopped/);

    expect(screen).toHavePathname("/sign-in");
});

test("shows no sync notice on Home while the server is only unreachable", async () => {
    server.switches.isOffline = true;
    await renderApp(phone);

    await waitForSync();

    expect(screen.queryByText("Sync has stopped")).not.toBeOnTheScreen();
});
