import type { ReactNode } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { QueryView } from "@/components/ui/QueryView";
import { Section } from "@/components/ui/Section";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { usePeriodBreakdown } from "@/hooks/insights/use-period-statistics";
import type { Period } from "@/models/period";
import { describeRating } from "@/models/rating";
import type { ReadFilterKind } from "@/models/read-filter";
import { type CategoryCount, describeCategory, formatHours, type NarratorTotal } from "@/models/statistics";
import { formatNumber } from "@/utils/number-format";

import { CardsSkeleton } from "./CardsSkeleton";
import { DonutChart } from "./DonutChart";
import { navigateToReads } from "./navigate-to-reads";
import { type RankingMeasure, RankingSection } from "./RankingSection";
import { RatingsSection } from "./RatingsSection";

interface CategorySectionProps {
    title: string;
    items: readonly CategoryCount[];
    onSelect: (item: CategoryCount) => void;
}

function DonutSection({ title, items, onSelect }: CategorySectionProps): ReactNode {
    if (items.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <DonutChart label={title} segments={items} onSelect={onSelect} />
        </Section>
    );
}

function ChipSection({ title, items, onSelect }: CategorySectionProps): ReactNode {
    if (items.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <ChipRow>
                {items.map((item) => (
                    <Chip
                        key={item.key}
                        label={`${item.label} · ${formatNumber(item.readCount)}`}
                        accessibilityLabel={describeCategory(item)}
                        onPress={() => onSelect(item)}
                    />
                ))}
            </ChipRow>
        </Section>
    );
}

function measureNarrator({ minutes, averageRating }: NarratorTotal): RankingMeasure {
    const hours = formatHours(minutes);
    return {
        amount: minutes,
        text: `${hours} h`,
        description: `${hours} hours, narration: ${describeRating(averageRating)}`,
        rating: averageRating,
    };
}

/**
 * The rankings and distributions of `period`, which load after `children` and continue its column.
 * A section with no data is left out.
 */
export function BreakdownSections({ period, children }: { period: Period; children: ReactNode }): ReactNode {
    const query = usePeriodBreakdown(period);

    function createSelectHandler(kind: ReadFilterKind): (category: CategoryCount) => void {
        return (category) => navigateToReads(period, kind, category);
    }

    const leftColumn = (
        <>
            {children}
            <RankingSection
                title="Top tropes"
                items={query.data?.tropes ?? []}
                onSelect={createSelectHandler("trope")}
            />
            <RankingSection
                title="Top narrators"
                items={query.data?.narrators ?? []}
                measureItem={measureNarrator}
                onSelect={createSelectHandler("narrator")}
            />
        </>
    );
    const rightColumn = (
        <QueryView query={query} skeleton={<CardsSkeleton heights={[260]} />}>
            {(breakdown) => (
                <>
                    <RankingSection
                        title="Top authors"
                        items={breakdown.authors}
                        onSelect={createSelectHandler("author")}
                    />
                    <DonutSection title="Formats" items={breakdown.formats} onSelect={createSelectHandler("format")} />
                    <ChipSection title="Moods" items={breakdown.moods} onSelect={createSelectHandler("mood")} />
                    <DonutSection title="Pace" items={breakdown.paces} onSelect={createSelectHandler("pace")} />
                    <RatingsSection breakdown={breakdown} />
                </>
            )}
        </QueryView>
    );

    return <TwoColumns left={leftColumn} right={rightColumn} />;
}
