import type { ReactNode } from "react";

import type { Book } from "@/models/book";

// SLOT
export function ReviewCopyPanel(_props: { book: Book }): ReactNode {
    return null;
}
