import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useDrafts } from "@/hooks/journal/use-drafts";
import { useTimeline } from "@/hooks/journal/use-timeline";
import type { Book } from "@/models/book";

import { DraftList } from "./DraftList";
import { EntryCard } from "./EntryCard";
import { EntryCardsSkeleton } from "./EntryCardsSkeleton";
import { useAddEntryMenu } from "./use-add-entry-menu";
import { useEntryMenu } from "./use-entry-menu";

const PREVIEW_ENTRY_COUNT = 3;

/** The drafts and newest entries of `book`, with the way to all of them. */
export function BookJournalSection({ book }: { book: Book }): ReactNode {
    const { query } = useTimeline({ bookId: book.id }, PREVIEW_ENTRY_COUNT);
    const drafts = useDrafts(book.id);
    const openAddMenu = useAddEntryMenu(book.id);
    const openEntryMenu = useEntryMenu();

    return (
        <Section
            title="Quotes and notes"
            action={<TextButton label="Add" accessibilityLabel="Add a quote or note" onPress={openAddMenu} />}
        >
            {drafts.length > 0 && <DraftList drafts={drafts} />}
            <QueryView query={query} skeleton={<EntryCardsSkeleton cardCount={1} />}>
                {({ entries }) =>
                    entries.length === 0 ? (
                        <RowGroup>
                            <ListRow icon="create-outline" title="Keep a line or a thought" onPress={openAddMenu} />
                        </RowGroup>
                    ) : (
                        <>
                            {entries.map((entry) => (
                                <EntryCard key={entry.id} entry={entry} onOpenMenu={openEntryMenu} />
                            ))}
                            <Button
                                label="See all"
                                accessibilityLabel="See all quotes and notes"
                                variant="secondary"
                                onPress={() => router.navigate(`/book/${book.id}/entries`)}
                            />
                        </>
                    )
                }
            </QueryView>
        </Section>
    );
}
