import type { BookCoverFields } from "@/models/book";
import { hashText } from "@/utils/text";

import coverColors from "./cover-colors.json";

export const COVER_ASPECT_RATIO = 2 / 3;
const COVER_PATTERNS = ["moon", "arch", "leaves", "circles", "peaks", "diamond", "sunset", "waves"] as const;
export const COVER_COLOR_SETS = coverColors;

/** The shade and the highlight along a cover's bound edge. */
export const COVER_EDGE_COLORS = { shade: "#00000026", highlight: "#FFFFFF24" };

export type CoverPatternName = (typeof COVER_PATTERNS)[number];
export type CoverColorSet = (typeof coverColors)[number];
export type CoverDesign = CoverColorSet & { colorSetIndex: number; pattern: CoverPatternName };

/** Returns the corner radius of a cover that is `width` wide, in whole points. */
export function getCoverRadius(width: number): number {
    return Math.max(3, Math.round(width * 0.04));
}

/** Returns the colors and pattern of the generated cover of `book`. They depend only on its title and first author. */
export function getCoverDesign(book: BookCoverFields): CoverDesign {
    const hash = hashText(`${book.title}\n${book.authors[0] ?? ""}`);
    const colorSetIndex = hash % coverColors.length;
    const pattern = COVER_PATTERNS[Math.floor(hash / coverColors.length) % COVER_PATTERNS.length];
    return { ...coverColors[colorSetIndex], colorSetIndex, pattern } as CoverDesign;
}
