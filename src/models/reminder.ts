import { z } from "zod";

import { formatTime } from "@/utils/date-format";

export const reminderTimeSchema = z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) });

/** A local time of day. */
export type ReminderTime = z.infer<typeof reminderTimeSchema>;

/** "blocked" is a scheduled reminder whose permission has since been withdrawn. */
export type ReminderStatus = "off" | "on" | "blocked";

export const DEFAULT_REMINDER_TIME: ReminderTime = { hour: 20, minute: 0 };

/** Returns a Date at the local `time`, on a fixed day that has no daylight-saving change. */
export function toReminderDate({ hour, minute }: ReminderTime): Date {
    return new Date(2026, 0, 14, hour, minute);
}

/** Returns the local time of day of `date`. */
export function toReminderTime(date: Date): ReminderTime {
    return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Formats `time` in the device's locale. */
export function formatReminderTime(time: ReminderTime): string {
    return formatTime(toReminderDate(time));
}
