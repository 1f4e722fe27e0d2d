import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { formatAuthors } from "@/models/book-labels";
import type { ShelfBook, ShelfSource } from "@/models/shelf-query";

import type { BookPressProps } from "./use-book-press-props";

/** The props of one row of books in any layout. */
export interface LayoutRowProps {
    books: ShelfBook[];
    source: ShelfSource;
    /** The row's width in points. */
    width: number;
    selectedIds: BookSelection["selectedIds"];
    getPressProps: (bookId: string) => BookPressProps;
}

/** Returns the accessible name of a cover or a spine. */
export function describeBook(book: ShelfBook): string {
    return `${book.title}, ${formatAuthors(book.authors)}`;
}
