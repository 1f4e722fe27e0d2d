import type { ReactNode } from "react";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { QueryView } from "@/components/ui/QueryView";
import { useYearRecap } from "@/hooks/insights/use-year-recap";
import { formatPeriod, type Period } from "@/models/period";
import { RADII } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { COVER_BANNER_HEIGHT, CoverBanner } from "./CoverBanner";

const COVER_COUNT = 3;

/** Summarizes `year`, which has just ended, while the new one has little to show. */
export function RecapBanner({ year, onPress }: { year: Period; onPress: () => void }): ReactNode {
    const query = useYearRecap(year, COVER_COUNT);
    return (
        <QueryView query={query} skeleton={<SkeletonBlock height={COVER_BANNER_HEIGHT} borderRadius={RADII.card} />}>
            {({ totals, books }) => (
                <CoverBanner
                    title={`Look back at ${formatPeriod(year)}`}
                    subtitle={
                        totals.finishedCount > 0
                            ? `${formatCount(totals.finishedCount, "book")} finished`
                            : formatCount(totals.sessionCount, "session")
                    }
                    icon="chevron-forward"
                    variant="secondary"
                    books={books}
                    onPress={onPress}
                />
            )}
        </QueryView>
    );
}
