import type { ReactNode } from "react";

import { BookRow } from "@/components/book/BookRow";
import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";
import type { BookSummary } from "@/models/book";
import { describeLibraryBook } from "@/models/library-match";

interface DuplicateSheetProps {
    book: BookSummary;
    onOpen: () => void;
    onAddAnyway: () => void;
}

/** Offers the library's `book` in place of the one being added. Dismissing it returns to the form. */
export function DuplicateSheet({ book, onOpen, onAddAnyway }: DuplicateSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const closeBefore = (onChosen: () => void) => (): void => {
        closeSheet();
        onChosen();
    };

    return (
        <Sheet
            title="Already in your library?"
            footer={
                <>
                    <Button label="Open this book" onPress={closeBefore(onOpen)} />
                    <Button label="Add it anyway" variant="secondary" onPress={closeBefore(onAddAnyway)} />
                </>
            }
        >
            <RowGroup>
                <BookRow book={book} detail={describeLibraryBook(book)} onPress={closeBefore(onOpen)} />
            </RowGroup>
        </Sheet>
    );
}
