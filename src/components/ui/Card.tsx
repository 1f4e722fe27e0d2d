import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

export const CARD_PADDING = SPACING.lg - 2;
export const CARD_BORDER_WIDTH = 1;

const useStyles = createStylesHook((colors) => ({
    card: {
        padding: CARD_PADDING,
        gap: SPACING.sm,
        borderRadius: RADII.card,
        borderWidth: CARD_BORDER_WIDTH,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));

/** A flat, bordered surface. */
export function Card({ style, ...props }: ViewProps): ReactNode {
    return <View style={[useStyles().card, style]} {...props} />;
}
