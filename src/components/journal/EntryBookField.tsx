import { router } from "expo-router";
import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";

import { BookHeading } from "@/components/book/BookHeading";
import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { TextButton } from "@/components/controls/TextButton";
import { Field } from "@/components/form/Field";
import { SelectField } from "@/components/form/SelectField";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { useOpenSheet } from "@/context/sheet-context";
import { useBookDetail } from "@/hooks/book/use-book-detail";
import type { BookSummary } from "@/models/book";
import type { EntryValues } from "@/models/entry-form";
import type { EntryKind } from "@/models/journal-entry";
import { getPositionUnit } from "@/models/position";
import { parsePositionText } from "@/models/position-text";
import { findReviewTarget } from "@/models/review-target";

interface EntryBookFieldProps {
    form: UseFormReturn<EntryValues>;
    kind: EntryKind;
    entryId: string;
}

const BOOK_HEADING_HEIGHT = 51;

/** The book that an entry belongs to. For a review, it says at once when the book cannot take one. */
export function EntryBookField({ form, kind, entryId }: EntryBookFieldProps): ReactNode {
    const openSheet = useOpenSheet();
    const { field, fieldState } = useController({ control: form.control, name: "bookId" });
    const { data: detail, isPending } = useBookDetail(field.value);

    function selectBook(book: BookSummary): void {
        const { position, positionUnit } = form.getValues();
        field.onChange(book.id);
        if (kind === "note" && parsePositionText(position, positionUnit).value === null) {
            form.setValue("positionUnit", getPositionUnit(book.format));
        }
    }

    function openPicker(): void {
        openSheet(<BookPickerSheet title="Choose a book" canAddBook onSelect={selectBook} />);
    }

    if (isPending) {
        return <SkeletonBlock height={BOOK_HEADING_HEIGHT} />;
    }
    if (!detail) {
        return (
            <Field>
                <SelectField
                    label="Book"
                    valueText={null}
                    placeholder="Choose a book"
                    error={fieldState.error?.message}
                    onPress={openPicker}
                />
                <TextButton label="Add a new book" icon="add" onPress={() => router.navigate("/add")} />
            </Field>
        );
    }
    return (
        <Field error={kind === "review" ? findReviewTarget(detail.reads, entryId).error : undefined}>
            <BookHeading
                book={detail.book}
                trailing={<TextButton label="Change" accessibilityLabel="Change book" onPress={openPicker} />}
            />
        </Field>
    );
}
