import type { BookFormat, BookStatus } from "@/models/book";
import { isInProgress } from "@/models/book-status";

import { type Candidate, type CandidateFields, createCandidate, createNotes } from "../candidate";
import { buildReads } from "../candidate-reads";
import type { ImportOptions, ParseContext, ParsedFile } from "../import-file";
import { parseTable, type Table, type TableRow } from "../table/table";
import type { DateParser } from "../values/date-values";
import { parseIdentifiers } from "../values/identifier-values";
import { isStorableRating, parseDecimal, parseInteger, parsePublicationYear, toRating } from "../values/number-values";
import { isBuiltInShelf, parseStatusShelf } from "../values/status-values";
import {
    cleanLabels,
    collapseWhitespace,
    convertHtmlToText,
    parseSeriesTitle,
    splitNames,
} from "../values/text-values";

const HISTORY_COLUMNS = ["exclusiveshelf", "dateread", "readcount", "myrating", "myreview"];

function parseBinding(binding: string): BookFormat {
    if (/audio|audible|mp3/i.test(binding)) {
        return "audio";
    }
    return /kindle|e-?book|nook|web ?novel/i.test(binding) ? "ebook" : "print";
}

function parseFields({ getCell }: TableRow, format: BookFormat): Partial<CandidateFields> {
    return {
        format,
        ...parseSeriesTitle(getCell("title")),
        ...parseIdentifiers([getCell("isbn13"), getCell("isbn")]),
        authors: cleanLabels([getCell("author"), ...splitNames(getCell("additionalauthors"))]),
        // For an audiobook this column holds hours, discs or the print edition's pages.
        pageCount: format === "audio" ? null : parseInteger(getCell("numberofpages")) || null,
        publisher: collapseWhitespace(getCell("publisher")) || null,
        publicationYear: parsePublicationYear(getCell("yearpublished"), getCell("originalpublicationyear")),
        isOwned: (parseInteger(getCell("ownedcopies")) ?? 0) > 0,
    };
}

// Read Count includes the read in progress, and is 1 on some books that were never opened.
function countClosedReads(status: BookStatus, startedCount: number, hasDateOrRating: boolean): number {
    if (status === "want") {
        return hasDateOrRating ? Math.max(startedCount, 1) : 0;
    }
    return isInProgress(status) ? startedCount - 1 : startedCount;
}

function parseRow(row: TableRow, dateParser: DateParser, options: ImportOptions): Candidate {
    const { rowNumber, getCell } = row;
    const format = parseBinding(getCell("binding"));
    const finishedAt = dateParser.parseCell(getCell("dateread"));
    const rating = toRating(parseDecimal(getCell("myrating")));
    const review = convertHtmlToText(getCell("myreview"));

    const exclusiveShelf = getCell("exclusiveshelf");
    const { status, statusShelfName, customShelfNames } = parseStatusShelf(
        exclusiveShelf,
        finishedAt !== null,
        options,
    );
    const otherShelfNames = getCell("bookshelves")
        .split(",")
        .filter((name) => name && !isBuiltInShelf(name) && name.trim().toLowerCase() !== exclusiveShelf.toLowerCase());

    const startedCount = parseInteger(getCell("readcount")) ?? 0;
    const closedReadCount = countClosedReads(status, startedCount, finishedAt !== null || isStorableRating(rating));
    const datedReads = finishedAt === null ? [] : [{ startedAt: null, finishedAt }];
    const reads = buildReads({ status, format, closedReadCount, datedReads, rating, review });

    return createCandidate({
        rowNumber,
        fields: parseFields(row, format),
        status,
        statusShelfName,
        createdAt: dateParser.parseTimestamp(getCell("dateadded")),
        shelfNames: cleanLabels([...otherShelfNames, ...customShelfNames]),
        reads,
        historyCells: HISTORY_COLUMNS.map(getCell),
        notes: createNotes([reads.length === 0 ? review : "", convertHtmlToText(getCell("privatenotes"))]),
    });
}

/** Converts the rows of a Goodreads library export to candidates. */
export function parseGoodreads(table: Table, context: ParseContext): Promise<ParsedFile> {
    return parseTable(table, context, {
        listDateCells: ({ getCell }) => [getCell("dateread"), getCell("dateadded")],
        listNumberCells: ({ getCell }) => [getCell("myrating"), getCell("numberofpages"), getCell("readcount")],
        parseRow: (row, dateParser) => parseRow(row, dateParser, context.options),
    });
}
