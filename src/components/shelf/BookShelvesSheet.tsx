import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { FormSheet } from "@/components/sheet/FormSheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useUpdateBooks } from "@/hooks/shelf/use-bulk-edit";
import type { Book } from "@/models/book";
import { playHaptic } from "@/services/haptics";

import { ShelfField } from "./ShelfField";

/** Chooses the custom shelves that `book` is on. */
export function BookShelvesSheet({ book }: { book: Book }): ReactNode {
    const closeSheet = useCloseSheet();
    const updateBooks = useUpdateBooks();
    const [shelfIds, setShelfIds] = useState(book.shelfIds);

    function saveShelves(): void {
        updateBooks.run([{ id: book.id, shelfIds }], () => {
            playHaptic();
            closeSheet();
        });
    }

    return (
        <FormSheet
            title="Shelve this book"
            hasUnsavedInput={shelfIds.join() !== book.shelfIds.join()}
            footer={<Button label="Save" onPress={saveShelves} />}
        >
            <ShelfField value={shelfIds} onChange={setShelfIds} />
        </FormSheet>
    );
}
