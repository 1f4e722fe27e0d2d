import { router } from "expo-router";
import type { ReactNode } from "react";

import { STATUS_ICONS } from "@/components/book/status-icons";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { SurpriseSheet } from "@/components/shelf/SurpriseSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { useOpenSheet } from "@/context/sheet-context";
import type { BookStatus } from "@/models/book";
import { STATUS_LABELS } from "@/models/book-labels";

import { createShareAction } from "./share-action";
import { ShelfScreen } from "./ShelfScreen";

const EMPTY_MESSAGES: Record<BookStatus, string> = {
    reading: "Start a book and it will wait for you here.",
    want: "Save the books you'd like to get to.",
    finished: "Every book you finish adds its spine to this shelf.",
    paused: "A book you pause keeps its place here until you come back to it.",
    dnf: "Not every book is for everyone. The ones you set aside go here.",
};

/** The shelf of `status`, or All books when `status` is null. */
export function BuiltInShelfScreen({ status }: { status: BookStatus | null }): ReactNode {
    const openSheet = useOpenSheet();
    const emptyState = (
        <EmptyState
            icon={status ? STATUS_ICONS[status] : "library-outline"}
            title="Nothing here yet"
            message={status ? EMPTY_MESSAGES[status] : "Every book you add or import is listed here."}
        >
            <Button label="Add a book" icon="add" onPress={() => router.navigate("/add")} />
        </EmptyState>
    );

    if (status === null) {
        return <ShelfScreen title="All books" source={{ kind: "all" }} emptyState={emptyState} />;
    }
    const shareAction = createShareAction(status);
    return (
        <ShelfScreen
            title={STATUS_LABELS[status]}
            source={{ kind: "status", status }}
            emptyState={emptyState}
            menuActions={[shareAction]}
            headerButton={
                status === "want" ? (
                    <IconButton icon="shuffle" label="Surprise me" onPress={() => openSheet(<SurpriseSheet />)} />
                ) : (
                    <IconButton {...shareAction} />
                )
            }
        />
    );
}
