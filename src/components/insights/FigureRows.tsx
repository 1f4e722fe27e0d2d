import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { Figure } from "@/models/figures";
import { ALL_TIME, type Period } from "@/models/period";

import { navigateToReads } from "./navigate-to-reads";

/** A row for each of `figures`, which opens its books. Renders nothing when `figures` is empty. */
export function FigureRows({ period, figures }: { period: Period; figures: readonly Figure[] }): ReactNode {
    if (figures.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {figures.map(({ kind, value, label }) => (
                <ListRow
                    key={kind}
                    title={`${value} ${label}`}
                    titleVariant="secondary"
                    onPress={() => navigateToReads(kind === "undated" ? ALL_TIME : period, kind)}
                />
            ))}
        </RowGroup>
    );
}
