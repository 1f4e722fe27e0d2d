import { screen } from "@testing-library/react-native";

import { createReadingBook, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, TODAY } from "@tests/support/test-device";

const MINUTE_MS = 60_000;

let device;

beforeEach(async () => {
    device = await createTestDevice();
    await createReadingBook(device.database);
    await renderApp(device);
    await pressButton("Start timer for Middlemarch");
});

async function savePage(page) {
    await enterText("Page number", page);
    await pressButton("Save");
}

test("counts while it is on screen", async () => {
    device.clock.advanceTime(MINUTE_MS);
    await advanceTimers(1000);

    expect(screen.getByText("1:00")).toBeOnTheScreen();
});

test("shows the current time as soon as its screen is focused again", async () => {
    await pressButton(/^Middlemarch, George Eliot/);
    device.clock.advanceTime(5 * MINUTE_MS);

    await pressButton("Back");

    expect(screen.getByText("5:00")).toBeOnTheScreen();
});

test("keeps counting while the app is closed", async () => {
    device.clock.advanceTime(25 * MINUTE_MS);
    await restartApp(device);

    expect(await screen.findByText("25:00")).toBeOnTheScreen();
});

test("logs its minutes, leaving out a pause", async () => {
    device.clock.advanceTime(10 * MINUTE_MS);
    await pressButton("Pause timer");
    device.clock.advanceTime(60 * MINUTE_MS);
    await pressButton("Resume timer");
    device.clock.advanceTime(5 * MINUTE_MS);

    await pressButton("Stop timer");
    await savePage("20");

    expect(await listLiveRecords(device.database, "session")).toMatchObject([{ minutes: 15 }]);
});

test("is cleared once its entry is saved", async () => {
    await pressButton("Stop timer");
    await savePage("20");

    expect(await screen.findByRole("button", { name: "Start timer for Middlemarch" })).toBeOnTheScreen();
});

test("stays paused when Log Progress is dismissed", async () => {
    device.clock.advanceTime(10 * MINUTE_MS);
    await pressButton("Stop timer");
    await pressButton("Close");

    expect(await screen.findByText("10:00 · paused")).toBeOnTheScreen();
});

test("asks to confirm a time of several hours", async () => {
    device.clock.advanceTime(9 * 60 * MINUTE_MS);

    await pressButton("Stop timer");
    await enterText("Time spent, hours", "1");
    await pressButton("Use this time");
    await savePage("20");

    expect(await listLiveRecords(device.database, "session")).toMatchObject([{ minutes: 60 }]);
});

test("is logged on the day it started when it ran overnight", async () => {
    device.clock.advanceTime(20 * 60 * MINUTE_MS);
    await restartApp(device);

    await pressButton("Stop timer");
    await pressButton("Use this time");
    await savePage("20");

    expect(await listLiveRecords(device.database, "session")).toMatchObject([{ date: TODAY }]);
});

test("logs its minutes when Log progress is pressed instead of Stop", async () => {
    device.clock.advanceTime(10 * MINUTE_MS);

    await pressButton("Log progress in Middlemarch");
    await savePage("20");

    expect(await listLiveRecords(device.database, "session")).toMatchObject([{ minutes: 10 }]);
});
