import { z } from "zod";

import { PALETTE_NAMES, type PaletteName } from "./settings";

export const CARD_FORMATS = ["post", "story"] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

export interface Size {
    width: number;
    height: number;
}

const FREE_CARD_STYLE: PaletteName = "parchment";

export const CARD_FORMAT_LABELS: Record<CardFormat, string> = { post: "Post", story: "Story" };

/** The size of the saved image, in pixels. */
export const CARD_IMAGE_SIZES: Record<CardFormat, Size> = {
    post: { width: 1080, height: 1350 },
    story: { width: 1080, height: 1920 },
};

/** A missing or unknown value, such as a style synced from a newer release, takes its default. */
export const cardOptionsSchema = z.object({
    format: z.enum(CARD_FORMATS).catch("post"),
    cardStyle: z.enum(PALETTE_NAMES).catch(FREE_CARD_STYLE),
});

export type CardOptions = z.infer<typeof cardOptionsSchema>;

/** Returns the width of `format` divided by its height. */
export function getCardAspectRatio(format: CardFormat): number {
    return CARD_IMAGE_SIZES[format].width / CARD_IMAGE_SIZES[format].height;
}

/** Returns true when cards in `cardStyle` carry the watermark. */
export function isCardStyleLocked(cardStyle: PaletteName, isSupporter: boolean): boolean {
    return cardStyle !== FREE_CARD_STYLE && !isSupporter;
}
