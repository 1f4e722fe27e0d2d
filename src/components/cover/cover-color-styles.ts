import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import { COVER_COLOR_SETS, type CoverDesign } from "@/styles/cover-design";

type CoverColorStyles = { fill: ViewStyle; bands: ViewStyle; text: TextStyle };

// A shelf mounts dozens of covers or spines, and on web a style sheet is much cheaper than the same inline styles.
const STYLES_BY_COLOR_SET = COVER_COLOR_SETS.map(({ background, foreground, patternColor }) =>
    StyleSheet.create({
        fill: { backgroundColor: background },
        bands: { borderColor: patternColor },
        text: { color: foreground },
    }),
);

/** Returns the styles that give a cover or a spine the colors of `design`. */
export function getCoverColorStyles(design: CoverDesign): CoverColorStyles {
    return STYLES_BY_COLOR_SET[design.colorSetIndex] as CoverColorStyles;
}
