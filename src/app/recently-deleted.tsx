import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { VirtualList } from "@/components/list/VirtualList";
import { DeletedBookCard } from "@/components/settings/DeletedBookCard";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useDeletedBooks } from "@/hooks/book/use-deleted-books";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

const EXPLANATION = "A deleted book waits here for 30 days, with its reads, quotes and notes.";

export default function RecentlyDeletedScreen(): ReactNode {
    const query = useDeletedBooks();
    const insets = useSafeAreaInsets();

    return (
        <Screen title="Recently deleted">
            <QueryView query={query} skeleton={<BookRowsSkeleton coverWidth={34} />}>
                {(books) =>
                    books.length === 0 ? (
                        <EmptyState icon="trash-outline" title="Nothing here" message={EXPLANATION} />
                    ) : (
                        <VirtualList
                            estimatedItemHeight={160}
                            items={books}
                            getItemKey={(book) => book.id}
                            renderItem={(item) => <DeletedBookCard book={item} />}
                            contentContainerStyle={{
                                paddingHorizontal: SCREEN_MARGIN,
                                paddingBottom: insets.bottom + SPACING.lg,
                            }}
                            header={
                                <AppText variant="secondary" color="textMuted" style={{ paddingBottom: SPACING.md }}>
                                    {EXPLANATION}
                                </AppText>
                            }
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}
