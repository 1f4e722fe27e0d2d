import { type ReactNode, useEffect } from "react";

import { openAndroidPicker } from "@/components/date/open-android-picker";
import { useCloseSheet } from "@/context/sheet-context";
import { toReminderDate, toReminderTime } from "@/models/reminder";

import type { TimePickerSheetProps } from "./TimePickerSheet";

/** Presents the system time dialog. */
export function TimePickerSheet({ initialTime, onSelect }: TimePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    useEffect(() => {
        openAndroidPicker({
            mode: "time",
            value: toReminderDate(initialTime),
            onClose: closeSheet,
            onSelect: (date) => onSelect(toReminderTime(date)),
        });
    }, [initialTime, onSelect, closeSheet]);

    return null;
}
