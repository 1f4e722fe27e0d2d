import type { ReactNode } from "react";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { IconButton } from "@/components/controls/IconButton";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useExportJournal } from "@/hooks/journal/use-export-journal";
import type { EntryBook } from "@/models/journal-entry";

const LABEL = "Export as Markdown";

/** Exports the entries of `book`. Without one, it asks whether to export every book or one. */
export function ExportJournalButton({ book }: { book?: EntryBook }): ReactNode {
    const openSheet = useOpenSheet();
    const exportJournal = useExportJournal();
    const actions: SheetAction[] = [
        { label: "Whole journal", icon: "library-outline", onPress: () => exportJournal.run(null) },
        {
            label: "One book",
            icon: "book-outline",
            onPress: () => openSheet(<BookPickerSheet title={LABEL} onSelect={exportJournal.run} />),
        },
    ];

    return (
        <IconButton
            icon="share-outline"
            label={LABEL}
            isDisabled={exportJournal.isPending}
            onPress={() =>
                book ? exportJournal.run(book) : openSheet(<ActionSheet title={LABEL} actions={actions} />)
            }
        />
    );
}
