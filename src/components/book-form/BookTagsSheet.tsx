import type { ReactNode } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useEditBookForm } from "@/hooks/book-form/use-edit-book-form";
import type { BookDetail } from "@/models/book-detail";

import { TagFields } from "./TagFields";

/** Edits the genres, tropes, moods, heat and pace of the book in `detail`. */
export function BookTagsSheet({ detail }: { detail: BookDetail }): ReactNode {
    const closeSheet = useCloseSheet();
    const { control, isDirty, submitForm } = useEditBookForm(detail);

    return (
        <FormSheet
            title="Genres and tropes"
            header={<BookHeading book={detail.book} />}
            hasUnsavedInput={isDirty}
            footer={<Button label="Save" onPress={() => submitForm(closeSheet)} />}
        >
            <TagFields control={control} />
        </FormSheet>
    );
}
