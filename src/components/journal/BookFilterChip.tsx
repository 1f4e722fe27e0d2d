import type { ReactNode } from "react";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { Chip } from "@/components/controls/Chip";
import { useOpenSheet } from "@/context/sheet-context";
import type { EntryBook } from "@/models/journal-entry";

interface BookFilterChipProps {
    /** Null shows every book. */
    book: EntryBook | null;
    onChange: (book: EntryBook | null) => void;
}

/** Chooses the book whose entries are shown, or clears that choice. */
export function BookFilterChip({ book, onChange }: BookFilterChipProps): ReactNode {
    const openSheet = useOpenSheet();
    if (book) {
        return (
            <Chip
                label={book.title}
                accessibilityLabel={`Remove the filter ${book.title}`}
                trailingIcon="close"
                isSelected
                onPress={() => onChange(null)}
            />
        );
    }
    return (
        <Chip
            label="Book"
            accessibilityLabel="Filter by book"
            trailingIcon="chevron-down"
            onPress={() => openSheet(<BookPickerSheet title="Filter by book" onSelect={onChange} />)}
        />
    );
}
