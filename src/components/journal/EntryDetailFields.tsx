import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { DateField } from "@/components/date/DateField";
import { FormTextField } from "@/components/form/FormTextField";
import { PositionField } from "@/components/form/PositionField";
import { useToday } from "@/context/today-context";
import { useBookDetail } from "@/hooks/book/use-book-detail";
import type { EntryValues } from "@/models/entry-form";
import { SPACING } from "@/styles/layout";

interface EntryFieldsProps {
    control: Control<EntryValues>;
}

const FIELD_WIDTHS = { narrow: 96, wide: 170 };

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.lg },
});

/** Returns the style of a field in the row. Its basis follows the text scale, so large text gives each field a line. */
function useFieldStyle(size: keyof typeof FIELD_WIDTHS): ViewStyle {
    return { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTHS[size] * useWindowDimensions().fontScale };
}

function EntryPositionField({ control }: EntryFieldsProps): ReactNode {
    const unit = useWatch({ control, name: "positionUnit" });
    const fieldStyle = useFieldStyle(unit === "pages" ? "narrow" : "wide");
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
    const locationStyle = useFieldStyle("wide");
    const { data: detail } = useBookDetail(useWatch({ control, name: "bookId" }));
    const locationLabel = detail?.book.format === "audio" ? "Chapter or time" : "Chapter or location";
    return (
        <>
            <View style={styles.row}>
                <EntryPositionField control={control} />
                <FormTextField control={control} name="location" label={locationLabel} style={locationStyle} />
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
    const dateStyle = useFieldStyle("wide");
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
                        style={dateStyle}
                    />
                )}
            />
        </View>
    );
}
