import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { PositionField } from "@/components/form/PositionField";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useSetBookLength } from "@/hooks/book/use-set-book-length";
import { findShortLengthError, type ReadProgress } from "@/models/book-detail";
import { parsePositionText, toPositionText } from "@/models/position-text";

interface BookLengthSheetProps {
    bookId: string;
    progress: ReadProgress;
    onSaved?: () => void;
}

/** Sets a book's page count or runtime without opening the book form. */
export function BookLengthSheet({ bookId, progress, onSaved }: BookLengthSheetProps): ReactNode {
    const { unit, length } = progress;
    const closeSheet = useCloseSheet();
    const setBookLength = useSetBookLength();
    const [text, setText] = useState(toPositionText(length, unit));
    const [error, setError] = useState<string>();

    function handleSave(): void {
        const parsed = parsePositionText(text, unit);
        const lengthError = parsed.value ? findShortLengthError(progress, parsed.value) : parsed.error;
        if (!parsed.value || lengthError) {
            setError(lengthError ?? "Enter the book's length.");
            return;
        }
        setBookLength.run({ bookId, unit, length: parsed.value }, () => {
            closeSheet();
            onSaved?.();
        });
    }

    return (
        <Sheet title="How long is this book?" footer={<Button label="Save length" onPress={handleSave} />}>
            <PositionField
                label={unit === "pages" ? "Pages" : "Runtime"}
                unit={unit}
                value={text}
                error={error}
                autoFocus
                onChange={setText}
            />
        </Sheet>
    );
}
