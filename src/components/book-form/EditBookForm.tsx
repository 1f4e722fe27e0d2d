import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { navigateBack } from "@/components/ui/navigate-back";
import { useEditBookForm } from "@/hooks/book-form/use-edit-book-form";
import type { BookDetail } from "@/models/book-detail";

import { BookForm } from "./BookForm";

/** Edits every field of the book in `detail`. */
export function EditBookForm({ detail }: { detail: BookDetail }): ReactNode {
    const { control, isDirty, isSaved, submitForm } = useEditBookForm(detail);
    const { disableGuard } = useDiscardGuard(isDirty);

    function leaveScreen(): void {
        disableGuard();
        navigateBack();
    }

    return (
        <BookForm
            control={control}
            detail={detail}
            renderButtons={(isStoringCover) => (
                <Button label="Save" isDisabled={isStoringCover || isSaved} onPress={() => submitForm(leaveScreen)} />
            )}
        />
    );
}
