import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { CategoryCount, PeriodOverview } from "@/models/statistics";

import { DonutChart } from "./DonutChart";
import { navigateToReads } from "./navigate-to-reads";

/** The top genres of the period's finished books, or how to get them when no book has a genre. */
export function GenreChart({ overview }: { overview: PeriodOverview }): ReactNode {
    const { period, topGenres, otherGenreCount } = overview;
    if (topGenres.length === 0) {
        return (
            <RowGroup>
                <ListRow
                    icon="pie-chart-outline"
                    title="No genres yet"
                    subtitle="Add genres to your finished books to see them charted here."
                    onPress={() => navigateToReads(period, "finished")}
                />
            </RowGroup>
        );
    }

    // Tag keys are lowercase, so this key cannot collide with a genre's.
    const otherSegment: CategoryCount = { key: "OTHER", label: "Other", readCount: otherGenreCount };
    return (
        <DonutChart
            label="Genres"
            segments={otherGenreCount > 0 ? [...topGenres, otherSegment] : topGenres}
            onSelect={(segment) =>
                segment === otherSegment
                    ? navigateToReads(period, "otherGenres")
                    : navigateToReads(period, "genre", segment)
            }
        />
    );
}
