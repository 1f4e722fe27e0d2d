import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { ColorName } from "@/styles/colors";
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from "@/styles/typography";

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: "center" } });

const useColorStyles = createStylesHook((colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

/** Text in one of the type scale's variants and a theme color. */
export function AppText({ variant = "body", color = "text", isCentered, style, ...props }: AppTextProps): ReactNode {
    const colorStyles = useColorStyles();
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[styles[variant], isCentered && styles.centered, colorStyles[color], style]}
            {...props}
        />
    );
}
