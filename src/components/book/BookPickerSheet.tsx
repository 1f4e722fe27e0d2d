import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";

import { SearchField } from "@/components/form/SearchField";
import { Sheet } from "@/components/sheet/Sheet";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useBookChoices } from "@/hooks/book/use-book-choices";
import type { BookSummary } from "@/models/book";
import { STATUS_LABELS } from "@/models/book-labels";

import { BookRow } from "./BookRow";

/** Chooses one book from the library. */
export function BookPickerSheet({
    title,
    onSelect,
}: {
    title: string;
    onSelect: (book: BookSummary) => void;
}): ReactNode {
    const closeSheet = useCloseSheet();
    const [searchText, setSearchText] = useState("");
    const query = useBookChoices(searchText);

    function selectBook(book: BookSummary): void {
        closeSheet();
        onSelect(book);
    }

    return (
        <Sheet title={title} isScrollable={false}>
            <SearchField label="Search your books" value={searchText} onChangeText={setSearchText} />
            <QueryView query={query} skeleton={<BookRowsSkeleton />}>
                {(books) => (
                    <FlashList
                        data={books}
                        keyExtractor={(book) => book.id}
                        keyboardShouldPersistTaps="handled"
                        maintainVisibleContentPosition={{ disabled: true }}
                        renderItem={({ item }) => (
                            <BookRow book={item} detail={STATUS_LABELS[item.status]} onPress={() => selectBook(item)} />
                        )}
                        ListEmptyComponent={
                            <EmptyState
                                icon="search-outline"
                                title="No books found"
                                message="Try another title or author, or add the book to your library first."
                            />
                        }
                    />
                )}
            </QueryView>
        </Sheet>
    );
}
