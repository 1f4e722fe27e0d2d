import type { ReactNode } from "react";

import { SelectField, type SelectFieldProps } from "@/components/form/SelectField";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { formatRelativeDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { DatePickerSheet } from "./DatePickerSheet";

interface DateFieldProps extends Pick<SelectFieldProps, "label" | "error" | "style"> {
    value: CalendarDate | null;
    maxDate?: CalendarDate;
    onChange: (date: CalendarDate) => void;
}

/** A field for one day. */
export function DateField({ value, maxDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();

    return (
        <SelectField
            {...fieldProps}
            icon="calendar-outline"
            valueText={value && formatRelativeDate(value, today)}
            placeholder="Choose a date"
            onPress={() =>
                openSheet(
                    <DatePickerSheet
                        title={fieldProps.label}
                        initialDate={value ?? today}
                        maxDate={maxDate}
                        onSelect={onChange}
                    />,
                )
            }
        />
    );
}
