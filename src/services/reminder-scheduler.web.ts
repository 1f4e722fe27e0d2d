import type { ReminderScheduler } from "./reminder-scheduler";

/** A browser cannot show a scheduled notification without a push server. */
export const reminderScheduler: ReminderScheduler | null = null;
