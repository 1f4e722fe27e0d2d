import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StatTileRow } from "@/components/ui/StatTile";
import { createHourFigure, createPageFigure, type Figure, listExcludedFigures } from "@/models/figures";
import { ALL_TIME } from "@/models/period";
import { getLeadingAmounts, type PeriodOverview } from "@/models/statistics";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { FigureTile } from "./FigureTile";
import { navigateToReads } from "./navigate-to-reads";

/** The pages, hours and sessions tiles, followed by a row for each figure that they and the bars leave out. */
export function TotalsSection({ overview }: { overview: PeriodOverview }): ReactNode {
    const { period, totals } = overview;
    const { pages, minutes } = getLeadingAmounts(totals);
    const pageTile = <FigureTile period={period} figure={createPageFigure(pages)} />;
    const hourTile = <FigureTile period={period} figure={createHourFigure(minutes)} />;
    const excludedFigures = listExcludedFigures(overview);
    const sessionFigure: Figure = {
        kind: "sessions",
        value: formatNumber(totals.sessionCount),
        label: pluralizeNoun(totals.sessionCount, "session"),
    };

    return (
        <>
            {/* An unlogged figure has a long label, so it takes a whole row. */}
            {pages.isUnlogged && <View>{pageTile}</View>}
            {minutes.isUnlogged && <View>{hourTile}</View>}
            <StatTileRow>
                {!pages.isUnlogged && pageTile}
                {!minutes.isUnlogged && hourTile}
                <FigureTile period={period} figure={sessionFigure} />
            </StatTileRow>
            {excludedFigures.length > 0 && (
                <RowGroup>
                    {excludedFigures.map(({ kind, value, label }) => (
                        <ListRow
                            key={kind}
                            title={`${value} ${label}`}
                            titleVariant="secondary"
                            onPress={() => navigateToReads(kind === "undated" ? ALL_TIME : period, kind)}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
