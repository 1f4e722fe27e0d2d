import type { ReactNode } from "react";

import { SelectField, type SelectFieldProps } from "@/components/form/SelectField";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { formatRelativeDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { DatePickerSheet } from "./DatePickerSheet";

interface DateFieldProps extends Pick<SelectFieldProps, "label" | "error" | "style"> {
    value: CalendarDate | null;
    maxDate?: CalendarDate;
    onChange: (date: CalendarDate) => void;
    /** Makes the date optional: pressing a field that has a value then offers to change or remove it. */
    onClear?: () => void;
}

/** A field for one day. */
export function DateField({ value, maxDate, onChange, onClear, ...fieldProps }: DateFieldProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const title = fieldProps.label;

    function openPicker(): void {
        openSheet(<DatePickerSheet title={title} initialDate={value ?? today} maxDate={maxDate} onSelect={onChange} />);
    }

    function handlePress(): void {
        if (value === null || !onClear) {
            openPicker();
            return;
        }
        const actions: SheetAction[] = [
            { label: "Choose a day", icon: "calendar-outline", onPress: openPicker },
            { label: "Remove the date", icon: "close-circle-outline", onPress: onClear },
        ];
        openSheet(<ActionSheet title={title} actions={actions} />);
    }

    return (
        <SelectField
            {...fieldProps}
            icon="calendar-outline"
            valueText={value && formatRelativeDate(value, today)}
            placeholder={onClear ? "Optional" : "Choose a date"}
            onPress={handlePress}
        />
    );
}
