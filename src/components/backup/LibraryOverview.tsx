import type { ReactNode } from "react";
import { View } from "react-native";

import { CoverFan } from "@/components/cover/CoverFan";
import { EmptyState } from "@/components/ui/EmptyState";
import { StatTiles } from "@/components/ui/StatTiles";
import type { LibrarySummary } from "@/models/backup-summary";
import { SPACING } from "@/styles/layout";
import { formatNumber, pluralizeNoun } from "@/utils/number-format";

interface LibraryOverviewProps {
    summary: LibrarySummary;
    title: string;
    message: string;
}

/** The newest covers of a library or a backup, a headline, and its totals. */
export function LibraryOverview({ summary, title, message }: LibraryOverviewProps): ReactNode {
    const { bookCount, readCount, journalEntryCount, newestBooks } = summary;
    return (
        <View style={{ marginTop: -SPACING.lg }}>
            <EmptyState
                illustration={<CoverFan books={bookCount > 0 ? newestBooks : undefined} coverWidth={76} />}
                title={title}
                message={message}
            />
            {bookCount > 0 && (
                <StatTiles
                    tiles={[
                        { value: formatNumber(bookCount), label: pluralizeNoun(bookCount, "book") },
                        { value: formatNumber(readCount), label: pluralizeNoun(readCount, "read") },
                        { value: formatNumber(journalEntryCount), label: "in Journal" },
                    ]}
                />
            )}
        </View>
    );
}
