import type { Action } from "@/hooks/library/use-action";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import type { Book } from "@/models/book";
import type { NewBook } from "@/models/book-form";
import {
    addBook,
    type AddBookResult,
    addBookUnlessDuplicate,
    type BookEdit,
    editBook,
} from "@/storage/book-form-storage";

/** Returns the action that adds a book without checking for a duplicate. */
export function useAddBook(): Action<NewBook, Book> {
    return useLibraryMutation(addBook);
}

/** Returns the action that adds a book, or reports the likely duplicate that the library already has. */
export function useAddBookUnlessDuplicate(): Action<NewBook, AddBookResult> {
    return useLibraryMutation(addBookUnlessDuplicate);
}

/** Returns the action that saves the changed fields of a book. */
export function useEditBook(): Action<BookEdit> {
    return useLibraryMutation(editBook);
}
