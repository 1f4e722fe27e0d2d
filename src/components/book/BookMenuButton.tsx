import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { ActionSheet, type SheetAction } from "@/components/sheet/ActionSheet";
import { navigateBack } from "@/components/ui/navigate-back";
import { useOpenSheet } from "@/context/sheet-context";
import { useDeleteBooks } from "@/hooks/book/use-deleted-books";
import type { BookDetail } from "@/models/book-detail";

/** Book Detail's menu: edit, add a past Read, share and delete. */
export function BookMenuButton({ detail: { book, reads } }: { detail: BookDetail }): ReactNode {
    const openSheet = useOpenSheet();
    const deleteBooks = useDeleteBooks();

    const shareAction: SheetAction = {
        label: "Share",
        icon: "share-outline",
        onPress: () => router.navigate(`/share?card=book&bookId=${book.id}`),
    };
    const actions: SheetAction[] = [
        { label: "Edit book", icon: "create-outline", onPress: () => router.navigate(`/book/${book.id}/edit`) },
        { label: "Add a past read", icon: "time-outline", onPress: () => router.navigate(`/book/${book.id}/read`) },
        ...(reads.some((read) => read.outcome === "finished") ? [shareAction] : []),
        {
            label: "Delete book",
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => deleteBooks([book.id], navigateBack),
        },
    ];

    return (
        <IconButton
            icon="ellipsis-horizontal"
            label="Book options"
            onPress={() => openSheet(<ActionSheet title={book.title} actions={actions} />)}
        />
    );
}
