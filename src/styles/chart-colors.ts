import { applyOpacity, type ColorScheme, type ThemeColors } from "./colors";
import { COVER_COLOR_SETS, type CoverColorSet } from "./cover-design";

/** The accent's opacity at each intensity, from 0 (none) to 3 (most). */
const INTENSITY_OPACITIES = [0.1, 0.42, 0.7, 1];

function getCoverColor(index: number, role: keyof CoverColorSet): string {
    return (COVER_COLOR_SETS[index] as CoverColorSet)[role];
}

// Most cover backgrounds are too dark for a dark surface, so the dark series uses the pattern colors.
const SERIES_COLORS: Record<ColorScheme, string[]> = {
    light: [7, 6, 3, 11, 10].map((index) => getCoverColor(index, "background")),
    dark: [11, 8, 6, 4, 2].map((index) => getCoverColor(index, "patternColor")),
};

/** Returns the color of a chart's series at `index`. */
export function getSeriesColor(index: number, colorScheme: ColorScheme): string {
    const seriesColors = SERIES_COLORS[colorScheme];
    return seriesColors[index % seriesColors.length] as string;
}

/** Returns the tints of the accent color, indexed by intensity. */
export function listIntensityColors(colors: ThemeColors): string[] {
    return INTENSITY_OPACITIES.map((opacity) => applyOpacity(colors.accent, opacity));
}
