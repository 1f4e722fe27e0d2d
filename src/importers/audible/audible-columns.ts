import type { TableRow } from "../table/table";

/**
 * The column keys that hold each value in audible-cli, Audible Library Extractor, Libation, OpenAudible and Amazon's
 * data request. The first cell that is not empty is used.
 */
const COLUMN_ALIASES = {
    asin: ["asin", "audibleproductid"],
    title: ["titleshort", "shorttitle", "title", "fulltitle", "productname"],
    authors: ["authors", "authornames", "author"],
    narrators: ["narrators", "narratornames", "narratedby", "audiobooknarrator"],
    runtimeMinutes: ["runtimelengthmin", "lengthinminutes"],
    runtimeSeconds: ["seconds"],
    runtimeText: ["length", "duration"],
    isFinished: ["isfinished"],
    percentComplete: ["percentcomplete"],
    progress: ["progress", "readstatus"],
    seriesName: ["seriestitle", "seriesname"],
    seriesPosition: ["seriessequence"],
    extractorSeries: ["series"],
    libationSeries: ["seriesorder"],
    amazonSeries: ["bookseriesinfo"],
    genres: ["genres", "categories", "categoriesnames", "genre"],
    releaseDate: ["releasedate", "datepublished"],
    publisher: ["publisher", "publishers"],
    coverUrl: ["coverurl", "cover", "imageurl"],
    coverId: ["coverid", "pictureid"],
    rating: ["myrating", "myratingoverall"],
    narrationRating: ["myratingperformance"],
    isBorrowed: ["frompluscatalog", "isaudibleplus", "ayce"],
    ownership: ["ownership"],
    addedDate: ["dateadded", "dateaddedtolibrary", "purchasedate"],
    contentType: ["contenttype", "contentdeliverytype"],
};

type AudibleField = keyof typeof COLUMN_ALIASES;

export type GetAudibleValue = (field: AudibleField) => string;

export interface AudibleExporter {
    name: string;
    identifyingKeys: string[];
    genreSeparator: string;
}

const EXPORTERS: AudibleExporter[] = [
    { name: "audible-cli", identifyingKeys: ["runtimelengthmin"], genreSeparator: "," },
    { name: "Audible Library Extractor", identifyingKeys: ["titleshort", "progress"], genreSeparator: ">" },
    { name: "Libation", identifyingKeys: ["audibleproductid"], genreSeparator: ";" },
    { name: "OpenAudible", identifyingKeys: ["narratedby"], genreSeparator: ":" },
    { name: "Amazon", identifyingKeys: ["audiobooknarrator"], genreSeparator: "," },
    { name: "Amazon", identifyingKeys: ["asin", "lengthinminutes"], genreSeparator: "," },
];

/** The Extractor starts these cells with an apostrophe, to keep a spreadsheet from converting them. */
const APOSTROPHE_FIELDS = new Set<AudibleField>(["asin", "runtimeText", "progress", "rating"]);

const PLACEHOLDER_PATTERN = /^(not available|not applicable|-)$/i;
const HYPERLINK_PATTERN = /^=HYPERLINK\("[^"]*"[;,] ?(?:IMAGE\()?"(.*)"\)+$/i;

/** Returns the exporter that writes `columnKeys`, if any. */
export function findAudibleExporter(columnKeys: ReadonlySet<string>): AudibleExporter | undefined {
    return EXPORTERS.find((exporter) => exporter.identifyingKeys.every((key) => columnKeys.has(key)));
}

/** Returns the text of `field` in `row`, without any spreadsheet formula around it, or "" when it has none. */
export function getAudibleValue(row: TableRow, field: AudibleField): string {
    for (const columnKey of COLUMN_ALIASES[field]) {
        const cell = row.getCell(columnKey);
        const value = cell.startsWith("'") && APOSTROPHE_FIELDS.has(field) ? cell.slice(1) : cell;
        if (value !== "" && !PLACEHOLDER_PATTERN.test(value)) {
            return HYPERLINK_PATTERN.exec(value)?.[1]?.replace(/""/g, '"') ?? value;
        }
    }
    return "";
}
