import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateField } from "@/components/date/DateField";
import { FormTextField } from "@/components/form/FormTextField";
import { PositionField } from "@/components/form/PositionField";
import { useToday } from "@/context/today-context";
import type { EntryValues } from "@/models/entry-form";
import { SPACING } from "@/styles/layout";

interface EntryFieldsProps {
    control: Control<EntryValues>;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.lg },
    narrowField: { flexGrow: 1, flexBasis: 96 },
    wideField: { flexGrow: 1, flexBasis: 170 },
});

function EntryPositionField({ control }: EntryFieldsProps): ReactNode {
    const unit = useWatch({ control, name: "positionUnit" });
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
                    style={unit === "pages" ? styles.narrowField : styles.wideField}
                />
            )}
        />
    );
}

/** A quote's optional page, location and comment. */
export function QuoteDetailFields({ control }: EntryFieldsProps): ReactNode {
    return (
        <>
            <View style={styles.row}>
                <EntryPositionField control={control} />
                <FormTextField control={control} name="location" label="Chapter or location" style={styles.wideField} />
            </View>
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
    return (
        <View style={styles.row}>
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
                        style={styles.wideField}
                    />
                )}
            />
        </View>
    );
}
