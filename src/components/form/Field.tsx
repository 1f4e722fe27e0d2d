import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/styles/layout";

import { useAnnouncement } from "./use-announcement";

export interface FieldProps {
    label?: string;
    /** Shown under the control while there is no error. */
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs + 2 } });

/** A form control with its label above it, and its hint or error under it. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactNode {
    useAnnouncement(error);
    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && (
                <AppText variant="label" color="textMuted">
                    {label}
                </AppText>
            )}
            {children}
            {Boolean(error ?? hint) && (
                <AppText role={error ? "alert" : undefined} variant="secondary" color={error ? "danger" : "textMuted"}>
                    {error ?? hint}
                </AppText>
            )}
        </View>
    );
}
