import type { TextStyle } from "react-native";

import type { CardFormat } from "@/models/card-options";
import type { PaletteName } from "@/models/settings";

import { applyOpacity, getThemeColors } from "./colors";
import { FONT_FAMILIES } from "./typography";

/** Every card is laid out this many points wide and then scaled, so its preview and its image wrap identically. */
export const CARD_LAYOUT_WIDTH = 540;
export const CARD_MARGIN = 44;
export const CARD_CONTENT_WIDTH = CARD_LAYOUT_WIDTH - 2 * CARD_MARGIN;

/** A Story leaves room for the controls that social apps draw over its top and bottom. */
export const CARD_VERTICAL_PADDING: Record<CardFormat, { paddingTop: number; paddingBottom: number }> = {
    post: { paddingTop: 46, paddingBottom: 36 },
    story: { paddingTop: 72, paddingBottom: 52 },
};

export const CARD_TEXT_VARIANTS = {
    serif: { fontFamily: FONT_FAMILIES.serif },
    italic: { fontFamily: FONT_FAMILIES.serifItalic },
    wordmark: { fontFamily: FONT_FAMILIES.serif, fontVariant: ["small-caps"] },
    sans: {},
    sansStrong: { fontWeight: "600" },
    label: { fontWeight: "600", letterSpacing: 1.2, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export const WATERMARK_COLORS = { band: "#14100C73", text: "#FFFFFFD9" };

/** The lock on the swatch of a locked style. Those swatches are dark in both color schemes. */
export const SWATCH_LOCK_COLOR = "#FFFFFF";

export type CardColors = Record<
    "background" | "text" | "textMuted" | "accent" | "onAccent" | "frame" | "tile" | "coverOutline",
    string
>;

/** Returns the colors of cards in `cardStyle`. They do not depend on the app's theme. */
export function getCardColors(cardStyle: PaletteName): CardColors {
    const isLight = cardStyle === "parchment";
    const colors = getThemeColors(cardStyle, isLight ? "light" : "dark");
    return {
        background: isLight ? colors.background : colors.accentMuted,
        text: colors.text,
        textMuted: colors.textMuted,
        accent: colors.accent,
        onAccent: colors.onAccent,
        frame: applyOpacity(colors.accent, 0.36),
        tile: applyOpacity(colors.accent, 0.1),
        coverOutline: applyOpacity(colors.text, 0.16),
    };
}
