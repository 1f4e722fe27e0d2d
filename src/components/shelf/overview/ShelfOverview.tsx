import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSyncRefreshControl } from "@/components/account/use-sync-refresh-control";
import { TextButton } from "@/components/controls/TextButton";
import { VirtualList } from "@/components/list/VirtualList";
import { ShelfNameSheet } from "@/components/shelf/ShelfNameSheet";
import { ShelfRow } from "@/components/shelf/ShelfRow";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useBottomInset } from "@/hooks/shelf/use-bottom-inset";
import { useShelfPreviews } from "@/hooks/shelf/use-shelf-previews";
import { useShelfPrefetch } from "@/hooks/shelf/use-shelf-prefetch";
import { ADD_BUTTON_CLEARANCE, SCREEN_MARGIN, SPACING } from "@/styles/layout";
import { formatCount } from "@/utils/number-format";

import { ReorderShelvesSheet } from "./ReorderShelvesSheet";
import { StatusShelves } from "./StatusShelves";

// Each virtualized row is a Card, joined to its neighbors so that together they look like one RowGroup.
const styles = StyleSheet.create({
    header: { paddingTop: SPACING.sm, gap: SPACING.md },
    row: { paddingVertical: 0 },
    joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

/** The status shelves, followed by the reader's own. An import can bring hundreds, so the list is virtualized. */
export function ShelfOverview(): ReactNode {
    const openSheet = useOpenSheet();
    const showToast = useShowToast();
    const refreshControl = useSyncRefreshControl();
    const paddingBottom = useBottomInset() + ADD_BUTTON_CLEARANCE;
    const shelvesQuery = useShelfPreviews();
    const shelves = shelvesQuery.data ?? [];
    useShelfPrefetch();

    function openNewShelfSheet(): void {
        openSheet(<ShelfNameSheet onSaved={() => showToast({ message: "Shelf created" })} />);
    }

    const sectionActions = (
        <>
            {shelves.length > 1 && <TextButton label="Reorder" onPress={() => openSheet(<ReorderShelvesSheet />)} />}
            <TextButton icon="add" label="New shelf" onPress={openNewShelfSheet} />
        </>
    );

    return (
        <VirtualList
            estimatedItemHeight={76}
            items={shelves}
            getItemKey={(shelf) => shelf.id}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
            header={
                <View style={styles.header}>
                    <StatusShelves />
                    <Section title="Your shelves" action={sectionActions} />
                </View>
            }
            renderItem={(shelf, index) => (
                <Card
                    style={[
                        styles.row,
                        index > 0 && styles.joinedAbove,
                        index < shelves.length - 1 && styles.joinedBelow,
                    ]}
                >
                    <ShelfRow
                        title={shelf.name}
                        subtitle={formatCount(shelf.bookCount, "book")}
                        books={shelf.covers}
                        onPress={() => router.navigate(`/shelves/${shelf.id}`)}
                    />
                </Card>
            )}
            emptyState={
                <QueryView query={shelvesQuery} skeleton={<BookRowsSkeleton rowCount={2} coverWidth={36} />}>
                    {() => (
                        <RowGroup>
                            <ListRow
                                icon="albums-outline"
                                title="Make a shelf of your own"
                                titleVariant="title"
                                subtitle="For a book club, a season or a mood."
                                onPress={openNewShelfSheet}
                            />
                        </RowGroup>
                    )}
                </QueryView>
            }
        />
    );
}
