import { STATUS_ICONS } from "@/components/book/status-icons";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import type { IconName } from "@/components/ui/Icon";
import { useOpenSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useChangeStatus } from "@/hooks/book/use-change-status";
import { useDeleteBooks } from "@/hooks/book/use-deleted-books";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import { useBulkEdit } from "@/hooks/shelf/use-bulk-edit";
import { BOOK_STATUSES, type BookStatus, HEAT_LEVELS } from "@/models/book";
import { HEAT_LABELS, STATUS_LABELS } from "@/models/book-labels";
import type { BookListField } from "@/models/bulk-edit";
import { playHaptic } from "@/services/haptics";
import { formatCount } from "@/utils/number-format";

import { BulkListSheet } from "./BulkListSheet";

interface SelectionActions {
    actions: (SheetAction & { icon: IconName })[];
    isPending: boolean;
}

// A status change opens or closes Reads and has no Undo, so its confirmation states the effect.
const STATUS_CHANGE_MESSAGES: Record<BookStatus, string> = {
    want: "Past reads and logged progress are kept. A read with nothing logged yet is removed.",
    reading: "Any book that isn't in progress starts a new read today, even if you've read it before.",
    paused: "Any book that isn't in progress gets a new read, dated today and paused.",
    finished:
        "Books in progress are finished today. The others, and any imported as Paused, count as finished with no date.",
    dnf: "Books in progress are set aside today. The others, and any imported as Paused, count as not finished with no date.",
};

/** Returns what can be done to the selected books. Tagging keeps the selection; moving or deleting them ends it. */
export function useSelectionActions({ selectedIds, stopSelecting }: BookSelection): SelectionActions {
    const bookIds = [...(selectedIds ?? [])];
    const openSheet = useOpenSheet();
    const showToast = useShowToast();
    const changeStatus = useChangeStatus();
    const bulkEdit = useBulkEdit(bookIds);
    const deleteBooks = useDeleteBooks();
    const countText = formatCount(bookIds.length, "book");

    function setStatus(status: BookStatus): void {
        changeStatus.run({ bookIds, status }, () => {
            playHaptic();
            stopSelecting();
            showToast({ message: `${countText} moved to ${STATUS_LABELS[status]}` });
        });
    }

    function confirmStatus(status: BookStatus): void {
        openSheet(
            <ConfirmSheet
                title={`Move ${countText} to ${STATUS_LABELS[status]}?`}
                message={STATUS_CHANGE_MESSAGES[status]}
                confirmLabel={`Move ${countText}`}
                onConfirm={() => setStatus(status)}
            />,
        );
    }

    function openStatusMenu(): void {
        const actions = BOOK_STATUSES.map((status) => ({
            label: STATUS_LABELS[status],
            icon: STATUS_ICONS[status],
            onPress: () => confirmStatus(status),
        }));
        openSheet(<ActionSheet title={`Move ${countText} to`} actions={actions} />);
    }

    function openHeatMenu(): void {
        const actions = [...HEAT_LEVELS, null].map((value) => ({
            label: value ? HEAT_LABELS[value] : "No heat level",
            onPress: () => bulkEdit.run({ field: "heat", value }),
        }));
        openSheet(<ActionSheet title={`Heat for ${countText}`} actions={actions} />);
    }

    function openListSheet(field: BookListField, onSaved?: () => void): void {
        openSheet(<BulkListSheet field={field} bookIds={bookIds} onSaved={onSaved} />);
    }

    return {
        isPending: changeStatus.isPending || bulkEdit.isPending,
        actions: [
            { label: "Status", icon: "bookmark-outline", onPress: openStatusMenu },
            { label: "Shelf", icon: "library-outline", onPress: () => openListSheet("shelfIds", stopSelecting) },
            { label: "Genre", icon: "pricetag-outline", onPress: () => openListSheet("genres") },
            { label: "Trope", icon: "heart-outline", onPress: () => openListSheet("tropes") },
            { label: "Heat", icon: "flame-outline", onPress: openHeatMenu },
            {
                label: "Delete",
                icon: "trash-outline",
                isDestructive: true,
                onPress: () => deleteBooks(bookIds, stopSelecting),
            },
        ],
    };
}
