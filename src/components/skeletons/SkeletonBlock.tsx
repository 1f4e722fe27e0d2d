import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";

import { useTheme } from "@/context/theme-context";

interface SkeletonBlockProps {
    width?: DimensionValue;
    height: number;
    borderRadius?: number;
}

/** A still placeholder in the shape of content that is loading. */
export function SkeletonBlock({ width = "100%", height, borderRadius = 6 }: SkeletonBlockProps): ReactNode {
    return <View style={{ width, height, borderRadius, backgroundColor: useTheme().colors.surfaceMuted }} />;
}
