import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import { type CalendarDate, parseDate, toCalendarDate } from "@/utils/dates";

export interface CalendarInputProps {
    value: CalendarDate;
    maxDate?: CalendarDate;
    onChange: (date: CalendarDate) => void;
}

/** The iOS inline calendar. */
export function CalendarInput({ value, maxDate, onChange }: CalendarInputProps): ReactNode {
    const { colors, colorScheme } = useTheme();
    return (
        <DateTimePicker
            mode="date"
            display="inline"
            value={parseDate(value)}
            maximumDate={maxDate ? parseDate(maxDate) : undefined}
            accentColor={colors.accent}
            themeVariant={colorScheme}
            style={{ alignSelf: "center" }}
            onChange={(_event, date) => date && onChange(toCalendarDate(date))}
        />
    );
}
