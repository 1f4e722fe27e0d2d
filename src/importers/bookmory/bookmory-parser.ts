import { groupByKey } from "@/utils/collections";

import { type Candidate, createCandidate } from "../candidate";
import type { ParsedFile, SkippedRow, SkipReason } from "../import-file";
import { type ImportTask, processItems } from "../import-task";
import { parseIdentifiers } from "../values/identifier-values";
import { parseJson } from "../values/json-values";
import { parsePublicationYear, toBookLength } from "../values/number-values";
import { cleanLabels, collapseWhitespace } from "../values/text-values";
import { convertToPage, parseBookType, parseReads } from "./bookmory-reads";
import {
    type BookmoryBook,
    bookmoryBookSchema,
    bookmoryNoteSchema,
    namedRecordSchema,
    quillDeltaSchema,
    timeZoneSegmentSchema,
} from "./bookmory-schemas";
import type { SembastRecord } from "./sembast-records";

export interface BookmoryBackup {
    records: SembastRecord[];
    /** Returns the function that unpacks the image at a book's `imagePath`, or null when the backup lacks it. */
    findCover: (imagePath: string) => Candidate["readCover"];
}

/** The parts of a backup to which books refer. */
interface BookReferences extends Pick<BookmoryBackup, "findCover"> {
    collectionNames: Map<string, string>;
    seriesNames: Map<string, string>;
    utcOffset: number | null;
}

function mapNamesByKey(records: readonly SembastRecord[] = []): Map<string, string> {
    return new Map(records.map(({ key, value }) => [key, namedRecordSchema.safeParse(value).data?.name.trim() ?? ""]));
}

function findLatestUtcOffset(records: readonly SembastRecord[] = []): number | null {
    const segments = records.flatMap(({ value }) => timeZoneSegmentSchema.safeParse(value).data ?? []);
    return segments.sort((first, second) => first.from - second.from).at(-1)?.tz_offset ?? null;
}

/** Converts "#YoungAdult #Classics" to "Young Adult" and "Classics". */
function parseTags(tags: string): string[] {
    return cleanLabels(tags.replace(/([a-z])([A-Z])/g, "$1 $2").split(/(?:^|\s)#/));
}

function parseBook(book: BookmoryBook, rowNumber: number, references: BookReferences): Candidate {
    const format = parseBookType(book.book_type);
    const pageCount = Math.round(book.real_total_page || (book.page_type === "PAGE" ? book.total_page : 0)) || null;
    const seriesName = references.seriesNames.get(book.series_key) || null;

    return createCandidate({
        rowNumber,
        ...parseReads(book.reads ?? [], {
            format,
            pageCount: toBookLength(pageCount),
            utcOffset: references.utcOffset,
        }),
        fields: {
            title: collapseWhitespace(book.title),
            authors: cleanLabels(book.authors.length > 0 ? book.authors : [book.author]),
            narrators: cleanLabels(book.narrators),
            ...parseIdentifiers([book.isbn]),
            format,
            pageCount,
            coverUrl: /^https?:\/\//.test(book.image) ? book.image : null,
            genres: parseTags(book.tags),
            seriesName,
            seriesPosition: seriesName === null ? null : book.series_number_decimal || book.series_number || null,
            publisher: collapseWhitespace(book.publisher) || null,
            publicationYear: parsePublicationYear(book.publication_date.slice(0, 4)),
            isOwned: book.owned ?? book.purchases.length > 0,
        },
        createdAt: book.created_at || null,
        shelfNames: cleanLabels(book.collection_keys.map((key) => references.collectionNames.get(key) ?? "")),
        readCover: references.findCover(book.image),
    });
}

/** Adds the note in `value` to its book's candidate. Returns the reason when it is skipped instead. */
function attachNote(value: unknown, candidateByKey: ReadonlyMap<string, Candidate>): SkipReason | null {
    const note = bookmoryNoteSchema.safeParse(value).data;
    const operations = note && quillDeltaSchema.safeParse(parseJson(note.content_quill)).data;
    if (!note || !operations) {
        return "invalid_record";
    }
    const candidate = candidateByKey.get(note.bid);
    if (!candidate) {
        return "missing_book";
    }
    const text = operations.reduce((content, operation) => content + operation.insert, "").trim();
    if (text === "") {
        return "empty";
    }

    const page = convertToPage(note, candidate.fields.format, toBookLength(candidate.fields.pageCount)) || null;
    const annotations = note.type === "BOOK_CONTENT" ? candidate.quotes : candidate.notes;
    annotations.push({ text, comment: null, page, location: null, createdAt: note.created_at || null });
    return null;
}

/** Converts the records of a Bookmory backup to candidates. Books are numbered first, then notes. */
export async function parseBookmory({ records, findCover }: BookmoryBackup, task: ImportTask): Promise<ParsedFile> {
    const recordsByStore = groupByKey(records, (record) => record.store);
    const references: BookReferences = {
        collectionNames: mapNamesByKey(recordsByStore.get("collections")),
        seriesNames: mapNamesByKey(recordsByStore.get("series")),
        utcOffset: findLatestUtcOffset(recordsByStore.get("timezone_segments")),
        findCover,
    };
    const candidateByKey = new Map<string, Candidate>();
    const skippedRows: SkippedRow[] = [];

    function addBook({ key, value }: SembastRecord, rowNumber: number): SkipReason | null {
        const book = bookmoryBookSchema.safeParse(value).data;
        if (!book) {
            return "invalid_record";
        }
        candidateByKey.set(key, parseBook(book, rowNumber, references));
        return null;
    }

    const contentRecords = ["books", "notes"].flatMap((store) => recordsByStore.get(store) ?? []);
    await processItems(task, "parsing", contentRecords, (record, index) => {
        const rowNumber = index + 1;
        const reason = record.store === "books" ? addBook(record, rowNumber) : attachNote(record.value, candidateByKey);
        if (reason) {
            skippedRows.push({ rowNumber, reason, title: "" });
        }
    });
    return { candidates: [...candidateByKey.values()], skippedRows };
}
