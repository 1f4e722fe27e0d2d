import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    intro: { maxWidth: 400, alignSelf: "center", padding: SPACING.sm, gap: SPACING.xs },
});

/** Says that nothing on the Support screen is required. */
export function SupportIntro(): ReactNode {
    return (
        <View style={styles.intro}>
            <AppText role="heading" aria-level={2} variant="display" isCentered>
                Free for every reader
            </AppText>
            <AppText color="textMuted" isCentered>
                Tracking, stats and sync cost nothing, with no ads, book limit or subscription. Chipping in is up to
                you.
            </AppText>
        </View>
    );
}
