import { groupByKey } from "@/utils/collections";

import { createAnnotationIndex, isSamePassage, parseLocationRange } from "../annotation-index";
import { assertRowCount } from "../import-errors";
import type { ParsedFile } from "../import-file";
import { type ImportTask, processItems } from "../import-task";
import { collapseWhitespace } from "../values/text-values";
import {
    createKindleCandidates,
    createKindleEntry,
    type KindleEntry,
    listKeptEntries,
    listSkippedEntries,
} from "./kindle-entry";
import { parseAddedTime, parseEntryKind, parsePosition } from "./kindle-metadata";
import { parseTitleLine } from "./kindle-titles";

const SEPARATOR_PATTERN = /^={10} *$/m;
const METADATA_LINE_PATTERN = /^[-–] (.*)\|(.*)$/m;

type Clipping = KindleEntry & { titleLine: string };

/** Returns true when `text` has the structure of My Clippings.txt. */
export function isClippingsText(text: string): boolean {
    return text.includes("==========") && SEPARATOR_PATTERN.test(text) && METADATA_LINE_PATTERN.test(text);
}

function parseClipping(text: string, rowNumber: number): Clipping {
    const match = METADATA_LINE_PATTERN.exec(text);
    const [metadataLine = "", positionLabel = "", dateLabel = ""] = match ?? [];
    const metadataOffset = match?.index ?? 0;
    const entry = createKindleEntry(text.slice(metadataOffset + metadataLine.length).trim(), {
        ...parsePosition(collapseWhitespace(positionLabel)),
        rowNumber,
        kind: parseEntryKind(positionLabel),
        createdAt: parseAddedTime(collapseWhitespace(dateLabel)),
    });
    return { ...entry, titleLine: text.slice(0, metadataOffset).split("\n").filter(Boolean).join(" ") };
}

// The file is append-only, so adjusting a highlight or editing a note leaves its earlier versions behind.
function markSupersededEntries(entries: readonly KindleEntry[]): void {
    const index = createAnnotationIndex<KindleEntry>([]);
    for (const entry of entries) {
        for (const earlierEntry of index.listOverlapping(entry)) {
            if (isSamePassage(earlierEntry.text, entry.text)) {
                earlierEntry.skipReason = "superseded";
                index.removeItem(earlierEntry);
            }
        }
        index.addItem(entry);
    }
}

/** Prefers the highlight that ends at the note's location, then the nearest entry, then the later entry. */
function chooseHighlight(note: KindleEntry, highlights: KindleEntry[]): KindleEntry | undefined {
    const noteEnd = parseLocationRange(note.location)?.end;
    const hasSameEnd = (entry: KindleEntry): boolean => parseLocationRange(entry.location)?.end === noteEnd;
    const getDistance = (entry: KindleEntry): number => Math.abs(entry.rowNumber - note.rowNumber);
    return highlights.sort(
        (first, second) =>
            Number(hasSameEnd(second)) - Number(hasSameEnd(first)) ||
            getDistance(first) - getDistance(second) ||
            second.rowNumber - first.rowNumber,
    )[0];
}

function parseBookClippings(titleLine: string, entries: readonly KindleEntry[]): ParsedFile {
    const book = parseTitleLine(titleLine);
    markSupersededEntries(listKeptEntries(entries, "highlight"));
    markSupersededEntries(listKeptEntries(entries, "note"));
    const { listOverlapping } = createAnnotationIndex(listKeptEntries(entries, "highlight"));
    return {
        candidates: createKindleCandidates(book, entries, (note) => chooseHighlight(note, listOverlapping(note))),
        skippedRows: listSkippedEntries(book, entries),
    };
}

/** Converts My Clippings.txt, whose line ends are LF, to one candidate per book. */
export async function parseClippings(text: string, task: ImportTask): Promise<ParsedFile> {
    const clippingTexts = text
        .replace(/\ufeff/g, "")
        .split(SEPARATOR_PATTERN)
        .filter((clippingText) => clippingText.trim() !== "");
    assertRowCount(clippingTexts.length);

    const clippings: Clipping[] = [];
    await processItems(task, "reading", clippingTexts, (clippingText, index) => {
        clippings.push(parseClipping(clippingText, index + 1));
    });

    const results: ParsedFile[] = [];
    const clippingsByTitleLine = groupByKey(clippings, (clipping) => clipping.titleLine);
    for (const [titleLine, entries] of clippingsByTitleLine) {
        await task.reportProgress("parsing", results.length / clippingsByTitleLine.size);
        results.push(parseBookClippings(titleLine, entries));
    }
    return {
        candidates: results.flatMap((result) => result.candidates),
        skippedRows: results.flatMap((result) => result.skippedRows),
    };
}
