import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Field } from "@/components/form/Field";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { calendarDateSchema } from "@/models/fields";
import { formatDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { CalendarInput } from "./CalendarInput";

export interface DatePickerSheetProps {
    title: string;
    initialDate: CalendarDate;
    maxDate?: CalendarDate;
    onSelect: (date: CalendarDate) => void;
}

/** Picks a day with the platform's calendar. */
export function DatePickerSheet({ title, initialDate, maxDate, onSelect }: DatePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const [date, setDate] = useState(initialDate);
    const isComplete = calendarDateSchema.safeParse(date).success;
    const error = maxDate && date > maxDate ? `Choose ${formatDate(maxDate)} or earlier.` : undefined;

    function handleDone(): void {
        closeSheet();
        onSelect(date);
    }

    return (
        <Sheet
            title={title}
            footer={<Button label="Done" isDisabled={!isComplete || Boolean(error)} onPress={handleDone} />}
        >
            <Field error={error}>
                <CalendarInput value={date} maxDate={maxDate} onChange={setDate} />
            </Field>
        </Sheet>
    );
}
