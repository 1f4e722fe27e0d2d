import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import type { ColorName } from "@/styles/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export const DEFAULT_ICON_SIZE = 22;

/** A decorative Ionicons glyph. Use `Icon`, which prefers the platform's own symbol. */
export function FontIcon({ name, size = DEFAULT_ICON_SIZE, color = "text" }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
