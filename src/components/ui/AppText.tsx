import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTextColorStyles } from "@/hooks/theme/use-text-color-styles";
import type { ColorName } from "@/styles/colors";
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from "@/styles/typography";

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: "center" } });

/** Text in one of the type scale's variants and a theme color. */
export function AppText({ variant = "body", color = "text", isCentered, style, ...props }: AppTextProps): ReactNode {
    const colorStyles = useTextColorStyles();
    return (
        <Text
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[styles[variant], isCentered && styles.centered, colorStyles[color], style]}
            {...props}
        />
    );
}
