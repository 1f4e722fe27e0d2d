import type { SkipReason } from "@/importers/import-file";
import { MAX_TITLE_LENGTH } from "@/models/book";
import { formatNumber } from "@/utils/number-format";

export const SKIP_REASON_LABELS: Record<SkipReason, { title: string; explanation: string }> = {
    missing_title: {
        title: "No title",
        explanation: "A book needs a title. Add one in the file and import it again, or add the book by hand.",
    },
    column_count_mismatch: {
        title: "Missing or extra cells",
        explanation: "These rows don’t line up with the column headings. A fresh, unedited export should fix them.",
    },
    invalid_record: {
        title: "Unreadable",
        explanation: "These entries are damaged, or in a form or language that Deckle doesn’t know.",
    },
    title_too_long: {
        title: "Title too long",
        explanation: `A title can have ${formatNumber(MAX_TITLE_LENGTH)} characters. Shorten it and import the file again.`,
    },
    missing_book: { title: "Notes without a book", explanation: "The books they belong to aren’t in the backup." },
    podcast: { title: "Podcasts", explanation: "Deckle imports audiobooks, not podcasts or their episodes." },
    bookmark: { title: "Bookmarks", explanation: "A bookmark has no text to keep." },
    article: { title: "Clipped articles", explanation: "Whole newspaper and magazine articles aren’t imported." },
    empty: { title: "No text", explanation: "These highlights and notes are empty, or hold only a picture." },
    superseded: {
        title: "Earlier versions",
        explanation: "Your Kindle saves a copy each time you adjust a highlight or a note. Deckle keeps the last one.",
    },
    clipping_limit: {
        title: "Past the clipping limit",
        explanation: "The publisher limits how much you can copy, so your Kindle didn’t save these highlights’ text.",
    },
    recently_deleted: {
        title: "In Recently deleted",
        explanation: "You deleted these books. You can bring them back from Recently deleted, under More.",
    },
    erased: { title: "Deleted before", explanation: "You imported these books earlier, then deleted them for good." },
};
