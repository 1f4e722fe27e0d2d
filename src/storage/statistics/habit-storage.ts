import { and, between, eq, not, sql } from "drizzle-orm";

import type { DayAmount } from "@/models/heat-strip";
import { type ReminderTime, reminderTimeSchema } from "@/models/reminder";
import type { CalendarDate } from "@/utils/dates";

import type { LocalValue } from "../local-value-storage";
import { books } from "../schema/books";
import { reads, sessions } from "../schema/progress";
import type { Connection } from "../transaction";
import { isLiveReadOfBook, sessionAmount } from "./conditions";

/** The reminder's time. Whether it is on is read from the system's schedule. */
export const REMINDER_TIME: LocalValue<ReminderTime> = { key: "reminderTime", schema: reminderTimeSchema };

/** Returns how much was read on each day from `startDate` to `endDate`, inclusive, that has a Session. */
export function listDayAmounts(
    connection: Connection,
    startDate: CalendarDate,
    endDate: CalendarDate,
): Promise<DayAmount[]> {
    return connection
        .select({ date: sessions.date, amount: sql<number>`total(coalesce(${sessions.minutes}, ${sessionAmount}))` })
        .from(sessions)
        .innerJoin(reads, eq(reads.id, sessions.readId))
        .innerJoin(books, isLiveReadOfBook)
        .where(and(not(sessions.deleted), between(sessions.date, startDate, endDate)))
        .groupBy(sessions.date);
}
