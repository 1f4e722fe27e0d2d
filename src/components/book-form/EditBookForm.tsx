import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { navigateBack } from "@/components/ui/navigate-back";
import { useToday } from "@/context/today-context";
import { useBookForm } from "@/hooks/book-form/use-book-form";
import { useEditBook } from "@/hooks/book-form/use-save-book";
import type { BookDetail } from "@/models/book-detail";
import { getChangedFields, toBookFormValues } from "@/models/book-form";
import { playHaptic } from "@/services/haptics";

import { BookForm } from "./BookForm";

/** Edits the book in `detail`, and saves only the fields that the reader changed. */
export function EditBookForm({ detail }: { detail: BookDetail }): ReactNode {
    const editBook = useEditBook();
    const [initialValues] = useState(toBookFormValues(detail.book, useToday()));
    const { control, handleSubmit, formState } = useBookForm(detail, initialValues);
    const { disableGuard } = useDiscardGuard(formState.isDirty);

    const submitForm = handleSubmit((values) =>
        editBook.run({ bookId: detail.book.id, changes: getChangedFields(initialValues, values) }, () => {
            playHaptic();
            disableGuard();
            navigateBack();
        }),
    );

    return (
        <BookForm
            control={control}
            detail={detail}
            renderButtons={(isStoringCover) => (
                <Button
                    label="Save"
                    isDisabled={isStoringCover || editBook.isSuccess}
                    onPress={() => void submitForm()}
                />
            )}
        />
    );
}
