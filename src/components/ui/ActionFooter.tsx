import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const useStyles = createStylesHook((colors) => ({
    footer: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: SPACING.md,
        gap: SPACING.sm,
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
}));

/** The buttons pinned to the bottom of a screen, above the home indicator. */
export function ActionFooter({ style, ...props }: ViewProps): ReactNode {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
    return <View style={[useStyles().footer, { paddingBottom }, style]} {...props} />;
}
