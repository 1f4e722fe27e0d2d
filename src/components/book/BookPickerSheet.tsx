import { type ReactNode, useState } from "react";

import { SearchField } from "@/components/form/SearchField";
import { VirtualList } from "@/components/list/VirtualList";
import { Sheet } from "@/components/sheet/Sheet";
import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useBookChoices } from "@/hooks/book/use-book-choices";
import type { BookSummary } from "@/models/book";
import { STATUS_LABELS } from "@/models/book-labels";
import { getTitleKey } from "@/models/duplicates";

import { AddTitleRow } from "./AddTitleRow";
import { BOOK_ROW_HEIGHT, BookRow } from "./BookRow";

interface BookPickerSheetProps {
    title: string;
    /** Also offers to add a book whose title is the search text. */
    canAddBook?: boolean;
    onSelect: (book: BookSummary) => void;
}

/** Chooses one book from the library. */
export function BookPickerSheet({ title, canAddBook, onSelect }: BookPickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const [searchText, setSearchText] = useState("");
    const query = useBookChoices(searchText);
    const titleKey = getTitleKey(searchText);
    const isNewTitle = titleKey !== "" && !query.data?.some((book) => getTitleKey(book.title) === titleKey);
    const isAddOffered = canAddBook && isNewTitle;

    function selectBook(book: BookSummary): void {
        closeSheet();
        onSelect(book);
    }

    const emptyState = (
        <EmptyState
            icon="search-outline"
            title="No books found"
            message={
                canAddBook
                    ? "Type a title to add it."
                    : "Try another title or author, or add the book to your library first."
            }
        />
    );

    return (
        <Sheet title={title} isScrollable={false}>
            <SearchField label="Search your books" value={searchText} onChangeText={setSearchText} />
            <QueryView query={query} skeleton={<BookRowsSkeleton />}>
                {(books) => (
                    <VirtualList
                        queryHash={searchText}
                        estimatedItemHeight={BOOK_ROW_HEIGHT}
                        items={books}
                        getItemKey={(book) => book.id}
                        renderItem={(item) => (
                            <BookRow book={item} detail={STATUS_LABELS[item.status]} onPress={() => selectBook(item)} />
                        )}
                        emptyState={isAddOffered ? null : emptyState}
                        footer={isAddOffered ? <AddTitleRow title={searchText.trim()} onAdded={selectBook} /> : null}
                    />
                )}
            </QueryView>
        </Sheet>
    );
}
