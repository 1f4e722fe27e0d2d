import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";

import { DateField } from "@/components/date/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { FormTextField } from "@/components/form/FormTextField";
import { PositionField } from "@/components/form/PositionField";
import { useRowFieldStyle } from "@/components/form/use-row-field-style";
import { useToday } from "@/context/today-context";
import { useBookDetail } from "@/hooks/book/use-book-detail";
import type { EntryValues } from "@/models/entry-form";

interface EntryFieldsProps {
    control: Control<EntryValues>;
}

const FIELD_WIDTHS = { narrow: 96, wide: 170 };

function EntryPositionField({ control }: EntryFieldsProps): ReactNode {
    const unit = useWatch({ control, name: "positionUnit" });
    const fieldStyle = useRowFieldStyle(unit === "pages" ? FIELD_WIDTHS.narrow : FIELD_WIDTHS.wide);
    return (
        <Controller
            control={control}
            name="position"
            render={({ field, fieldState }) => (
                <PositionField
                    label={unit === "pages" ? "Page" : "Time"}
                    unit={unit}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                    style={fieldStyle}
                />
            )}
        />
    );
}

/** A quote's optional page, location and comment. */
export function QuoteDetailFields({ control }: EntryFieldsProps): ReactNode {
    const locationStyle = useRowFieldStyle(FIELD_WIDTHS.wide);
    const { data: detail } = useBookDetail(useWatch({ control, name: "bookId" }));
    const locationLabel = detail?.book.format === "audio" ? "Chapter or time" : "Chapter or location";
    return (
        <>
            <FieldRow>
                <EntryPositionField control={control} />
                <FormTextField control={control} name="location" label={locationLabel} style={locationStyle} />
            </FieldRow>
            <FormTextField
                control={control}
                name="comment"
                label="Comment"
                placeholder="Why this one? (optional)"
                multiline
            />
        </>
    );
}

/** A note's optional page or time, and its date. */
export function NoteDetailFields({ control }: EntryFieldsProps): ReactNode {
    const today = useToday();
    const dateStyle = useRowFieldStyle(FIELD_WIDTHS.wide);
    return (
        <FieldRow>
            <EntryPositionField control={control} />
            <Controller
                control={control}
                name="date"
                render={({ field }) => (
                    <DateField
                        label="Date"
                        value={field.value}
                        maxDate={today}
                        onChange={field.onChange}
                        style={dateStyle}
                    />
                )}
            />
        </FieldRow>
    );
}
