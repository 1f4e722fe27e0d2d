import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect } from "react";

import { useCloseSheet } from "@/context/sheet-context";
import { toReminderDate, toReminderTime } from "@/models/reminder";

import type { TimePickerSheetProps } from "./TimePickerSheet";

/** Presents the system time dialog. */
export function TimePickerSheet({ initialTime, onSelect }: TimePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode: "time",
            value: toReminderDate(initialTime),
            onChange: (event, date) => {
                closeSheet();
                if (event.type === "set" && date) {
                    onSelect(toReminderTime(date));
                }
            },
            // An open sheet blocks touches, even though this one draws nothing.
            onError: (error) => {
                console.warn("DateTimePickerAndroid.open failed", error);
                closeSheet();
            },
        });
    }, [initialTime, onSelect, closeSheet]);

    return null;
}
