import { type Candidate, type CandidateFields, createCandidate } from "../candidate";
import { buildReads } from "../candidate-reads";
import type { ParseContext, ParsedFile } from "../import-file";
import { parseTable, type Table, type TableRow } from "../table/table";
import type { DateParser } from "../values/date-values";
import { isStorableRating, parseBoolean, parseDecimal, toBookLength, toRating } from "../values/number-values";
import { cleanLabels, collapseWhitespace, splitNames } from "../values/text-values";
import { findAudibleExporter, type GetAudibleValue, getAudibleValue } from "./audible-columns";
import { parseProgress, parseRuntime } from "./audible-progress";

const ROLE_NAMES =
    "translator|editor|introductions?|foreword|afterword|adaptation|contributor|director|essay|cover design|illustrator";
const ROLE_PATTERN = new RegExp(` (?:[-–—] |\\()(?:${ROLE_NAMES})\\b.*$`, "i");
const PODCAST_TYPE_PATTERN = /^(parent$|episode$|podcast)/i;
const ASIN_LENGTH = 10;
const NUMBER_FIELDS = ["runtimeMinutes", "percentComplete", "rating", "narrationRating"] as const;

function parseAuthors(text: string): string[] {
    const names = splitNames(text, " ");
    const authors = names.filter((name) => !ROLE_PATTERN.test(name));
    return authors.length > 0 ? authors : cleanLabels(names.map((name) => name.replace(ROLE_PATTERN, "")));
}

function findFirstSeries(getValue: GetAudibleValue): { name?: string; position?: string } {
    // "2 : A, 7 : B"
    const libationMatch = /^([^:]*): (.+?)(?:, [^:,]* : |$)/.exec(getValue("libationSeries"));
    if (libationMatch) {
        return { name: libationMatch[2], position: libationMatch[1] };
    }
    // "A, B (book 2), C (book 7)", where the first numbered series is preferred.
    const extractorMatch = /(?:^|, )([^,]+?) \(book ([^()]*)\)/i.exec(getValue("extractorSeries"));
    if (extractorMatch) {
        const [, name = "", position] = extractorMatch;
        // In "Memory, Sorrow, and Thorn (book 1)" the commas belong to one name.
        return { name: /^(and|&) /.test(name) ? extractorMatch.input.split(" (book ")[0] : name, position };
    }
    // "asin:X,title:A,asin:Y,title:B"
    const amazonName = /title:(.+?)(?:,asin:|$)/i.exec(getValue("amazonSeries"))?.[1];
    return {
        name: amazonName ?? (getValue("seriesName") || getValue("extractorSeries")),
        position: getValue("seriesPosition"),
    };
}

function parseSeries(getValue: GetAudibleValue): Pick<CandidateFields, "seriesName" | "seriesPosition"> {
    const { name = "", position = "" } = findFirstSeries(getValue);
    const seriesName = collapseWhitespace(name) || null;
    return { seriesName, seriesPosition: seriesName === null ? null : parseDecimal(position.trim()) };
}

// An ASIN can be all digits, so a spreadsheet may have dropped its leading zeros or turned it into "1.8E+09".
function parseAsin(text: string): string | null {
    return /^[0-9A-Z]+$/i.test(text) ? text.toUpperCase().padStart(ASIN_LENGTH, "0") : null;
}

function parseCoverUrl(getValue: GetAudibleValue): string | null {
    const coverId = getValue("coverId");
    const url = coverId ? `https://images-na.ssl-images-amazon.com/images/I/${coverId}.jpg` : getValue("coverUrl");
    return /^https?:\/\//.test(url) ? url : null;
}

function parseRow(row: TableRow, dateParser: DateParser, genreSeparator: string): Candidate {
    const getValue: GetAudibleValue = (field) => getAudibleValue(row, field);
    const runtimeMinutes = parseRuntime(getValue);
    const { status, startPos } = parseProgress(getValue, toBookLength(runtimeMinutes));
    const rating = toRating(parseDecimal(getValue("rating")));
    const narrationRating = toRating(parseDecimal(getValue("narrationRating")));
    // A rating needs a Read to hold it.
    const closedReadCount = status === "want" && [rating, narrationRating].some(isStorableRating) ? 1 : 0;
    const releaseDate = dateParser.parseCell(getValue("releaseDate"));

    return createCandidate({
        rowNumber: row.rowNumber,
        fields: {
            title: collapseWhitespace(getValue("title")),
            authors: parseAuthors(getValue("authors")),
            narrators: splitNames(getValue("narrators"), " "),
            ...parseSeries(getValue),
            format: "audio",
            runtimeMinutes,
            asin: parseAsin(getValue("asin")),
            coverUrl: parseCoverUrl(getValue),
            genres: cleanLabels(getValue("genres").split(genreSeparator)),
            publisher: collapseWhitespace(getValue("publisher")) || null,
            publicationYear: releaseDate === null ? null : Number(releaseDate.slice(0, 4)),
            isOwned: !parseBoolean(getValue("isBorrowed")) && getValue("ownership").toLowerCase() !== "revoked",
        },
        status,
        createdAt: dateParser.parseTimestamp(getValue("addedDate")),
        reads: buildReads({ status, format: "audio", closedReadCount, startPos, rating, narrationRating }),
    });
}

/** Converts the rows of an Audible library, from any supported exporter, to candidates. */
export function parseAudible(table: Table, context: ParseContext): Promise<ParsedFile> {
    const genreSeparator = findAudibleExporter(table.columnKeys)?.genreSeparator ?? ",";
    return parseTable(table, context, {
        listDateCells: (row) => [getAudibleValue(row, "addedDate"), getAudibleValue(row, "releaseDate")],
        listNumberCells: (row) => NUMBER_FIELDS.map((field) => getAudibleValue(row, field)),
        parseRow: (row, dateParser) => parseRow(row, dateParser, genreSeparator),
        getSkipReason: (row) => (PODCAST_TYPE_PATTERN.test(getAudibleValue(row, "contentType")) ? "podcast" : null),
    });
}
