import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { FormBody } from "@/components/ui/FormBody";
import { navigateBack } from "@/components/ui/navigate-back";
import { useReviewDraft } from "@/hooks/journal/use-review-draft";
import { useDeleteRead, useSaveRead } from "@/hooks/progress/use-read-actions";
import { useReadForm } from "@/hooks/progress/use-read-form";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { STATUS_LABELS } from "@/models/book-labels";
import type { Read } from "@/models/read";
import { toReadFields, toReadFormValues } from "@/models/read-form";
import { playHaptic } from "@/services/haptics";

import { ReadDateFields } from "./ReadDateFields";
import { ReadFormatFields } from "./ReadFormatFields";
import { ReadRatingFields } from "./ReadRatingFields";
import { ReadReviewField } from "./ReadReviewField";

const CLOSED_OUTCOME_OPTIONS = (["finished", "dnf"] as const).map((value) => ({ value, label: STATUS_LABELS[value] }));

/** Edits `read`, or adds a past Read when it is absent. */
export function EditReadForm({ detail, read }: { detail: BookDetail; read?: Read }): ReactNode {
    const saveRead = useSaveRead();
    const deleteRead = useDeleteRead();
    const form = useReadForm(detail, toReadFormValues(detail, read, read?.outcome ?? "finished"));
    const { control, handleSubmit, formState } = form;
    const { clearDraft } = useReviewDraft(form, detail.book.id, read);
    const { disableGuard } = useDiscardGuard(formState.isDirty, clearDraft);

    function leaveScreen(): void {
        playHaptic();
        clearDraft();
        disableGuard();
        navigateBack();
    }

    const submitForm = handleSubmit((values) =>
        saveRead.run({ bookId: detail.book.id, readId: read?.id, fields: toReadFields(values, detail) }, leaveScreen),
    );

    return (
        <FormBody footer={<Button label="Save" isDisabled={saveRead.isSuccess} onPress={() => void submitForm()} />}>
            <BookHeading book={detail.book} />
            {read?.outcome !== "in_progress" && (
                <Controller
                    control={control}
                    name="outcome"
                    render={({ field }) => (
                        <SegmentedControl
                            label="Outcome"
                            options={CLOSED_OUTCOME_OPTIONS}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            )}
            <ReadRatingFields control={control} />
            <ReadDateFields control={control} />
            <ReadReviewField control={control} />
            <ReadFormatFields control={control} hasSessions={getReadProgress(detail, read).sessions.length > 0} />
            {read && (
                <Button label="Delete this read" variant="danger" onPress={() => deleteRead(read.id, leaveScreen)} />
            )}
        </FormBody>
    );
}
