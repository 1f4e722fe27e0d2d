import type { ReactNode } from "react";
import { View } from "react-native";

import { StatTileRow } from "@/components/ui/StatTile";
import { createHourFigure, createPageFigure, type Figure, listExcludedFigures } from "@/models/figures";
import { getLeadingAmounts, type PeriodOverview } from "@/models/statistics";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { FigureRows } from "./FigureRows";
import { FigureTile } from "./FigureTile";

/** The pages, hours and sessions tiles, followed by a row for each figure that they and the bars leave out. */
export function TotalsSection({ overview }: { overview: PeriodOverview }): ReactNode {
    const { period, totals } = overview;
    const { pages, minutes } = getLeadingAmounts(totals);
    const pageTile = <FigureTile period={period} figure={createPageFigure(pages)} />;
    const hourTile = <FigureTile period={period} figure={createHourFigure(minutes)} />;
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
            <FigureRows period={period} figures={listExcludedFigures(overview)} />
        </>
    );
}
