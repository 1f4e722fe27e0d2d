import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { ColorName } from "@/styles/colors";
import { SPACING } from "@/styles/layout";

interface CoverCaptionProps {
    title: string;
    subtitle: string;
    subtitleColor?: ColorName;
}

// The default `textAlign` follows the script, so a right-to-left line would align right.
const styles = StyleSheet.create({
    title: { marginTop: SPACING.xs + 2, textAlign: "left" },
    subtitle: { textAlign: "left" },
});

/** The two lines under a cover in a grid. */
export function CoverCaption({ title, subtitle, subtitleColor = "textMuted" }: CoverCaptionProps): ReactNode {
    return (
        <>
            <AppText variant="smallTitle" numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
            <AppText variant="caption" color={subtitleColor} numberOfLines={1} style={styles.subtitle}>
                {subtitle}
            </AppText>
        </>
    );
}
