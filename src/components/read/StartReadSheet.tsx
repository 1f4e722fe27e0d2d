import type { ReactNode } from "react";

import { BookHeading } from "@/components/book/BookHeading";
import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { useStartRead } from "@/hooks/progress/use-read-actions";
import { useReadForm } from "@/hooks/progress/use-read-form";
import type { BookDetail } from "@/models/book-detail";
import { toReadFields, toReadFormValues } from "@/models/read-form";
import { formatReadName } from "@/models/read-labels";
import { playHaptic } from "@/services/haptics";

import { ReadDateFields } from "./ReadDateFields";
import { ReadFormatFields } from "./ReadFormatFields";

/** Starts a first Read or a re-read of a book that has no open Read. */
export function StartReadSheet({ detail }: { detail: BookDetail }): ReactNode {
    const today = useToday();
    const closeSheet = useCloseSheet();
    const startRead = useStartRead();
    const { control, handleSubmit } = useReadForm(detail, {
        ...toReadFormValues(detail, undefined, "in_progress"),
        startedAt: today,
    });

    const submitForm = handleSubmit((values) =>
        startRead.run({ bookId: detail.book.id, fields: toReadFields(values, detail) }, () => {
            playHaptic();
            closeSheet();
        }),
    );

    return (
        <Sheet
            title="Start reading"
            header={<BookHeading book={detail.book} subtitle={formatReadName(detail.reads.length)} />}
            footer={<Button label="Start" onPress={() => void submitForm()} />}
        >
            <ReadDateFields control={control} />
            <ReadFormatFields control={control} hasSessions={false} />
        </Sheet>
    );
}
