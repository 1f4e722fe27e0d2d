import { createContext, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { addCalendarDays, type CalendarDate, parseDate, toCalendarDate } from "@/utils/dates";

import { useServices } from "./services-context";
import { useRequiredContext } from "./use-required-context";

const TodayContext = createContext<CalendarDate | null>(null);

/** Provides the local date, and updates it at midnight and when the app returns to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
    const { clock } = useServices();
    const [today, setToday] = useState(() => toCalendarDate(clock.getTime()));

    useEffect(() => {
        let timeoutId: ReturnType<typeof setTimeout> | undefined;

        function scheduleUpdate(): void {
            const now = clock.getTime();
            const nextMidnight = parseDate(addCalendarDays(toCalendarDate(now), 1));
            clearTimeout(timeoutId);
            timeoutId = setTimeout(updateToday, nextMidnight.getTime() - now);
        }

        function updateToday(): void {
            setToday(toCalendarDate(clock.getTime()));
            scheduleUpdate();
        }

        scheduleUpdate();
        const subscription = AppState.addEventListener("change", updateToday);
        return () => {
            clearTimeout(timeoutId);
            subscription.remove();
        };
    }, [clock]);

    return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns today's local date. */
export function useToday(): CalendarDate {
    return useRequiredContext(TodayContext, "TodayProvider");
}
