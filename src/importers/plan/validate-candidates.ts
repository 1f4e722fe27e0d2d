import { bookSchema } from "@/models/book";
import { labelListSchema, labelSchema } from "@/models/fields";
import { quoteSchema } from "@/models/quote";
import { readSchema } from "@/models/read";

import type { Candidate } from "../candidate";
import type { ParsedFile } from "../import-file";
import { type ImportTask, processItems } from "../import-task";

// Parsers keep numbers and dates in range, and long quotes and notes are split, so only this text can be invalid.
const OPTIONAL_TEXT_SCHEMAS = {
    asin: bookSchema.shape.asin,
    coverUrl: bookSchema.shape.coverUrl,
    seriesName: bookSchema.shape.seriesName,
    publisher: bookSchema.shape.publisher,
    review: readSchema.shape.review,
    comment: quoteSchema.shape.comment,
    location: quoteSchema.shape.location,
};

type TextField = keyof typeof OPTIONAL_TEXT_SCHEMAS;
type LabelListField = "authors" | "narrators" | "genres" | "moods";

export type OptionalField = TextField | LabelListField;

/** A field whose value could not be stored, in a row that is otherwise imported. */
export interface OmittedField {
    rowNumber: number;
    /** The book's title. */
    title: string;
    field: OptionalField;
}

export type ValidatedFile = ParsedFile & { omittedFields: OmittedField[] };

/** Returns `candidate` without its invalid optional values, calling `onOmit` for each field that loses one. */
function omitInvalidValues(candidate: Candidate, onOmit: (field: OptionalField) => void): Candidate {
    function validateText(field: TextField, text: string | null): string | null {
        if (text === null || OPTIONAL_TEXT_SCHEMAS[field].safeParse(text).success) {
            return text;
        }
        onOmit(field);
        return null;
    }

    function validateLabels(field: LabelListField, labels: string[]): string[] {
        if (labels.length === 0 || labelListSchema.safeParse(labels).success) {
            return labels;
        }
        onOmit(field);
        return labelListSchema.safeParse(labels.filter((label) => labelSchema.safeParse(label).success)).data ?? [];
    }

    const { fields, reads, quotes } = candidate;
    return {
        ...candidate,
        fields: {
            ...fields,
            authors: validateLabels("authors", fields.authors),
            narrators: validateLabels("narrators", fields.narrators),
            genres: validateLabels("genres", fields.genres),
            moods: validateLabels("moods", fields.moods),
            asin: validateText("asin", fields.asin),
            coverUrl: validateText("coverUrl", fields.coverUrl),
            seriesName: validateText("seriesName", fields.seriesName),
            publisher: validateText("publisher", fields.publisher),
        },
        reads: reads.map((read) => ({ ...read, review: validateText("review", read.review) })),
        quotes: quotes.map((quote) => ({
            ...quote,
            comment: validateText("comment", quote.comment),
            location: validateText("location", quote.location),
        })),
    };
}

/** Skips the candidates of `parsedFile` that have no valid title, and omits the invalid values of the others. */
export async function validateCandidates(parsedFile: ParsedFile, task: ImportTask): Promise<ValidatedFile> {
    const candidates: Candidate[] = [];
    const skippedRows = [...parsedFile.skippedRows];
    const omittedFields: OmittedField[] = [];
    await processItems(task, "validating", parsedFile.candidates, (candidate) => {
        const row = { rowNumber: candidate.rowNumber, title: candidate.fields.title };
        const { data: title, error } = bookSchema.shape.title.safeParse(row.title);
        if (title) {
            candidates.push(omitInvalidValues(candidate, (field) => omittedFields.push({ ...row, field })));
        } else {
            skippedRows.push({ ...row, reason: error ? "title_too_long" : "missing_title" });
        }
    });
    return { ...parsedFile, candidates, skippedRows, omittedFields };
}
