import { screen } from "@testing-library/react-native";

import { listPurchases } from "@/storage/purchase-storage";
import { BILLING_DELAY_MS, createDevBilling, setBillingMode } from "@dev/stand-ins/dev-billing";
import { pressButton } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

const BUY_LABEL = "Get the pack for $4.99";
const OWNED_TEXT = "You have the Supporter Pack";

let device;

function silenceNextWarning() {
    jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
}

beforeEach(async () => {
    setBillingMode("succeed");
    device = await createTestDevice({ services: { billing: createDevBilling() } });
});

test("keeps the Supporter Pack after a restart", async () => {
    await renderApp(device, "/support");
    await pressButton(BUY_LABEL);

    await restartApp(device, "/support");

    expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: BUY_LABEL })).toBeNull();
});

test("records a tip without granting the pack", async () => {
    await renderApp(device, "/support");

    await pressButton("Tip $3.99, A coffee");

    expect(await screen.findByText("Thank you for the tip")).toBeOnTheScreen();
    expect(await listPurchases(device.database.connection)).toMatchObject([{ productId: "tip_medium", kind: "tip" }]);
    expect(screen.queryByText(OWNED_TEXT)).toBeNull();
});

test("grants nothing when the purchase is cancelled", async () => {
    setBillingMode("cancel");
    await renderApp(device, "/support");

    await pressButton(BUY_LABEL);

    expect(await screen.findByText("Purchase cancelled")).toBeOnTheScreen();
    expect(screen.queryByText(OWNED_TEXT)).toBeNull();
});

test.each([
    [BUY_LABEL, "The purchase didn't go through"],
    ["Restore purchases", "Couldn't restore purchases"],
])("grants nothing when the store refuses %s", async (buttonName, expectedText) => {
    setBillingMode("fail");
    await renderApp(device, "/support");
    silenceNextWarning();

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(OWNED_TEXT)).toBeNull();
});

test("blocks other purchases until a slow store answers", async () => {
    await renderApp(device, "/support");
    setBillingMode("delay");

    await pressButton(BUY_LABEL);
    expect(screen.getByText("Waiting for the store")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Tip $1.99, A bookmark" })).toBeDisabled();
    await advanceTimers(BILLING_DELAY_MS);

    expect(screen.getByRole("button", { name: "Tip $1.99, A bookmark" })).toBeEnabled();
});

test("grants a slow purchase that completes after the screen has closed", async () => {
    await renderApp(device, "/support");
    setBillingMode("delay");
    await pressButton(BUY_LABEL);

    await pressButton("Back");
    await advanceTimers(BILLING_DELAY_MS);
    await restartApp(device, "/support");

    expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test("loads the prices again after the store was unreachable", async () => {
    setBillingMode("offline");
    await renderApp(device, "/support");
    await screen.findByText("Couldn't reach the store");

    setBillingMode("succeed");
    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: BUY_LABEL })).toBeOnTheScreen();
});

test("restores a pack that was bought on another device", async () => {
    await device.services.billing.buyProduct("supporter_pack");
    await renderApp(device, "/support");

    await pressButton("Restore purchases");

    expect(await screen.findByText(OWNED_TEXT)).toBeOnTheScreen();
});

test("stores a restored receipt once", async () => {
    await renderApp(device, "/support");
    await pressButton(BUY_LABEL);

    await pressButton("Restore purchases");
    await screen.findByText("Supporter Pack restored");

    expect(await listPurchases(device.database.connection)).toHaveLength(1);
});

test("says when there is nothing to restore", async () => {
    await renderApp(device, "/support");

    await pressButton("Restore purchases");

    expect(await screen.findByText("No Supporter Pack to restore")).toBeOnTheScreen();
});

test("does not report a failed write as a refused purchase", async () => {
    await renderApp(device, "/support");
    failStatements(device, /insert into "purchases"/);
    silenceNextWarning();

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/^The store confirmed your purchase/)).toBeOnTheScreen();
});

test("offers no purchase in a build without a store", async () => {
    await renderApp(await createTestDevice({ services: { billing: null } }), "/support");

    expect(await screen.findByText("Purchases are not available in this build")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /pack|tip|restore/i })).toBeNull();
});
