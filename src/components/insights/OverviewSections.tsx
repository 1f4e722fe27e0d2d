import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { Goal } from "@/models/goal";
import { ALL_TIME } from "@/models/period";
import type { PeriodOverview } from "@/models/statistics";

import { CoverBanner } from "./CoverBanner";
import { FinishedCard } from "./FinishedCard";
import { GenreChart } from "./GenreChart";
import { TotalsSection } from "./TotalsSection";

/** The period's totals, its genre chart and the link to its Year in Books card. */
export function OverviewSections({ overview, goal }: { overview: PeriodOverview; goal?: Goal }): ReactNode {
    const { period, totals, topRatedBooks } = overview;
    return (
        <>
            <FinishedCard overview={overview} goal={goal} />
            <TotalsSection overview={overview} />
            {totals.finishedCount > 0 ? (
                <>
                    <GenreChart overview={overview} />
                    <CoverBanner
                        title={period === ALL_TIME ? "Your Life in Books" : "Your Year in Books"}
                        subtitle="Ready to share"
                        icon="share-outline"
                        variant="primary"
                        books={topRatedBooks}
                        onPress={() => router.navigate(`/share?card=year&year=${period}`)}
                    />
                </>
            ) : (
                <RowGroup>
                    <ListRow
                        icon="pie-chart-outline"
                        title="Charts come from finished books"
                        subtitle="Genres, tropes, ratings and your Year in Books appear with the first one."
                    />
                </RowGroup>
            )}
        </>
    );
}
