import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { TouchableProps } from "@/components/controls/Touchable";
import { getBookDetailQuery } from "@/hooks/book/use-book-detail";
import { usePrefetchLibraryQuery } from "@/hooks/library/use-library-prefetch";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { playHaptic } from "@/services/haptics";

export type BookPressProps = Pick<TouchableProps, "role" | "aria-checked" | "onPressIn" | "onPress" | "onLongPress">;

function openBook(bookId: string): void {
    Keyboard.dismiss();
    router.navigate(`/book/${bookId}`);
}

/** Returns the function that makes a book a button that opens it, or a checkbox while books are being selected. */
export function useBookPressProps({ selectedIds, toggleBook }: BookSelection): (bookId: string) => BookPressProps {
    const prefetchQuery = usePrefetchLibraryQuery();

    function selectBook(bookId: string): void {
        playHaptic();
        Keyboard.dismiss();
        toggleBook(bookId);
    }

    return (bookId) => {
        const onLongPress = (): void => selectBook(bookId);
        if (selectedIds) {
            return {
                role: "checkbox",
                "aria-checked": selectedIds.has(bookId),
                onPress: () => toggleBook(bookId),
                onLongPress,
            };
        }
        // The book loads while the finger is down, so its screen usually opens with no skeleton.
        return {
            onPressIn: () => prefetchQuery(getBookDetailQuery(bookId)),
            onPress: () => openBook(bookId),
            onLongPress,
        };
    };
}
