import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SCREEN_MARGIN, SPACING } from "@/styles/layout";

interface CaptureFrameProps {
    caption: string;
    isBusy?: boolean;
    /** The camera preview or the photo. */
    children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
    frame: {
        flex: 1,
        marginHorizontal: SCREEN_MARGIN,
        alignItems: "center",
        justifyContent: "flex-end",
        overflow: "hidden",
        borderRadius: RADII.sheet,
        backgroundColor: colors.surfaceMuted,
    },
    caption: {
        margin: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        borderRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    captionText: { flexShrink: 1 },
}));

/** The rounded frame of the page being captured, with a caption over its lower edge. */
export function CaptureFrame({ caption, isBusy, children }: CaptureFrameProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={styles.frame}>
            {children}
            <View aria-live="polite" style={styles.caption}>
                {isBusy && <ActivityIndicator color={colors.accent} aria-hidden />}
                <AppText variant="secondaryStrong" isCentered style={styles.captionText}>
                    {caption}
                </AppText>
            </View>
        </View>
    );
}
