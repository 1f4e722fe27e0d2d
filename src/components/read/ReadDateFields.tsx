import type { ReactNode } from "react";
import { type Control, Controller, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { PartialDateField } from "@/components/date/PartialDateField";
import type { ReadFormValues } from "@/models/read-form";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.lg },
    // The basis fits a full date on one line, so a narrow screen stacks the fields.
    field: { flexGrow: 1, flexBasis: 156 },
});

// A change of either date can resolve the error on `finishedAt`.
const DATE_RULES = { deps: "finishedAt" as const };

/** A Read's start date and, once it is closed, its end date. */
export function ReadDateFields({ control }: { control: Control<ReadFormValues> }): ReactNode {
    const outcome = useWatch({ control, name: "outcome" });

    const renderField = (name: "startedAt" | "finishedAt", label: string): ReactNode => (
        <Controller
            control={control}
            name={name}
            rules={DATE_RULES}
            render={({ field, fieldState }) => (
                <PartialDateField
                    label={label}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChange={field.onChange}
                    style={styles.field}
                />
            )}
        />
    );

    return (
        <View style={styles.row}>
            {renderField("startedAt", "Started")}
            {outcome !== "in_progress" && renderField("finishedAt", outcome === "dnf" ? "Stopped" : "Finished")}
        </View>
    );
}
