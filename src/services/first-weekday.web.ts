import type { Day } from "date-fns";

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Returns the day on which the locale's week starts, from 0 (Sunday) to 6; Monday where the browser does not say. */
export function getFirstWeekday(): Day {
    const locale: LocaleWithWeekInfo = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
    return ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Day;
}
