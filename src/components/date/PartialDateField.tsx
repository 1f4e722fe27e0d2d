import type { ReactNode } from "react";

import { SelectField, type SelectFieldProps } from "@/components/form/SelectField";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { getYearPeriod } from "@/models/period";
import { formatDate } from "@/utils/date-format";
import { getDatePrecision, parseDate, type PartialDate, toCalendarDate } from "@/utils/dates";

import { DatePickerSheet } from "./DatePickerSheet";
import { MonthPickerSheet } from "./MonthPickerSheet";

interface PartialDateFieldProps extends Pick<SelectFieldProps, "label" | "error" | "style"> {
    /** Null is an unknown date. */
    value: PartialDate | null;
    onChange: (date: PartialDate | null) => void;
}

/** A field for a past date that the reader knows to the day, the month, the year, or not at all. */
export function PartialDateField({ value, onChange, ...fieldProps }: PartialDateFieldProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const pickerProps = {
        title: fieldProps.label,
        initialDate: toCalendarDate(parseDate(value ?? today)),
        maxDate: today,
        onSelect: onChange,
    };
    const initialMonthOrYear = value && getDatePrecision(value) === "month" ? value : getYearPeriod(value ?? today);
    const actions: SheetAction[] = [
        { label: "Today", icon: "today-outline", onPress: () => onChange(today) },
        {
            label: "Choose a day",
            icon: "calendar-outline",
            onPress: () => openSheet(<DatePickerSheet {...pickerProps} />),
        },
        {
            label: "Only the month or year",
            icon: "calendar-clear-outline",
            onPress: () => openSheet(<MonthPickerSheet {...pickerProps} initialDate={initialMonthOrYear} />),
        },
        { label: "I don't remember", icon: "help-circle-outline", onPress: () => onChange(null) },
    ];

    return (
        <SelectField
            {...fieldProps}
            icon="calendar-outline"
            valueText={value === today ? "Today" : value && formatDate(value)}
            placeholder="Unknown"
            onPress={() => openSheet(<ActionSheet title={fieldProps.label} actions={actions} />)}
        />
    );
}
