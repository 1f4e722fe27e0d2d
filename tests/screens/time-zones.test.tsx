/** @jest-environment ./tests/support/time-zone-environment.js */
import { screen } from "@testing-library/react-native";

import { createReadingBook, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createSessions } from "@tests/support/sessions";
import { createTestClock, createTestDevice } from "@tests/support/test-device";

async function createDeviceAt(timeZone, instant, positionByDate) {
    globalThis.setTimeZone(timeZone);
    const device = await createTestDevice({ services: { clock: createTestClock(Date.parse(instant)) } });
    const { ids } = await createReadingBook(device.database);
    await createSessions(device.database, ids, positionByDate);
    return device;
}

async function logPageToday(page) {
    await pressButton("Log today's reading");
    await pressButton(/^Middlemarch/);
    await enterText("Page number", page);
    await pressButton("Save");
}

async function advanceClock(device, durationMs) {
    device.clock.advanceTime(durationMs);
    await advanceTimers(durationMs);
}

test.each([
    ["America/Los_Angeles", 480],
    ["Pacific/Auckland", -780],
])("the environment switches Date to %s", (timeZone, expectedOffset) => {
    globalThis.setTimeZone(timeZone);

    expect(new Date("2027-01-01T00:00:00Z").getTimezoneOffset()).toBe(expectedOffset);
});

test.each([
    ["America/Los_Angeles", "2026-12-31T23:30:00-08:00", "2026", "30 pages"],
    ["Pacific/Auckland", "2027-01-01T00:30:00+13:00", "2027", "20 pages"],
])("in %s, a session at %s counts in %s", async (timeZone, instant, expectedYear, expectedTotal) => {
    const device = await createDeviceAt(timeZone, instant, { "2026-12-30": 10 });
    await renderApp(device, "/insights?tab=habits");

    await logPageToday("30");
    await pressControl("radio", "Stats");

    expect(await screen.findByRole("button", { name: `${expectedYear}, change period` })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedTotal })).toBeOnTheScreen();
});

describe.each([
    ["New Year", "Pacific/Honolulu", "2027-01-01T23:30:00-10:00", ["2026-12-30", "2026-12-31"]],
    ["New Year", "Pacific/Kiritimati", "2027-01-02T00:30:00+14:00", ["2026-12-31", "2027-01-01"]],
    ["a 23-hour day", "America/Los_Angeles", "2026-03-09T00:30:00-07:00", ["2026-03-07", "2026-03-08"]],
    ["a 25-hour day", "Pacific/Auckland", "2026-04-05T23:30:00+12:00", ["2026-04-03", "2026-04-04"]],
    ["a day with no midnight", "America/Santiago", "2026-09-07T00:30:00-03:00", ["2026-09-05", "2026-09-06"]],
])("across %s in %s", (_boundary, timeZone, instant, [firstDate, secondDate]) => {
    let device;

    beforeEach(async () => {
        device = await createDeviceAt(timeZone, instant, { [firstDate]: 10, [secondDate]: 20 });
        await renderApp(device, "/insights?tab=habits");
        await logPageToday("30");
    });

    test("the streak continues", async () => {
        expect(await screen.findByLabelText("3 days in a row")).toBeOnTheScreen();
        expect(screen.getByLabelText("3 longest streak")).toBeOnTheScreen();
    });

    test("the session has the local date", async () => {
        const sessions = await listLiveRecords(device.database, "session");

        expect(sessions.at(-1).date).toBe(instant.slice(0, 10));
    });
});

test.each([
    ["America/Los_Angeles", "2026-03-09T00:30:00-07:00", { "2026-03-07": 10, "2026-03-08": 25, "2026-03-09": 45 }],
    ["Pacific/Auckland", "2026-04-06T00:30:00+12:00", { "2026-04-04": 10, "2026-04-05": 25, "2026-04-06": 45 }],
])("in %s, a month with a daylight-saving change counts each day once", async (timeZone, instant, positionByDate) => {
    await renderApp(await createDeviceAt(timeZone, instant, positionByDate), "/insights?tab=calendar");

    expect(await screen.findByRole("button", { name: "3 days read" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "45 pages" })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /, Middlemarch$/ })).toHaveLength(3);
});

test.each([
    ["America/Los_Angeles", "2026-06-17T23:59:00-07:00"],
    ["Pacific/Auckland", "2026-06-17T23:59:00+12:00"],
])("in %s, a missed day resets the streak at local midnight", async (timeZone, instant) => {
    const device = await createDeviceAt(timeZone, instant, { "2026-06-15": 10, "2026-06-16": 20 });
    await renderApp(device, "/insights?tab=habits");
    expect(await screen.findByLabelText("2 days in a row")).toBeOnTheScreen();

    await advanceClock(device, 61_000);

    expect(await screen.findByLabelText("0 days in a row")).toBeOnTheScreen();
});

test("the open calendar moves to January at midnight on New Year's Eve", async () => {
    const device = await createDeviceAt("Asia/Tokyo", "2026-12-31T23:59:00+09:00", {});
    await renderApp(device, "/insights?tab=calendar");

    await advanceClock(device, 61_000);

    expect(await screen.findByRole("button", { name: "January 2027, change month" })).toBeOnTheScreen();
});

test("a year's total is unchanged after travel across the date line", async () => {
    const device = await createDeviceAt("Pacific/Auckland", "2027-01-01T00:30:00+13:00", { "2026-12-31": 10 });
    await renderApp(device, "/insights?tab=habits");
    await logPageToday("35");

    globalThis.setTimeZone("America/Los_Angeles");
    device.clock.advanceTime(48 * 60 * 60 * 1000);
    await restartApp(device, "/insights");

    expect(await screen.findByRole("button", { name: "25 pages" })).toBeOnTheScreen();
});
