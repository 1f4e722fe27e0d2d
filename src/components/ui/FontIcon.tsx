import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { useTextColorStyles } from "@/hooks/theme/use-text-color-styles";
import type { ColorName } from "@/styles/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export const DEFAULT_ICON_SIZE = 22;

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });

/** A decorative Ionicons glyph. Use `Icon`, which prefers the platform's own symbol. */
export function FontIcon({ name, size = DEFAULT_ICON_SIZE, color = "text" }: IconProps): ReactNode {
    const colorStyle = useTextColorStyles()[color];
    // StartupGate loads the font. The Ionicons component would look it up again for every icon.
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            selectable={false}
            style={[{ fontSize: size }, styles.glyph, colorStyle]}
        >
            {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
        </Text>
    );
}
