import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSyncRefreshControl } from "@/components/account/use-sync-refresh-control";
import { BackupReminderCard } from "@/components/backup/BackupReminderCard";
import { AddButton } from "@/components/controls/AddButton";
import { DiscoverButton } from "@/components/discover/DiscoverButton";
import { DiscoverSection } from "@/components/discover/DiscoverSection";
import { CurrentReadsSection } from "@/components/home/CurrentReadsSection";
import { EmptyLibrary } from "@/components/home/EmptyLibrary";
import { StreakStrip } from "@/components/home/StreakStrip";
import { SyncStoppedRow } from "@/components/home/SyncStoppedRow";
import { useCurrentReadCoverWidth } from "@/components/home/use-current-read-cover-width";
import { WantToReadSection } from "@/components/home/WantToReadSection";
import { OverdueReviewsBanner } from "@/components/review-copy/OverdueReviewsBanner";
import { UpcomingReviewsRow } from "@/components/review-copy/UpcomingReviewsRow";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TabScreen } from "@/components/ui/TabScreen";
import { useStatusCounts } from "@/hooks/home/use-home-books";
import { useTabPrefetch } from "@/hooks/home/use-tab-prefetch";

export default function HomeScreen(): ReactNode {
    const countsQuery = useStatusCounts();
    const refreshControl = useSyncRefreshControl();
    const coverWidth = useCurrentReadCoverWidth();
    useTabPrefetch();

    return (
        <TabScreen title="Deckle" width="wide" headerLeft={<DiscoverButton />}>
            <QueryView query={countsQuery} skeleton={<BookRowsSkeleton rowCount={3} coverWidth={coverWidth} />}>
                {(counts) =>
                    Object.values(counts).every((bookCount) => bookCount === 0) ? (
                        <ScrollBody refreshControl={refreshControl}>
                            <EmptyLibrary />
                            <DiscoverSection genre={null} />
                        </ScrollBody>
                    ) : (
                        <>
                            <ScrollBody hasAddButton refreshControl={refreshControl}>
                                <StreakStrip />
                                <OverdueReviewsBanner />
                                <UpcomingReviewsRow />
                                <SyncStoppedRow />
                                <BackupReminderCard />
                                <CurrentReadsSection bookCount={counts.reading} />
                                <WantToReadSection />
                            </ScrollBody>
                            <AddButton label="Add a book" onPress={() => router.navigate("/add")} />
                        </>
                    )
                }
            </QueryView>
        </TabScreen>
    );
}
