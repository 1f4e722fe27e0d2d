import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

const BADGE_SIZE = 24;

const useStyles = createStylesHook((colors) => ({
    steps: { paddingHorizontal: SPACING.lg - 2, paddingTop: SPACING.md, paddingBottom: SPACING.xs, gap: SPACING.sm },
    step: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        justifyContent: "center",
        borderRadius: RADII.round,
        backgroundColor: colors.accentMuted,
    },
    text: { flex: 1, minWidth: 0, paddingTop: 1 },
}));

/** The numbered steps that get a source's file. */
export function SourceSteps({ steps }: { steps: readonly string[] }): ReactNode {
    const styles = useStyles();
    return (
        <View role="list" style={styles.steps}>
            {steps.map((step, index) => (
                <View key={step} role="listitem" accessible style={styles.step}>
                    <View style={styles.badge}>
                        <AppText variant="secondaryStrong" color="accent" maxFontSizeMultiplier={1.2} isCentered>
                            {index + 1}
                        </AppText>
                    </View>
                    <AppText style={styles.text}>{step}</AppText>
                </View>
            ))}
        </View>
    );
}
