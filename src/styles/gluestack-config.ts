import { PALETTE_NAMES, type PaletteName } from "@/models/settings";

import { COLOR_SCHEMES, type ColorScheme, getThemeColors } from "./colors";
import { CONTROL_HEIGHT, DISABLED_OPACITY, PRESSED_OPACITY, RADII, SPACING } from "./layout";

/** Returns the name of the gluestack theme for `palette` in `colorScheme`. */
export function getGluestackThemeName(palette: PaletteName, colorScheme: ColorScheme): string {
    return `${palette}_${colorScheme}`;
}

const themes = Object.fromEntries(
    PALETTE_NAMES.flatMap((palette) =>
        COLOR_SCHEMES.map((colorScheme) => [
            getGluestackThemeName(palette, colorScheme),
            { colors: getThemeColors(palette, colorScheme) },
        ]),
    ),
);

const components = {
    Button: {
        theme: {
            minHeight: CONTROL_HEIGHT,
            paddingHorizontal: SPACING.lg,
            paddingVertical: SPACING.sm,
            borderRadius: RADII.control,
            flexDirection: "row",
            alignItems: "center",
            justifyContent: "center",
            gap: SPACING.sm,
            ":active": { opacity: PRESSED_OPACITY },
            ":disabled": { opacity: DISABLED_OPACITY },
        },
    },
    Input: {
        theme: {
            minHeight: CONTROL_HEIGHT,
            flexDirection: "row",
            alignItems: "center",
            borderRadius: RADII.control,
            borderWidth: 1.5,
            borderColor: "$surfaceMuted",
            backgroundColor: "$surfaceMuted",
            ":focus": { borderColor: "$accent" },
            ":invalid": { borderColor: "$danger", ":focus": { borderColor: "$danger" } },
        },
    },
    InputField: {
        theme: {
            flex: 1,
            minWidth: 0,
            alignSelf: "stretch",
            color: "$text",
            // The Input's border shows the focus.
            _web: { outlineStyle: "none" },
        },
    },
    Progress: { theme: { height: 6, borderRadius: RADII.round, overflow: "hidden", backgroundColor: "$accentMuted" } },
    ProgressFilledTrack: { theme: { borderRadius: RADII.round, backgroundColor: "$accent" } },
    Toast: {
        theme: {
            minHeight: CONTROL_HEIGHT,
            maxWidth: 480,
            width: "100%",
            flexDirection: "row",
            alignItems: "center",
            borderRadius: RADII.control,
            backgroundColor: "$text",
        },
    },
};

export const gluestackConfig = {
    aliases: {},
    tokens: { colors: getThemeColors("parchment", "light") },
    themes,
    components,
};
