import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { EmptyState } from "@/components/ui/EmptyState";
import type { EntryBook } from "@/models/journal-entry";
import { IS_TEXT_RECOGNITION_AVAILABLE } from "@/services/text-recognizer";

import { navigateToCapture, navigateToEntry } from "./entry-navigation";

/** Invites the first entry of the journal, or of `book`. */
export function EmptyJournal({ book }: { book?: EntryBook }): ReactNode {
    return (
        <EmptyState
            illustration={<CoverFan books={book && [book]} coverWidth={76} />}
            title="Keep what stays with you"
            message="Lines you underline, thoughts along the way and your reviews are all kept here."
        >
            <Button
                label={IS_TEXT_RECOGNITION_AVAILABLE ? "Scan a quote" : "Add a quote"}
                icon={IS_TEXT_RECOGNITION_AVAILABLE ? "camera-outline" : "text-outline"}
                onPress={() => navigateToCapture(book?.id)}
            />
            <Button
                label="Write a note"
                icon="create-outline"
                variant="secondary"
                onPress={() => navigateToEntry({ kind: "note", bookId: book?.id })}
            />
        </EmptyState>
    );
}
