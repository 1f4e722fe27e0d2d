import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createReadingBook } from "@tests/support/factories";
import { enterText, pressButton } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createSessions } from "@tests/support/sessions";
import { createTestDevice } from "@tests/support/test-device";

const HABITS_URL = "/insights?tab=habits";
const notifications = jest.mocked(Notifications);
let device;
let requestById;

beforeEach(async () => {
    device = await createTestDevice();
    requestById = new Map();
    jest.clearAllMocks();
    notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => listRequests());
    notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
        requestById.set(request.identifier, request),
    );
    notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => requestById.delete(id));
    setPermission(true);
    setChannelImportance(Notifications.AndroidImportance.DEFAULT);
});

function listRequests() {
    return [...requestById.values()];
}

function setPermission(granted) {
    notifications.getPermissionsAsync.mockResolvedValue({ granted });
    notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

function setChannelImportance(importance) {
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance });
}

function findReminderSwitch() {
    return screen.findByRole("switch", { name: "Reading reminder" });
}

async function setReminderEnabled(isEnabled) {
    fireEvent(await findReminderSwitch(), "valueChange", isEnabled);
    await advanceTimers();
}

async function pickTime(hour, minute) {
    const date = new Date(2026, 0, 14, hour, minute);
    await pressButton(/^Time, /);
    if (Platform.OS === "android") {
        act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onChange({ type: "set" }, date));
        await advanceTimers();
        return;
    }
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "change", { type: "set" }, date);
    await pressButton("Done");
}

describe("streaks", () => {
    test("acceptance 11: three days before today are a streak of 3, and logging today makes it 4", async () => {
        const { ids } = await createReadingBook(device.database);
        await createSessions(device.database, ids, { "2026-06-14": 10, "2026-06-15": 20, "2026-06-16": 30 });
        await renderApp(device);

        await pressButton(/^3-day streak/);
        expect(await screen.findByLabelText("3 days in a row")).toBeOnTheScreen();
        await pressButton("Log today's reading");
        await pressButton(/^Middlemarch/);
        await enterText("Page number", "40");
        await pressButton("Save");

        expect(await screen.findByLabelText("4 days in a row")).toBeOnTheScreen();
    });

    test("keeps the longest streak after a missed day", async () => {
        const { ids } = await createReadingBook(device.database);
        await createSessions(device.database, ids, { "2026-06-14": 10, "2026-06-15": 20 });
        await renderApp(device, HABITS_URL);

        expect(await screen.findByLabelText("0 days in a row")).toBeOnTheScreen();
        expect(screen.getByLabelText("2 longest streak")).toBeOnTheScreen();
    });

    test("describes the days-read strip month by month", async () => {
        const { ids } = await createReadingBook(device.database);
        await createSessions(device.database, ids, { "2026-05-31": 10, "2026-06-01": 20, "2026-06-09": 30 });
        await renderApp(device, HABITS_URL);

        expect(await screen.findByRole("img", { name: /1 day in May, 2 days in June$/ })).toBeOnTheScreen();
    });
});

describe("the reminder", () => {
    beforeEach(() => renderApp(device, HABITS_URL));

    test("is off by default, and requests no permission", async () => {
        expect(await findReminderSwitch()).not.toBeChecked();
        expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
        expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    });

    test("is scheduled daily at 20:00 when turned on", async () => {
        await setReminderEnabled(true);

        expect(await findReminderSwitch()).toBeChecked();
        expect(listRequests()).toMatchObject([{ trigger: { type: "daily", hour: 20, minute: 0 } }]);
    });

    test("creates its channel on Android only", async () => {
        await setReminderEnabled(true);

        expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
    });

    test("does not mention a streak", async () => {
        await setReminderEnabled(true);

        expect(JSON.stringify(listRequests()[0].content)).not.toMatch(/streak|lose|miss/i);
    });

    test("is replaced, not duplicated, when its time changes", async () => {
        await setReminderEnabled(true);

        await pickTime(7, 45);

        expect(listRequests()).toMatchObject([{ trigger: { hour: 7, minute: 45 } }]);
    });

    test("keeps its time after a restart", async () => {
        await setReminderEnabled(true);
        await pickTime(7, 45);

        await restartApp(device, HABITS_URL);

        expect(await screen.findByRole("button", { name: /^Time, 7:45\sAM/ })).toBeOnTheScreen();
    });

    test("keeps its previous time when scheduling fails", async () => {
        await setReminderEnabled(true);
        notifications.scheduleNotificationAsync.mockRejectedValue(new Error("Scheduler unavailable"));
        jest.spyOn(console, "warn").mockImplementationOnce(() => {});

        await pickTime(7, 45);

        expect(await screen.findByText("Couldn't change the reminder's time. Try again.")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: /^Time, 8:00\sPM/ })).toBeOnTheScreen();
    });

    test("is cancelled when turned off", async () => {
        await setReminderEnabled(true);

        await setReminderEnabled(false);

        expect(listRequests()).toEqual([]);
    });

    test("stays off and offers Settings when permission is denied", async () => {
        setPermission(false);

        await setReminderEnabled(true);

        expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
        expect(await findReminderSwitch()).not.toBeChecked();
    });

    test("says so when permission is withdrawn later", async () => {
        await setReminderEnabled(true);
        setPermission(false);

        await restartApp(device, HABITS_URL);

        expect(await screen.findByText("Notifications are off for Deckle")).toBeOnTheScreen();
    });

    if (Platform.OS === "android") {
        test("offers Settings when its channel is turned off", async () => {
            await setReminderEnabled(true);
            setChannelImportance(Notifications.AndroidImportance.NONE);

            await restartApp(device, HABITS_URL);

            expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
        });
    }
});
