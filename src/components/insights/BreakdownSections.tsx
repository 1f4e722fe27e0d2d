import type { ReactNode } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { usePeriodBreakdown } from "@/hooks/insights/use-period-statistics";
import type { Period } from "@/models/period";
import { describeRating } from "@/models/rating";
import type { ReadFilterKind } from "@/models/read-filter";
import { type CategoryCount, formatHours, type NarratorTotal } from "@/models/statistics";

import { CardsSkeleton } from "./CardsSkeleton";
import { DonutChart } from "./DonutChart";
import { navigateToReads } from "./navigate-to-reads";
import { type RankingMeasure, RankingSection } from "./RankingSection";
import { RatingsSection } from "./RatingsSection";

function measureNarrator({ minutes, averageRating }: NarratorTotal): RankingMeasure {
    const hours = formatHours(minutes);
    return {
        amount: minutes,
        text: `${hours} h`,
        description: `${hours} hours, narration: ${describeRating(averageRating)}`,
        rating: averageRating,
    };
}

/** The rankings and distributions of `period`. They load after the overview, and those with no data are left out. */
export function BreakdownSections({ period }: { period: Period }): ReactNode {
    const query = usePeriodBreakdown(period);

    function createSelectHandler(kind: ReadFilterKind): (category: CategoryCount) => void {
        return (category) => navigateToReads(period, kind, category);
    }

    return (
        <QueryView query={query} skeleton={<CardsSkeleton heights={[260]} />}>
            {(breakdown) => (
                <TwoColumns
                    left={
                        <>
                            <RankingSection
                                title="Top tropes"
                                items={breakdown.tropes}
                                onSelect={createSelectHandler("trope")}
                            />
                            <RankingSection
                                title="Top narrators"
                                items={breakdown.narrators}
                                measureItem={measureNarrator}
                                onSelect={createSelectHandler("narrator")}
                            />
                            <RankingSection
                                title="Top authors"
                                items={breakdown.authors}
                                onSelect={createSelectHandler("author")}
                            />
                        </>
                    }
                    right={
                        <>
                            {breakdown.formats.length > 0 && (
                                <Section title="Formats">
                                    <DonutChart
                                        label="Formats"
                                        segments={breakdown.formats}
                                        onSelect={createSelectHandler("format")}
                                    />
                                </Section>
                            )}
                            <RankingSection
                                title="Moods"
                                items={breakdown.moods}
                                onSelect={createSelectHandler("mood")}
                            />
                            <RankingSection
                                title="Pace"
                                items={breakdown.paces}
                                onSelect={createSelectHandler("pace")}
                            />
                            <RatingsSection breakdown={breakdown} />
                        </>
                    }
                />
            )}
        </QueryView>
    );
}
