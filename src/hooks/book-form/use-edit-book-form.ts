import { useState } from "react";
import type { Control } from "react-hook-form";

import { useToday } from "@/context/today-context";
import type { BookDetail } from "@/models/book-detail";
import { type BookFormValues, getChangedFields, toBookFormValues } from "@/models/book-form";
import { playHaptic } from "@/services/haptics";

import { useBookForm } from "./use-book-form";
import { useEditBook } from "./use-save-book";

interface EditBookFormState {
    control: Control<BookFormValues>;
    isDirty: boolean;
    isSaved: boolean;
    /** Validates the form and saves only the fields that the reader changed, then calls `onSaved`. */
    submitForm: (onSaved: () => void) => void;
}

/** Returns the form that edits the book in `detail`. */
export function useEditBookForm(detail: BookDetail): EditBookFormState {
    const editBook = useEditBook();
    const [initialValues] = useState(toBookFormValues(detail.book, useToday()));
    const { control, handleSubmit, formState } = useBookForm(detail, initialValues);

    function saveChanges(values: BookFormValues, onSaved: () => void): void {
        editBook.run({ bookId: detail.book.id, changes: getChangedFields(initialValues, values) }, () => {
            playHaptic();
            onSaved();
        });
    }

    return {
        control,
        isDirty: formState.isDirty,
        isSaved: editBook.isSuccess,
        submitForm: (onSaved) => void handleSubmit((values) => saveChanges(values, onSaved))(),
    };
}
