import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { useReadingTimer } from "@/hooks/progress/use-reading-timer";
import type { Book } from "@/models/book";

/** Starts the book's timer. Hidden while the book has one, because TimerBar then controls it. */
export function StartTimerButton({ book }: { book: Book }): ReactNode {
    const { timer, resumeTimer } = useReadingTimer(book.id);
    return (
        !timer && (
            <IconButton icon="timer-outline" label={`Start timer for ${book.title}`} isFilled onPress={resumeTimer} />
        )
    );
}
