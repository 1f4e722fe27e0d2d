import { formatDate, formatRelativeDate } from "@/utils/date-format";
import { addCalendarDays, type CalendarDate, isDayInCurrentYear, type PartialDate } from "@/utils/dates";

import type { EntryKind } from "./journal-entry";

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = { quote: "Quote", note: "Note", review: "Review" };

export const ENTRY_KIND_PLURAL_LABELS: Record<EntryKind, string> = {
    quote: "Quotes",
    note: "Notes",
    review: "Reviews",
};

/** Names a group of the timeline: "Today", "Tuesday 5 January", a date with its year, or "Undated" for null. */
export function formatTimelineHeading(date: PartialDate | null, today: CalendarDate): string {
    if (date === null) {
        return "Undated";
    }
    if (date === today || date === addCalendarDays(today, -1)) {
        return formatRelativeDate(date, today);
    }
    return isDayInCurrentYear(date, today) ? formatDate(date, "weekdayAndDay") : formatDate(date);
}
