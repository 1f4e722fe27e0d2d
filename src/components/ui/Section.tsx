import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";

import { AppText } from "./AppText";

interface SectionProps {
    title: string;
    /** Usually a TextButton, shown opposite the title. */
    action?: ReactNode;
    children?: ReactNode;
}

const styles = StyleSheet.create({
    // The header is a touch target tall, so it supplies most of the gap above the section.
    section: { marginTop: -SPACING.sm },
    header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.md },
    title: { flex: 1 },
    content: { gap: SPACING.md },
});

/** An uppercase section label above its content. */
export function Section({ title, action, children }: SectionProps): ReactNode {
    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <AppText role="heading" aria-level={2} variant="label" color="textMuted" style={styles.title}>
                    {title}
                </AppText>
                {action}
            </View>
            <View style={styles.content}>{children}</View>
        </View>
    );
}
