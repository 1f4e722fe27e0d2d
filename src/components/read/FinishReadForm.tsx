import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Controller, useWatch } from "react-hook-form";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { FormBody } from "@/components/ui/FormBody";
import { RowGroup } from "@/components/ui/RowGroup";
import { useReviewDraft } from "@/hooks/journal/use-review-draft";
import { useFinishRead } from "@/hooks/progress/use-read-actions";
import { useReadForm } from "@/hooks/progress/use-read-form";
import { type BookDetail, getReadProgress } from "@/models/book-detail";
import { formatAmount } from "@/models/position";
import { planFinalSession, toReadFields, toReadFormValues } from "@/models/read-form";
import { findOpenRead } from "@/models/read-order";
import { playHaptic } from "@/services/haptics";
import type { CalendarDate } from "@/utils/dates";

import { AddLengthButton } from "./AddLengthButton";
import { ReadDateFields } from "./ReadDateFields";
import { ReadRatingFields } from "./ReadRatingFields";
import { ReadReviewField } from "./ReadReviewField";

interface FinishReadFormProps {
    detail: BookDetail;
    outcome: "finished" | "dnf";
    initialDate: CalendarDate;
}

/** Closes the book's open Read, or records a closed one when none is open, then shows the book. */
export function FinishReadForm({ detail, outcome, initialDate }: FinishReadFormProps): ReactNode {
    // Held in state, because the Read is no longer open once it is saved.
    const [read] = useState(findOpenRead(detail.reads));
    const finishRead = useFinishRead();
    const form = useReadForm(detail, {
        ...toReadFormValues(detail, read, outcome),
        finishedAt: initialDate,
    });
    const { control, handleSubmit, formState } = form;
    const { clearDraft } = useReviewDraft(form, detail.book.id, read);
    const { disableGuard } = useDiscardGuard(formState.isDirty, clearDraft);

    const progress = getReadProgress(detail, read);
    const finishedAt = useWatch({ control, name: "finishedAt" });
    const finalSession = read && outcome === "finished" ? planFinalSession(progress, finishedAt) : null;
    const needsLength = outcome === "finished" && progress.length === null && progress.sessions.length > 0;

    const submitForm = handleSubmit((values) => {
        const entry = {
            bookId: detail.book.id,
            readId: read?.id,
            fields: toReadFields(values, detail),
            finalSession: values.logsRemainder ? finalSession : null,
        };
        finishRead.run(entry, () => {
            playHaptic();
            clearDraft();
            disableGuard();
            router.dismissTo(`/book/${detail.book.id}`);
        });
    });

    return (
        <FormBody footer={<Button label="Save" isDisabled={finishRead.isSuccess} onPress={() => void submitForm()} />}>
            <BookHeading book={detail.book} />
            <ReadRatingFields control={control} />
            <ReadDateFields control={control} />
            {needsLength && (
                <Card>
                    <AppText color="textMuted">To count the rest of this book, Deckle needs its length.</AppText>
                    <AddLengthButton bookId={detail.book.id} progress={progress} />
                </Card>
            )}
            {finalSession && (
                <RowGroup>
                    <Controller
                        control={control}
                        name="logsRemainder"
                        render={({ field }) => (
                            <ToggleRow
                                title={`Log the remaining ${formatAmount(finalSession.toPos - progress.position, progress.unit)}`}
                                value={field.value}
                                onChange={field.onChange}
                            />
                        )}
                    />
                </RowGroup>
            )}
            <ReadReviewField control={control} />
        </FormBody>
    );
}
