import { type ReadingTimer, readingTimerSchema } from "@/models/reading-timer";

import type { LocalValue } from "./local-value-storage";

/** Names the timer of the book with `bookId`. It exists from Start until its time is logged or discarded. */
export function getTimerValue(bookId: string): LocalValue<ReadingTimer> {
    return { key: `timer:${bookId}`, schema: readingTimerSchema };
}
