import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { BookSheetLoader } from "@/components/book/BookSheetLoader";
import { LogProgressForm } from "@/components/progress/LogProgressForm";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { useOpenSheet } from "@/context/sheet-context";
import type { BookSummary } from "@/models/book";
import { findClosedReadForDate, isRereadDate } from "@/models/read-for-date";
import type { CalendarDate } from "@/utils/dates";

/**
 * Returns a function that asks for a book and logs a Session on `date` in the Read that was under way then.
 * It asks before a Session starts a re-read.
 */
export function useLogDay(): (date: CalendarDate) => void {
    const openSheet = useOpenSheet();

    function openLogSheet(bookId: string, date: CalendarDate): void {
        openSheet(
            <BookSheetLoader bookId={bookId}>
                {(detail) => (
                    <LogProgressForm
                        detail={detail}
                        options={{ initialDate: date, readId: findClosedReadForDate(detail.reads, date)?.id }}
                    />
                )}
            </BookSheetLoader>,
        );
    }

    function handleSelect(book: BookSummary, date: CalendarDate): void {
        if (!isRereadDate(book, date)) {
            openLogSheet(book.id, date);
            return;
        }
        openSheet(
            <ConfirmSheet
                title="Start a re-read?"
                message={`You've already finished ${book.title}. Logging this day starts a new read of it.`}
                confirmLabel="Start a re-read"
                onConfirm={() => openLogSheet(book.id, date)}
            />,
        );
    }

    return (date) =>
        openSheet(<BookPickerSheet title="What did you read?" onSelect={(book) => handleSelect(book, date)} />);
}
