import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";

import type { VirtualListRef } from "@/components/list/virtual-list-props";
import { VirtualList } from "@/components/list/VirtualList";
import { AppText } from "@/components/ui/AppText";
import { useToday } from "@/context/today-context";
import type { EntryDraft } from "@/models/entry-draft";
import { formatTimelineHeading } from "@/models/journal-labels";
import type { Timeline } from "@/storage/journal/timeline-storage";
import { ADD_BUTTON_CLEARANCE, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { DraftList } from "./DraftList";
import { EntryCard } from "./EntryCard";
import { useEntryMenu } from "./use-entry-menu";

interface TimelineListProps {
    timeline: Timeline;
    /** Listed above the entries. */
    drafts: EntryDraft[];
    showsBook: boolean;
    emptyState: ReactElement;
    onEndReached: () => void;
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ADD_BUTTON_CLEARANCE },
    row: { paddingBottom: SPACING.md },
    heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

function TimelineRow({ heading, children }: { heading?: string; children: ReactNode }): ReactNode {
    return (
        <View style={styles.row}>
            {heading !== undefined && (
                <AppText role="heading" aria-level={2} variant="label" color="textMuted" style={styles.heading}>
                    {heading}
                </AppText>
            )}
            {children}
        </View>
    );
}

/** The virtualized entries of `timeline`, under a heading for each date. */
export function TimelineList({ timeline, drafts, showsBook, emptyState, onEndReached }: TimelineListProps): ReactNode {
    const { entries } = timeline;
    const { kind, bookId, searchText } = timeline.filter;
    const today = useToday();
    const openEntryMenu = useEntryMenu();
    const listRef = useRef<VirtualListRef>(null);

    return (
        <VirtualList
            ref={listRef}
            queryHash={JSON.stringify([kind, bookId, searchText])}
            testID="timeline"
            estimatedItemHeight={160}
            items={entries}
            getItemKey={(entry) => entry.id}
            getItemType={(entry) => entry.kind}
            renderItem={(item, index) => (
                <TimelineRow
                    heading={
                        item.date === entries[index - 1]?.date ? undefined : formatTimelineHeading(item.date, today)
                    }
                >
                    <EntryCard
                        entry={item}
                        showsBook={showsBook}
                        searchText={searchText}
                        onOpenMenu={openEntryMenu}
                        onCollapse={() => listRef.current?.revealItemStart(index)}
                    />
                </TimelineRow>
            )}
            header={
                drafts.length > 0 ? (
                    <TimelineRow heading="Drafts">
                        <DraftList drafts={drafts} />
                    </TimelineRow>
                ) : null
            }
            emptyState={emptyState}
            onEndReached={onEndReached}
            contentContainerStyle={styles.content}
        />
    );
}
