import type { TextStyle } from "react-native";

/** Each weight is its own family, because Android does not select custom fonts by `fontWeight`. */
export const FONT_FAMILIES = {
    serif: "Literata_600SemiBold",
    serifItalic: "Literata_400Regular_Italic",
} as const;

export const TEXT_VARIANTS = {
    hero: { fontFamily: FONT_FAMILIES.serif, fontSize: 56, lineHeight: 68 },
    display: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 35 },
    heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28 },
    screenTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26, fontVariant: ["small-caps"] },
    title: { fontFamily: FONT_FAMILIES.serif, fontSize: 17, lineHeight: 22 },
    smallTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 14, lineHeight: 19 },
    quote: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 17, lineHeight: 26 },
    body: { fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
    secondary: { fontSize: 13, lineHeight: 18 },
    secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
    caption: { fontSize: 12, lineHeight: 16 },
    label: { fontSize: 12, lineHeight: 16, fontWeight: "600", letterSpacing: 0.7, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text scale that layouts are built for. */
export const MAX_FONT_SCALE = 2;

/** Titles and headings start large, so they scale less. This keeps a long word on one line. */
export const MAX_TITLE_FONT_SCALE = 1.5;
const TITLE_VARIANTS: readonly TextVariant[] = ["hero", "display", "heading", "title"];

/** From this system text scale, texts that share a row are stacked. */
export const LARGE_TEXT_MIN_SCALE = 1.5;

/** Returns the largest system text scale that applies to `variant`. */
export function getMaxFontScale(variant: TextVariant): number {
    return TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
}
