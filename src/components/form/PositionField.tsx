import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { PositionUnit } from "@/models/position";
import type { PositionText } from "@/models/position-text";
import { SPACING } from "@/styles/layout";

import { Field, type FieldProps } from "./Field";
import { TextField } from "./TextField";

interface PositionFieldProps extends Pick<FieldProps, "hint" | "error" | "style"> {
    label: string;
    unit: PositionUnit;
    value: PositionText;
    autoFocus?: boolean;
    onChange: (value: PositionText) => void;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: SPACING.sm },
    part: { flex: 1 },
    suffix: { paddingRight: SPACING.sm },
});

/** A page number, or hours and minutes. Parse its value with `parsePositionText`. */
export function PositionField({ unit, value, autoFocus, onChange, ...fieldProps }: PositionFieldProps): ReactNode {
    if (unit === "pages") {
        return (
            <TextField
                {...fieldProps}
                inputMode="numeric"
                autoFocus={autoFocus}
                value={value.pages}
                onChangeText={(pages) => onChange({ ...value, pages })}
            />
        );
    }
    return (
        <Field {...fieldProps}>
            <View style={styles.row}>
                {(["hours", "minutes"] as const).map((part) => (
                    <TextField
                        key={part}
                        label={`${fieldProps.label}, ${part}`}
                        isLabelHidden
                        inputMode="numeric"
                        autoFocus={autoFocus && part === "hours"}
                        value={value[part]}
                        onChangeText={(text) => onChange({ ...value, [part]: text })}
                        trailing={
                            <AppText color="textMuted" style={styles.suffix}>
                                {part === "hours" ? "h" : "min"}
                            </AppText>
                        }
                        style={styles.part}
                    />
                ))}
            </View>
        </Field>
    );
}
