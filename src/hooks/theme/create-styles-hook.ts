import { StyleSheet } from "react-native";

import { useTheme } from "@/context/theme-context";
import type { ThemeColors } from "@/styles/colors";

/** Returns a hook for the style sheet that `buildStyles` makes from the current colors. It is built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
    const stylesByColors = new WeakMap<ThemeColors, Styles>();

    function getStyles(colors: ThemeColors): Styles {
        const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
        stylesByColors.set(colors, styles);
        return styles;
    }

    return () => getStyles(useTheme().colors);
}
