import { router } from "expo-router";

import { BookPickerSheet } from "@/components/book/BookPickerSheet";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { useDeleteEntry, useMoveEntry } from "@/hooks/journal/use-entry-actions";
import { useCopyText } from "@/hooks/library/use-copy-text";
import type { JournalEntry } from "@/models/journal-entry";
import { ENTRY_KIND_LABELS } from "@/models/journal-labels";

import { navigateToEntry } from "./entry-navigation";

/** Returns the function that opens the menu of `entry`. */
export function useEntryMenu(): (entry: JournalEntry) => void {
    const openSheet = useOpenSheet();
    const copyText = useCopyText();
    const moveEntry = useMoveEntry();
    const deleteEntry = useDeleteEntry();

    return (entry) => {
        const { kind, id, text } = entry;
        const shareAction: SheetAction = {
            label: "Share as a card",
            icon: "share-outline",
            onPress: () => router.navigate({ pathname: "/share", params: { card: "quote", quoteId: id } }),
        };
        const actions: SheetAction[] = [
            { label: "Edit", icon: "create-outline", onPress: () => navigateToEntry({ kind, entryId: id }) },
            { label: "Copy", icon: "copy-outline", onPress: () => copyText(text) },
            ...(kind === "quote" ? [shareAction] : []),
            {
                label: "Move to another book",
                icon: "library-outline",
                onPress: () =>
                    openSheet(<BookPickerSheet title="Move to" onSelect={(book) => moveEntry(entry, book)} />),
            },
            { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: () => deleteEntry(entry) },
        ];
        openSheet(<ActionSheet title={ENTRY_KIND_LABELS[kind]} actions={actions} />);
    };
}
