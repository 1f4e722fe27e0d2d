import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect } from "react";

import { useCloseSheet } from "@/context/sheet-context";
import { parseDate, toCalendarDate } from "@/utils/dates";

import type { DatePickerSheetProps } from "./DatePickerSheet";

/** Presents the system date dialog. */
export function DatePickerSheet({ initialDate, maxDate, onSelect }: DatePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode: "date",
            value: parseDate(initialDate),
            maximumDate: maxDate ? parseDate(maxDate) : undefined,
            onChange: (event, date) => {
                closeSheet();
                if (event.type === "set" && date) {
                    onSelect(toCalendarDate(date));
                }
            },
            // An open sheet blocks touches, even though this one draws nothing.
            onError: (error) => {
                console.warn("DateTimePickerAndroid.open failed", error);
                closeSheet();
            },
        });
    }, [initialDate, maxDate, onSelect, closeSheet]);

    return null;
}
