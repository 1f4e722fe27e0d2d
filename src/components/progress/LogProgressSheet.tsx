import type { ReactNode } from "react";

import { BookSheetLoader } from "@/components/book/BookSheetLoader";
import type { ProgressEntryOptions } from "@/hooks/progress/use-progress-entry";

import { LogProgressForm } from "./LogProgressForm";

/** Logs a new position in the book with `bookId`, or edits `session`. */
export function LogProgressSheet({ bookId, ...options }: ProgressEntryOptions & { bookId: string }): ReactNode {
    return (
        <BookSheetLoader bookId={bookId}>
            {(detail) => <LogProgressForm detail={detail} options={options} />}
        </BookSheetLoader>
    );
}
