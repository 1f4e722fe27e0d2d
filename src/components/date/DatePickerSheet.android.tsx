import { type ReactNode, useEffect } from "react";

import { useCloseSheet } from "@/context/sheet-context";
import { parseDate, toCalendarDate } from "@/utils/dates";

import type { DatePickerSheetProps } from "./DatePickerSheet";
import { openAndroidPicker } from "./open-android-picker";

/** Presents the system date dialog. */
export function DatePickerSheet({ initialDate, maxDate, onSelect }: DatePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    useEffect(() => {
        openAndroidPicker({
            mode: "date",
            value: parseDate(initialDate),
            maximumDate: maxDate ? parseDate(maxDate) : undefined,
            onClose: closeSheet,
            onSelect: (date) => onSelect(toCalendarDate(date)),
        });
    }, [initialDate, maxDate, onSelect, closeSheet]);

    return null;
}
