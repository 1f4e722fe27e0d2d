import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BookScreenLoader } from "@/components/book/BookScreenLoader";
import { FinishReadForm } from "@/components/read/FinishReadForm";
import { Screen } from "@/components/ui/Screen";
import { useToday } from "@/context/today-context";
import type { BookDetail } from "@/models/book-detail";
import { STATUS_LABELS } from "@/models/book-labels";
import { calendarDateSchema } from "@/models/fields";
import { findEndDate } from "@/models/read-form";
import type { CalendarDate } from "@/utils/dates";

export default function FinishReadScreen(): ReactNode {
    const params = useLocalSearchParams<{ bookId: string; outcome?: string; date?: string }>();
    const today = useToday();
    const outcome = params.outcome === "dnf" ? "dnf" : "finished";

    function getInitialDate(detail: BookDetail): CalendarDate {
        const date = calendarDateSchema.safeParse(params.date).data ?? findEndDate(detail);
        return date && date < today ? date : today;
    }

    return (
        <BookScreenLoader bookId={params.bookId}>
            {(detail) => (
                <Screen title={STATUS_LABELS[outcome]}>
                    <FinishReadForm detail={detail} outcome={outcome} initialDate={getInitialDate(detail)} />
                </Screen>
            )}
        </BookScreenLoader>
    );
}
