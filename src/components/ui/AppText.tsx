import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import type { ColorName } from "@/styles/colors";
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from "@/styles/typography";

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: "center" } });

/** Text in one of the type scale's variants and a theme color. */
export function AppText({ variant = "body", color = "text", isCentered, style, ...props }: AppTextProps): ReactNode {
    const { colors } = useTheme();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[variant], isCentered && styles.centered, { color: colors[color] }, style]}
            {...props}
        />
    );
}
