import type { ReactNode } from "react";

import { StatTile } from "@/components/ui/StatTile";
import type { Figure } from "@/models/figures";
import type { Period } from "@/models/period";

import { navigateToReads } from "./navigate-to-reads";

/** A StatTile that lists the books behind `figure` in `period`. */
export function FigureTile({ period, figure }: { period: Period; figure: Figure }): ReactNode {
    return <StatTile value={figure.value} label={figure.label} onPress={() => navigateToReads(period, figure.kind)} />;
}
