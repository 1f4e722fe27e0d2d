import type { ReactNode } from "react";

import type { Book } from "@/models/book";

// SLOT
export function BookJournalSection(_props: { book: Book }): ReactNode {
    return null;
}
