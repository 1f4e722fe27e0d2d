import { useLibrary } from "@/context/library-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import type { EntryBook } from "@/models/journal-entry";
import { formatJournalMarkdown, getMarkdownFileName } from "@/models/journal-markdown";
import { UserFacingError } from "@/models/user-facing-error";
import { shareFile } from "@/services/file-sharing";
import { listJournalEntries } from "@/storage/journal/timeline-storage";

/** Returns the action that shares a book's entries as a Markdown file, or every entry when its input is null. */
export function useExportJournal(): Action<EntryBook | null> {
    const { database } = useLibrary();

    return useAction(async (book: EntryBook | null) => {
        const entries = await listJournalEntries(database.connection, { bookId: book?.id });
        if (entries.length === 0) {
            throw new UserFacingError("There are no quotes, notes or reviews to export yet.");
        }
        await shareFile({
            fileName: getMarkdownFileName(book?.title),
            mimeType: "text/markdown",
            content: formatJournalMarkdown(entries),
        });
    }, "Couldn't export your journal. Try again.");
}
