import { type ReactNode, useEffect, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { Field } from "@/components/form/Field";
import { TextField } from "@/components/form/TextField";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { getYearPeriod } from "@/models/period";
import { formatDate } from "@/utils/date-format";
import { type CalendarDate, isDateBefore, type PartialDate } from "@/utils/dates";

interface MonthPickerSheetProps {
    title: string;
    /** Its month is selected too, unless it is only a year. */
    initialDate: PartialDate;
    maxDate: CalendarDate;
    /** Called with each valid choice before it is confirmed, and with null once that choice ends. */
    onDraftChange?: (date: PartialDate | null) => void;
    onSelect: (date: PartialDate) => void;
}

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, "0"));

function findDateError(date: PartialDate, maxDate: CalendarDate): string | undefined {
    if (!/^[12]\d{3}(-|$)/.test(date)) {
        return "Enter a four-digit year.";
    }
    return isDateBefore(maxDate, date) ? "That's in the future." : undefined;
}

/** Picks a year, and optionally a month in it. */
export function MonthPickerSheet({
    title,
    initialDate,
    maxDate,
    onDraftChange,
    onSelect,
}: MonthPickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const [year, setYear] = useState(getYearPeriod(initialDate));
    const [month, setMonth] = useState(initialDate.slice(5, 7) || null);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const date = month ? `${year}-${month}` : year;
    const error = findDateError(date, maxDate);

    useEffect(() => {
        onDraftChange?.(error ? null : date);
        return () => onDraftChange?.(null);
    }, [date, error, onDraftChange]);

    function handleDone(): void {
        setIsSubmitted(true);
        if (!error) {
            closeSheet();
            onSelect(date);
        }
    }

    return (
        <Sheet title={title} footer={<Button label="Done" onPress={handleDone} />}>
            <TextField
                label="Year"
                inputMode="numeric"
                maxLength={4}
                selectTextOnFocus
                value={year}
                error={isSubmitted ? error : undefined}
                onChangeText={setYear}
            />
            <Field label="Month (optional)">
                <ChipRow>
                    {MONTH_NUMBERS.map((monthNumber) => (
                        <Chip
                            key={monthNumber}
                            role="checkbox"
                            label={formatDate(`2000-${monthNumber}`, "shortMonthName")}
                            isSelected={monthNumber === month}
                            onPress={() => setMonth(monthNumber === month ? null : monthNumber)}
                        />
                    ))}
                </ChipRow>
            </Field>
        </Sheet>
    );
}
