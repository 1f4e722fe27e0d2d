import type { Day } from "date-fns";
import { getCalendars, Weekday } from "expo-localization";

/** Returns the day on which the device's week starts, from 0 (Sunday) to 6. */
export function getFirstWeekday(): Day {
    return ((getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day;
}
