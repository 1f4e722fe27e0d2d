import type { ReactNode } from "react";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ShelfNameSheet } from "@/components/shelf/ShelfNameSheet";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/components/ui/navigate-back";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useOpenSheet } from "@/context/sheet-context";
import { useUndoableDelete } from "@/hooks/library/use-undoable-delete";
import { useAddBookToShelf } from "@/hooks/shelf/use-bulk-edit";
import { useShelves } from "@/hooks/shelf/use-shelves";

import { createShareAction } from "./share-action";
import { ShelfScreen } from "./ShelfScreen";

/** The custom shelf with `shelfId`, which can also be renamed and deleted. */
export function CustomShelfScreen({ shelfId }: { shelfId: string }): ReactNode {
    const openSheet = useOpenSheet();
    const shelvesQuery = useShelves();
    const addBook = useAddBookToShelf(shelfId);
    const deleteShelf = useUndoableDelete("shelf", "Shelf deleted. Its books are still in your library.");
    const shelf = shelvesQuery.data?.find(({ id }) => id === shelfId);

    function openBookPicker(): void {
        openSheet(<BookPickerSheet title="Add to this shelf" onSelect={(book) => addBook.run(book.id)} />);
    }

    function deleteAndLeave(): void {
        deleteShelf(shelfId);
        navigateBack();
    }

    if (!shelf) {
        return (
            <Screen>
                <QueryView query={shelvesQuery} skeleton={<BookRowsSkeleton />}>
                    {() => (
                        <ScrollBody>
                            <EmptyState
                                icon="library-outline"
                                title="This shelf is gone"
                                message="Any books that were on it are still in your library."
                            >
                                <Button label="Go back" variant="secondary" onPress={navigateBack} />
                            </EmptyState>
                        </ScrollBody>
                    )}
                </QueryView>
            </Screen>
        );
    }
    return (
        <ShelfScreen
            title={shelf.name}
            source={{ kind: "shelf", label: shelfId }}
            headerButton={<IconButton {...createShareAction(shelfId)} />}
            menuActions={[
                { label: "Add from your library", icon: "add", onPress: openBookPicker },
                {
                    label: "Rename shelf",
                    icon: "create-outline",
                    onPress: () => openSheet(<ShelfNameSheet shelf={shelf} />),
                },
                { label: "Delete shelf", icon: "trash-outline", isDestructive: true, onPress: deleteAndLeave },
            ]}
            emptyState={
                <EmptyState
                    icon="library-outline"
                    title="This shelf is empty"
                    message="To add several books at once, press and hold one on any other shelf."
                >
                    <Button label="Add from your library" icon="add" onPress={openBookPicker} />
                </EmptyState>
            }
        />
    );
}
