import {
    AndroidImportance,
    cancelScheduledNotificationAsync,
    getAllScheduledNotificationsAsync,
    getNotificationChannelAsync,
    getPermissionsAsync,
    requestPermissionsAsync,
    SchedulableTriggerInputTypes,
    scheduleNotificationAsync,
    setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

import type { ReminderStatus, ReminderTime } from "@/models/reminder";

export interface ReminderScheduler {
    /** Reads the system's schedule. It never prompts for permission. */
    getStatus: () => Promise<ReminderStatus>;
    /** Prompts for permission if the system still allows a prompt. Returns true when a reminder can be shown. */
    requestPermission: () => Promise<boolean>;
    /** Schedules the local daily notification at `time`, replacing the previous one. */
    scheduleReminder: (time: ReminderTime) => Promise<void>;
    cancelReminder: () => Promise<void>;
}

/** Identifies both the notification and its Android channel. */
const REMINDER_ID = "reading-reminder";

/** On Android, the reader can turn off one channel while the app's permission stays granted. */
async function isChannelEnabled(): Promise<boolean> {
    const channel = Platform.OS === "android" ? await getNotificationChannelAsync(REMINDER_ID) : null;
    return channel?.importance !== AndroidImportance.NONE;
}

async function getStatus(): Promise<ReminderStatus> {
    const requests = await getAllScheduledNotificationsAsync();
    if (!requests.some((request) => request.identifier === REMINDER_ID)) {
        return "off";
    }
    const { granted } = await getPermissionsAsync();
    return granted && (await isChannelEnabled()) ? "on" : "blocked";
}

async function requestPermission(): Promise<boolean> {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === "android") {
        await setNotificationChannelAsync(REMINDER_ID, {
            name: "Reading reminder",
            importance: AndroidImportance.DEFAULT,
        });
    }
    const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return granted && isChannelEnabled();
}

async function scheduleReminder(time: ReminderTime): Promise<void> {
    await scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title: "Time for a few pages?", body: "Your book is right where you left it.", sound: true },
        trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, ...time },
    });
}

/** The daily reminder. Null on a platform that cannot schedule notifications. */
export const reminderScheduler: ReminderScheduler | null = {
    getStatus,
    requestPermission,
    scheduleReminder,
    cancelReminder: () => cancelScheduledNotificationAsync(REMINDER_ID),
};
