import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { DateField } from "@/components/date/DateField";
import { FormTextField } from "@/components/form/FormTextField";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useToday } from "@/context/today-context";
import { useAddReviewCopy, useReviewCopies, useUpdateReviewCopy } from "@/hooks/review-copy/use-review-copies";
import type { Book, BookSummary } from "@/models/book";
import type { ReviewCopy } from "@/models/review-copy";
import { reviewCopyFormSchema } from "@/models/review-copy-form";
import { SPACING } from "@/styles/layout";
import { deduplicateLabels } from "@/utils/text";

interface ReviewCopySheetProps {
    book: Book | BookSummary;
    reviewCopy?: ReviewCopy;
}

const COMMON_SOURCES = ["NetGalley", "Edelweiss", "Publisher", "Author", "BookSirens"];

// A change of `receivedAt` can resolve the error on `dueAt`.
const RECEIVED_DATE_RULES = { deps: "dueAt" as const };

const styles = StyleSheet.create({ dates: { flexDirection: "row", gap: SPACING.sm }, date: { flex: 1 } });

/** Edits the source and dates of `reviewCopy`, or adds a review copy to `book` when it is absent. */
export function ReviewCopySheet({ book, reviewCopy }: ReviewCopySheetProps): ReactNode {
    const today = useToday();
    const closeSheet = useCloseSheet();
    const showToast = useShowToast();
    const addReviewCopy = useAddReviewCopy();
    const updateReviewCopy = useUpdateReviewCopy();
    const usedSources = useReviewCopies().data?.map((copy) => copy.reviewCopy.source) ?? [];
    const { control, handleSubmit, setValue, formState } = useForm({
        resolver: zodResolver(reviewCopyFormSchema),
        defaultValues: reviewCopy ?? { source: "", receivedAt: null, dueAt: "" },
    });

    function handleAdded(): void {
        closeSheet();
        showToast({ message: "Review copy added" });
    }

    const submitForm = handleSubmit((values) =>
        reviewCopy
            ? updateReviewCopy.run({ ...values, id: reviewCopy.id }, closeSheet)
            : addReviewCopy.run({ ...values, bookId: book.id }, handleAdded),
    );

    return (
        <FormSheet
            title="Review copy"
            header={<BookHeading book={book} subtitle="Review copy" />}
            hasUnsavedInput={formState.isDirty}
            footer={<Button label="Save" onPress={() => void submitForm()} />}
        >
            <View>
                <FormTextField control={control} name="source" label="Source" placeholder="Who sent it?" />
                <ChipRow isScrollable>
                    {deduplicateLabels([...usedSources, ...COMMON_SOURCES]).map((source) => (
                        <Chip
                            key={source}
                            label={source}
                            onPress={() => setValue("source", source, { shouldDirty: true, shouldValidate: true })}
                        />
                    ))}
                </ChipRow>
            </View>
            <View style={styles.dates}>
                <Controller
                    control={control}
                    name="receivedAt"
                    rules={RECEIVED_DATE_RULES}
                    render={({ field }) => (
                        <DateField
                            label="Received"
                            value={field.value}
                            maxDate={today}
                            onChange={field.onChange}
                            onClear={() => field.onChange(null)}
                            style={styles.date}
                        />
                    )}
                />
                <Controller
                    control={control}
                    name="dueAt"
                    render={({ field, fieldState }) => (
                        <DateField
                            label="Review due"
                            value={field.value || null}
                            error={fieldState.error?.message}
                            onChange={field.onChange}
                            style={styles.date}
                        />
                    )}
                />
            </View>
        </FormSheet>
    );
}
