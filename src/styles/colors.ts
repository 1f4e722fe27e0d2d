import type { PaletteName } from "@/models/settings";

import palettes from "./palettes.json";

export const COLOR_SCHEMES = ["light", "dark"] as const;

export type ColorScheme = (typeof COLOR_SCHEMES)[number];

const SHARED_COLORS = {
    light: { danger: "#A3271F", dangerMuted: "#FBE4E0", star: "#C98410", backdrop: "#14100C80" },
    dark: { danger: "#FFA79E", dangerMuted: "#47201D", star: "#C98410", backdrop: "#000000A6" },
};

export type ThemeColors = typeof palettes.parchment.light & typeof SHARED_COLORS.light;

export type ColorName = keyof ThemeColors;

/** The color that represents each palette in a picker. */
export const PALETTE_SWATCHES: Record<PaletteName, string> = {
    parchment: "#E9D9BC",
    midnight: palettes.midnight.light.accent,
    evergreen: palettes.evergreen.light.accent,
    terracotta: palettes.terracotta.light.accent,
    plum: palettes.plum.light.accent,
};

/** Values for the `boxShadow` style. */
export const SHADOWS = {
    control: "0 1px 3px #00000026",
    cover: "0 1px 4px #00000038",
    floating: "0 6px 16px #00000040",
};

/** Returns every color token of `palette` in `colorScheme`. */
export function getThemeColors(palette: PaletteName, colorScheme: ColorScheme): ThemeColors {
    return { ...palettes[palette][colorScheme], ...SHARED_COLORS[colorScheme] };
}

/** Returns `hexColor` (`#RRGGBB`) with an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
    const alpha = Math.round(opacity * 255).toString(16);
    return `${hexColor}${alpha.padStart(2, "0")}`;
}
