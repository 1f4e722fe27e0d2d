import type { ReactNode } from "react";

import { StatTiles } from "@/components/ui/StatTiles";
import type { Figure } from "@/models/figures";
import type { Period } from "@/models/period";

import { navigateToReads } from "./navigate-to-reads";

/** A tile for each of `figures`, which opens its books in `period`. */
export function FigureTiles({ period, figures }: { period: Period; figures: readonly Figure[] }): ReactNode {
    const tiles = figures.map(({ kind, value, label }) => ({
        value,
        label,
        onPress: () => navigateToReads(period, kind),
    }));
    return <StatTiles tiles={tiles} />;
}
