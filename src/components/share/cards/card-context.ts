import { createContext } from "react";

import { useRequiredContext } from "@/context/use-required-context";
import type { CardFormat } from "@/models/card-options";
import type { CardColors } from "@/styles/card-design";

interface CardAppearance {
    format: CardFormat;
    colors: CardColors;
}

export const CardContext = createContext<CardAppearance | null>(null);

/** Returns the format and colors of the card that contains the caller. */
export function useCardAppearance(): CardAppearance {
    return useRequiredContext(CardContext, "CardFrame");
}
