import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useLibrary } from "@/context/library-context";
import { useAction } from "@/hooks/library/use-action";
import { useLocalValue } from "@/hooks/library/use-local-value";
import { DEFAULT_REMINDER_TIME, type ReminderTime } from "@/models/reminder";
import type { ReminderScheduler } from "@/services/reminder-scheduler";
import { setLocalValue } from "@/storage/local-value-storage";
import { REMINDER_TIME } from "@/storage/statistics/habit-storage";

interface Reminder {
    isEnabled: boolean;
    /** True when the system refused the permission request, or withdrew it from an enabled reminder. */
    isPermissionDenied: boolean;
    time: ReminderTime;
    setEnabled: (isEnabled: boolean) => void;
    /** Moves the enabled reminder to `time`. */
    setTime: (time: ReminderTime) => void;
}

/** Returns the daily reminder's state and actions. Permission is requested only by `setEnabled(true)`. */
export function useReminder(scheduler: ReminderScheduler): Reminder {
    const { database } = useLibrary();
    const time = useLocalValue(REMINDER_TIME).data ?? DEFAULT_REMINDER_TIME;
    const [isRequestDenied, setIsRequestDenied] = useState(false);
    const { data: status = "off", refetch } = useQuery({
        queryKey: ["reminderStatus"],
        queryFn: scheduler.getStatus,
        staleTime: 0,
    });

    // The permission can change in the system's settings while the app is in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState === "background") {
                setIsRequestDenied(false);
            } else {
                void refetch();
            }
        });
        return () => subscription.remove();
    }, [refetch]);

    const toggleAction = useAction(async (isEnabled: boolean) => {
        const isGranted = isEnabled && (await scheduler.requestPermission());
        setIsRequestDenied(isEnabled && !isGranted);
        await (isGranted ? scheduler.scheduleReminder(time) : scheduler.cancelReminder());
        await refetch();
    }, "Couldn't change the reminder. Try again.");

    const timeAction = useAction(
        // The time is stored in the same transaction, so that a failure to schedule rolls it back.
        (newTime: ReminderTime) =>
            database.write(async (transaction) => {
                await setLocalValue(transaction, REMINDER_TIME, newTime);
                await scheduler.scheduleReminder(newTime);
            }),
        "Couldn't change the reminder's time. Try again.",
    );

    return {
        isEnabled: status !== "off",
        isPermissionDenied: isRequestDenied || status === "blocked",
        time,
        setEnabled: toggleAction.run,
        setTime: timeAction.run,
    };
}
