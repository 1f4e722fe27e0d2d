import { compareStrings, groupByKey } from "@/utils/collections";
import { formatDate } from "@/utils/date-format";
import { normalizeText } from "@/utils/text";

import { formatAuthors } from "./book-labels";
import { compareEntries, ENTRY_KINDS, type EntryBook, type JournalEntry } from "./journal-entry";
import { ENTRY_KIND_PLURAL_LABELS } from "./journal-labels";
import { describeRating } from "./rating";

/** At four UTF-8 bytes a character, this stays within the 255 bytes that file systems allow. */
const MAX_FILE_STEM_LENGTH = 50;

/** Escapes `line` so that a Markdown viewer shows it literally, without links, images, HTML or formatting. */
function escapeLine(line: string): string {
    return line
        .replace(/[\\`*_[\]<>&#|~$]/g, "\\$&")
        .replace(/^[-+=]/, "\\$&")
        .replace(/^(\d+)([.)])/, "$1\\$2")
        .replace(/^[ \t]+/, (indentation) => "\u00a0".repeat(indentation.length));
}

function formatInlineText(text: string): string {
    return escapeLine(text.replace(/\s+/g, " "));
}

/** Two trailing spaces are Markdown's line break. */
function formatBlock(text: string, linePrefix = ""): string {
    const lines = text.split(/\r\n?|\n/);
    return lines.map((line) => linePrefix + escapeLine(line)).join("  \n");
}

function formatEntryBlocks({ kind, text, comment, rating = null, date, details }: JournalEntry): string[] {
    const caption = [date && formatDate(date), ...details, rating !== null && describeRating(rating)]
        .filter(Boolean)
        .join(" · ");
    return [
        caption && `**${formatInlineText(caption)}**`,
        formatBlock(text, kind === "quote" ? "> " : ""),
        formatBlock(comment ?? ""),
    ].filter(Boolean);
}

function formatBookBlocks(book: EntryBook, entries: readonly JournalEntry[]): string[] {
    const entriesByKind = groupByKey(entries, (entry) => entry.kind);
    const sectionBlocks = ENTRY_KINDS.flatMap((kind) => {
        const kindEntries = entriesByKind.get(kind);
        return kindEntries ? [`## ${ENTRY_KIND_PLURAL_LABELS[kind]}`, ...kindEntries.flatMap(formatEntryBlocks)] : [];
    });
    return [`# ${formatInlineText(book.title)}`, formatInlineText(formatAuthors(book.authors)), ...sectionBlocks];
}

/** Formats `entries` as one Markdown document: books by title, and each book's entries by kind, oldest first. */
export function formatJournalMarkdown(entries: readonly JournalEntry[]): string {
    const sortedEntries = [...entries].sort(compareEntries).reverse();
    const entriesByBookId = groupByKey(sortedEntries, (entry) => entry.book.id);
    const bookById = new Map(entries.map(({ book }) => [book.id, book]));
    const blocks = [...bookById.values()]
        .map((book) => ({ book, sortKey: normalizeText(book.title) }))
        .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
        .flatMap(({ book }) => formatBookBlocks(book, entriesByBookId.get(book.id) ?? []));
    return `${blocks.join("\n\n")}\n`;
}

/** Returns the export's file name, made of the letters and digits of `bookTitle` when it covers one book. */
export function getMarkdownFileName(bookTitle = ""): string {
    const titleOpening = [...normalizeText(bookTitle).normalize("NFC")].slice(0, MAX_FILE_STEM_LENGTH).join("");
    const titleWords = titleOpening.match(/[\p{L}\p{M}\d]+/gu) ?? ["deckle"];
    return `${titleWords.join("-")}-journal.md`;
}
