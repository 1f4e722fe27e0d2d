import type { ReactNode } from "react";

import { createHourFigure, createPageFigure, type Figure, listExcludedFigures } from "@/models/figures";
import { getLeadingAmounts, type PeriodOverview } from "@/models/statistics";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

import { FigureRows } from "./FigureRows";
import { FigureTiles } from "./FigureTiles";

/** The pages, hours and sessions tiles, followed by a row for each figure that they and the bars leave out. */
export function TotalsSection({ overview }: { overview: PeriodOverview }): ReactNode {
    const { period, totals } = overview;
    const { pages, minutes } = getLeadingAmounts(totals);
    const pageFigure = createPageFigure(pages);
    const hourFigure = createHourFigure(minutes);
    const sessionFigure: Figure = {
        kind: "sessions",
        value: formatNumber(totals.sessionCount),
        label: pluralizeNoun(totals.sessionCount, "session"),
    };
    const loggedFigures = [
        ...(pages.isUnlogged ? [] : [pageFigure]),
        ...(minutes.isUnlogged ? [] : [hourFigure]),
        sessionFigure,
    ];

    return (
        <>
            {/* An unlogged figure has a long label, so it takes a whole row. */}
            {pages.isUnlogged && <FigureTiles period={period} figures={[pageFigure]} />}
            {minutes.isUnlogged && <FigureTiles period={period} figures={[hourFigure]} />}
            <FigureTiles period={period} figures={loggedFigures} />
            <FigureRows period={period} figures={listExcludedFigures(overview)} />
        </>
    );
}
