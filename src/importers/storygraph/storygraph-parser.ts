import { decode } from "html-entities";

import { BOOK_PACES, type BookFormat } from "@/models/book";
import { compareStrings } from "@/utils/collections";
import { isDateBefore } from "@/utils/dates";

import { type Candidate, type CandidateFields, createCandidate, createNotes } from "../candidate";
import { buildReads, type ReadDates } from "../candidate-reads";
import type { ImportOptions, ParseContext, ParsedFile } from "../import-file";
import { parseTable, type Table, type TableRow } from "../table/table";
import type { DateParser } from "../values/date-values";
import { parseIdentifiers } from "../values/identifier-values";
import { isStorableRating, parseBoolean, parseDecimal, parseInteger, toRating } from "../values/number-values";
import { parseStatusShelf } from "../values/status-values";
import { cleanLabels, convertHtmlToText, parseSeriesTitle, splitNames } from "../values/text-values";

const FORMAT_BY_NAME = new Map<string, BookFormat>([
    ["digital", "ebook"],
    ["audio", "audio"],
]);

const HISTORY_COLUMNS = ["readstatus", "datesread", "lastdateread", "readcount", "starrating", "review"];
const NARRATOR_ROLE_PATTERN = / \(narrator\)$/i;

function parseDateRange(entry: string, dateParser: DateParser): ReadDates {
    // A spreadsheet can rewrite a single date with hyphens, which otherwise separate the ends of a range.
    const [startText = "", finishText = ""] = dateParser.isDate(entry) ? ["", entry] : entry.split("-");
    const startedAt = dateParser.parseCell(startText.trim());
    const finishedAt = dateParser.parseCell(finishText.trim());
    const isReversed = startedAt !== null && finishedAt !== null && isDateBefore(finishedAt, startedAt);
    return { startedAt: isReversed ? null : startedAt, finishedAt };
}

function parseDatesRead(cell: string, dateParser: DateParser): ReadDates[] {
    return (dateParser.isDate(cell) ? [cell] : cell.split(","))
        .map((entry) => parseDateRange(entry.trim(), dateParser))
        .filter((dates) => dates.finishedAt !== null)
        .reverse()
        .sort((first, second) => compareStrings(first.finishedAt ?? "", second.finishedAt ?? ""));
}

function parseNarrators(contributors: string): string[] {
    return splitNames(contributors)
        .filter((contributor) => NARRATOR_ROLE_PATTERN.test(contributor))
        .map((narrator) => narrator.replace(NARRATOR_ROLE_PATTERN, ""));
}

function parseFields({ getCell }: TableRow, format: BookFormat): Partial<CandidateFields> {
    const paceName = getCell("pace").toLowerCase();
    return {
        format,
        ...parseSeriesTitle(decode(getCell("title"), { scope: "strict" })),
        ...parseIdentifiers([getCell("isbnuid") || getCell("isbn")]),
        authors: splitNames(getCell("authors") || getCell("author")),
        narrators: format === "audio" ? parseNarrators(getCell("contributors")) : [],
        moods: cleanLabels(getCell("moods").split(",")),
        pace: BOOK_PACES.find((pace) => pace === paceName) ?? null,
        isOwned: parseBoolean(getCell("owned")),
    };
}

function parseRow(row: TableRow, dateParser: DateParser, options: ImportOptions): Candidate {
    const { rowNumber, getCell } = row;
    const format = FORMAT_BY_NAME.get(getCell("format").toLowerCase()) ?? "print";
    const datedReads = parseDatesRead(getCell("datesread") || getCell("lastdateread"), dateParser);
    const rating = toRating(parseDecimal(getCell("starrating")));
    const review = convertHtmlToText(getCell("review"));

    const statusName = getCell("readstatus");
    const { status, statusShelfName, customShelfNames } = parseStatusShelf(statusName, datedReads.length > 0, options);
    // A rating needs a Read to hold it.
    const minClosedCount = status === "want" && isStorableRating(rating) ? 1 : 0;
    const closedReadCount = Math.max(parseInteger(getCell("readcount")) ?? 0, minClosedCount);
    const reads = buildReads({ status, format, closedReadCount, datedReads, rating, review });

    return createCandidate({
        rowNumber,
        fields: parseFields(row, format),
        // An edition that is only owned or tagged has no status.
        status: statusName === "" && reads.length === 0 ? null : status,
        statusShelfName,
        createdAt: dateParser.parseTimestamp(getCell("dateadded")),
        shelfNames: cleanLabels([...getCell("tags").split(","), ...customShelfNames]),
        reads,
        historyCells: HISTORY_COLUMNS.map(getCell),
        notes: createNotes(reads.length === 0 ? [review] : []),
    });
}

/** Converts the rows of a StoryGraph export to candidates. */
export function parseStoryGraph(table: Table, context: ParseContext): Promise<ParsedFile> {
    return parseTable(table, context, {
        listDateCells: ({ getCell }) => [getCell("lastdateread"), getCell("datesread"), getCell("dateadded")],
        listNumberCells: ({ getCell }) => [getCell("starrating"), getCell("readcount")],
        parseRow: (row, dateParser) => parseRow(row, dateParser, context.options),
    });
}
