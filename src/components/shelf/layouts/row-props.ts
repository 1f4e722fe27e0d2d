import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { TouchableProps } from "@/components/controls/Touchable";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { formatAuthors } from "@/models/book-labels";
import type { ShelfBook, ShelfSource } from "@/models/shelf-query";
import { playHaptic } from "@/services/haptics";

/** The props of one row of books in any layout. */
export interface LayoutRowProps {
    books: ShelfBook[];
    source: ShelfSource;
    /** The row's width in points. */
    width: number;
    selection: BookSelection;
}

/** Returns the accessible name of a cover or a spine. */
export function describeBook(book: ShelfBook): string {
    return `${book.title}, ${formatAuthors(book.authors)}`;
}

/** Returns the role and handlers of a book: a button that opens it, or a checkbox while books are being selected. */
export function getBookPressProps(
    bookId: string,
    { selectedIds, toggleBook }: BookSelection,
): Pick<TouchableProps, "role" | "aria-checked" | "onPress" | "onLongPress"> {
    function openBook(): void {
        Keyboard.dismiss();
        router.navigate(`/book/${bookId}`);
    }

    function onLongPress(): void {
        playHaptic();
        Keyboard.dismiss();
        toggleBook(bookId);
    }

    if (selectedIds === null) {
        return { onPress: openBook, onLongPress };
    }
    return {
        role: "checkbox",
        "aria-checked": selectedIds.has(bookId),
        onPress: () => toggleBook(bookId),
        onLongPress,
    };
}
