import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { BookLengthSheet } from "@/components/progress/BookLengthSheet";
import { useOpenSheet } from "@/context/sheet-context";
import type { ReadProgress } from "@/models/book-detail";

/** Asks for the length of the book with `bookId`, in the unit of `progress`. */
export function AddLengthButton({ bookId, progress }: { bookId: string; progress: ReadProgress }): ReactNode {
    const openSheet = useOpenSheet();
    return (
        <Button
            label={progress.unit === "pages" ? "Add the page count" : "Add the runtime"}
            variant="secondary"
            onPress={() => openSheet(<BookLengthSheet bookId={bookId} progress={progress} />)}
        />
    );
}
