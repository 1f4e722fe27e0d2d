import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { NoticeCard } from "@/components/ui/NoticeCard";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import { useCacheIsbnLookup } from "@/hooks/add-book/use-catalog";
import { useAddBook } from "@/hooks/book-form/use-save-book";
import type { Book, BookStatus, BookSummary } from "@/models/book";
import { toBookFormValues, toNewBook } from "@/models/book-form";
import { STATUS_LABELS } from "@/models/book-labels";
import type { CatalogBook } from "@/models/catalog-book";
import { describeAddedBook, describeLibraryBook } from "@/models/library-match";
import { playHaptic } from "@/services/haptics";

import { CatalogBookHeader } from "./CatalogBookHeader";

interface CatalogPreviewSheetProps {
    book: CatalogBook;
    /** The library's copy of `book`, if it has one. */
    match?: BookSummary;
    /** Replaces the toast that confirms an added book. */
    onAdded?: (book: Book) => void;
}

const STATUS_OPTIONS = (["want", "reading", "finished"] as const).map((value) => ({
    value,
    label: STATUS_LABELS[value],
}));

/** Previews a catalog book, with the action that adds it or that opens the library's copy. */
export function CatalogPreviewSheet({ book, match, onAdded }: CatalogPreviewSheetProps): ReactNode {
    const today = useToday();
    const closeSheet = useCloseSheet();
    const showToast = useShowToast();
    const addBook = useAddBook();
    const cacheIsbnLookup = useCacheIsbnLookup(book);
    const [status, setStatus] = useState<BookStatus>("want");
    const sheetProps = { title: book.title, header: <CatalogBookHeader book={book} /> };

    function handleAdded(addedBook: Book): void {
        playHaptic();
        closeSheet();
        if (onAdded) {
            onAdded(addedBook);
        } else {
            showToast({ message: describeAddedBook(addedBook) });
        }
    }

    function openForm(): void {
        cacheIsbnLookup();
        closeSheet();
        router.navigate({ pathname: "/add/manual", params: { isbn: book.isbn13, status } });
    }

    function openLibraryBook(bookId: string): void {
        closeSheet();
        router.navigate(`/book/${bookId}`);
    }

    if (match) {
        return (
            <Sheet {...sheetProps} footer={<Button label="Open this book" onPress={() => openLibraryBook(match.id)} />}>
                <NoticeCard icon="checkmark-circle" title="In your library" message={describeLibraryBook(match)} />
            </Sheet>
        );
    }
    const newBook = toNewBook(toBookFormValues({ ...book, status }, today));
    return (
        <Sheet
            {...sheetProps}
            footer={
                <>
                    <Button icon="add" label="Add" onPress={() => addBook.run(newBook, handleAdded)} />
                    <Button variant="plain" label="Edit details first" onPress={openForm} />
                </>
            }
        >
            <SegmentedControl label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        </Sheet>
    );
}
