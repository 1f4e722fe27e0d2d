import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";

const useStyles = createStylesHook((colors) => ({
    card: {
        padding: SPACING.lg - 2,
        gap: SPACING.sm,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
}));

/** A flat, bordered surface. */
export function Card({ style, ...props }: ViewProps): ReactNode {
    return <View style={[useStyles().card, style]} {...props} />;
}
