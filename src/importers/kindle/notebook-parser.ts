import { decode } from "html-entities";

import { assertRowCount } from "../import-errors";
import type { ParsedFile } from "../import-file";
import { type ImportTask, processItems } from "../import-task";
import { collapseWhitespace } from "../values/text-values";
import { createKindleCandidates, createKindleEntry, type KindleEntry, listSkippedEntries } from "./kindle-entry";
import { parseEntryKind, parsePosition } from "./kindle-metadata";
import { parseKindleBook } from "./kindle-titles";

// The desktop app closes its tags in the wrong order, so the file is split at opening tags and nesting is ignored.
const BLOCK_START_PATTERN =
    /<\w+\s+class=["'](bookTitle|authors|noteHeading|noteText|notebookFor|citation|sectionHeading)["'][^<>]*>/g;

interface NotebookBlock {
    className: string;
    text: string;
}

/** Returns true when `text` is a notebook exported by a Kindle app. */
export function isNotebookHtml(text: string): boolean {
    return /^\s*</.test(text) && /class=["']bookTitle["']/.test(text);
}

async function splitBlocks(html: string, task: ImportTask): Promise<NotebookBlock[]> {
    const matches = [...html.matchAll(BLOCK_START_PATTERN)];
    assertRowCount(matches.filter((match) => match[1] === "noteHeading").length);

    const blocks: NotebookBlock[] = [];
    await processItems(task, "reading", matches, (match, index) => {
        const encodedText = html.slice(match.index, matches[index + 1]?.index).replace(/<[a-z/!][^<>]*>/gi, "");
        blocks.push({ className: match[1] ?? "", text: collapseWhitespace(decode(encodedText, { scope: "strict" })) });
    });
    return blocks;
}

// A heading is "Highlight(yellow) - Chapter > Page 6 · Location 114", and a chapter's name can contain any keyword.
function parseEntry(heading: string, body: string, rowNumber: number): KindleEntry {
    return createKindleEntry(body, {
        ...parsePosition(heading.slice(heading.lastIndexOf(">") + 1)),
        rowNumber,
        kind: parseEntryKind(heading.split(" - ")[0] ?? ""),
        createdAt: null,
    });
}

/** Converts a Kindle app's HTML notebook to the candidate for its one book. */
export async function parseNotebook(html: string, task: ImportTask): Promise<ParsedFile> {
    const blocks = await splitBlocks(html, task);
    const entries: KindleEntry[] = [];
    await processItems(task, "parsing", blocks, (block, index) => {
        if (block.className === "noteHeading") {
            const nextBlock = blocks[index + 1];
            const body = nextBlock?.className === "noteText" ? nextBlock.text : "";
            entries.push(parseEntry(block.text, body, entries.length + 1));
        }
    });

    function findPrecedingHighlight(note: KindleEntry): KindleEntry | undefined {
        const noteIndex = note.rowNumber - 1;
        const entry = entries[noteIndex - 1];
        return entry?.kind === "highlight" && entry.skipReason === null ? entry : undefined;
    }

    const getText = (className: string): string => blocks.find((block) => block.className === className)?.text ?? "";
    const title = getText("bookTitle").replace(/^《(.*)》$/, "$1");
    const book = parseKindleBook(title, getText("authors").replace(/^作者：/, ""));
    return {
        candidates: createKindleCandidates(book, entries, findPrecedingHighlight),
        skippedRows: listSkippedEntries(book, entries),
    };
}
