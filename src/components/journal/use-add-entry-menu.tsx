import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { IS_TEXT_RECOGNITION_AVAILABLE } from "@/services/text-recognizer";

import { navigateToCapture, navigateToEntry } from "./entry-navigation";

/** Returns the function that offers the ways to add an entry to the book with `bookId`, or to any book. */
export function useAddEntryMenu(bookId?: string): () => void {
    const openSheet = useOpenSheet();

    function startReview(): void {
        if (bookId) {
            navigateToEntry({ kind: "review", bookId });
            return;
        }
        openSheet(
            <BookPickerSheet
                title="Review a book"
                onSelect={(book) => navigateToEntry({ kind: "review", bookId: book.id })}
            />,
        );
    }

    const captureAction: SheetAction = {
        label: "Scan a quote",
        icon: "camera-outline",
        onPress: () => navigateToCapture(bookId),
    };
    const actions: SheetAction[] = [
        ...(IS_TEXT_RECOGNITION_AVAILABLE ? [captureAction] : []),
        { label: "Type a quote", icon: "text-outline", onPress: () => navigateToEntry({ kind: "quote", bookId }) },
        { label: "Write a note", icon: "create-outline", onPress: () => navigateToEntry({ kind: "note", bookId }) },
        { label: "Write a review", icon: "star-outline", onPress: startReview },
    ];
    return () => openSheet(<ActionSheet title="Add to your journal" actions={actions} />);
}
