import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/context/today-context";
import { useAddBookUnlessDuplicate } from "@/hooks/book-form/use-save-book";
import type { BookSummary } from "@/models/book";
import { toBookFormValues, toNewBook } from "@/models/book-form";

interface AddTitleRowProps {
    title: string;
    /** Receives the new book, or the library's own when it already has one with `title`. */
    onAdded: (book: BookSummary) => void;
}

/** A row that adds a book with only a `title` to Want to Read. */
export function AddTitleRow({ title, onAdded }: AddTitleRowProps): ReactNode {
    const today = useToday();
    const addBook = useAddBookUnlessDuplicate();

    function addTitle(): void {
        addBook.run(toNewBook(toBookFormValues({ title }, today)), (result) =>
            onAdded("addedBook" in result ? { ...result.addedBook, rating: null, finishedAt: null } : result.duplicate),
        );
    }

    return (
        <ListRow
            icon="add-circle-outline"
            title={`Add “${title}”`}
            titleVariant="bodyStrong"
            subtitle="A new book in Want to read. Its details can wait."
            onPress={addTitle}
        />
    );
}
