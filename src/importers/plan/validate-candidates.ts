import { bookSchema } from "@/models/book";
import { labelListSchema, labelSchema } from "@/models/fields";
import { quoteSchema } from "@/models/quote";
import { readSchema } from "@/models/read";

import type { Candidate } from "../candidate";
import { compileSchemaLazily } from "../lazy-schema";
import type { ParsedFile } from "../import-file";
import { type ImportTask, processItems } from "../import-task";

// Parsers keep dates and positions in range, and long quotes and notes are split, so only these values can be invalid.
const OPTIONAL_VALUE_SCHEMAS = {
    pageCount: compileSchemaLazily(bookSchema.shape.pageCount),
    runtimeMinutes: compileSchemaLazily(bookSchema.shape.runtimeMinutes),
    publicationYear: compileSchemaLazily(bookSchema.shape.publicationYear),
    asin: compileSchemaLazily(bookSchema.shape.asin),
    coverUrl: compileSchemaLazily(bookSchema.shape.coverUrl),
    seriesName: compileSchemaLazily(bookSchema.shape.seriesName),
    publisher: compileSchemaLazily(bookSchema.shape.publisher),
    rating: compileSchemaLazily(readSchema.shape.rating),
    narrationRating: compileSchemaLazily(readSchema.shape.narrationRating),
    review: compileSchemaLazily(readSchema.shape.review),
    comment: compileSchemaLazily(quoteSchema.shape.comment),
    location: compileSchemaLazily(quoteSchema.shape.location),
};
const compiledTitleSchema = compileSchemaLazily(bookSchema.shape.title);
const compiledLabelListSchema = compileSchemaLazily(labelListSchema);

type ValueField = keyof typeof OPTIONAL_VALUE_SCHEMAS;
type LabelListField = "authors" | "narrators" | "genres" | "moods";

export type OptionalField = ValueField | LabelListField;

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
    function validateValue<Value>(field: ValueField, value: Value | null): Value | null {
        if (value === null || OPTIONAL_VALUE_SCHEMAS[field].safeParse(value).success) {
            return value;
        }
        onOmit(field);
        return null;
    }

    function validateLabels(field: LabelListField, labels: string[]): string[] {
        if (labels.length === 0 || compiledLabelListSchema.safeParse(labels).success) {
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
            pageCount: validateValue("pageCount", fields.pageCount),
            runtimeMinutes: validateValue("runtimeMinutes", fields.runtimeMinutes),
            publicationYear: validateValue("publicationYear", fields.publicationYear),
            asin: validateValue("asin", fields.asin),
            coverUrl: validateValue("coverUrl", fields.coverUrl),
            seriesName: validateValue("seriesName", fields.seriesName),
            publisher: validateValue("publisher", fields.publisher),
        },
        reads: reads.map((read) => ({
            ...read,
            rating: validateValue("rating", read.rating),
            narrationRating: validateValue("narrationRating", read.narrationRating),
            review: validateValue("review", read.review),
        })),
        quotes: quotes.map((quote) => ({
            ...quote,
            comment: validateValue("comment", quote.comment),
            location: validateValue("location", quote.location),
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
        const { data: title, error } = compiledTitleSchema.safeParse(row.title);
        if (title) {
            candidates.push(omitInvalidValues(candidate, (field) => omittedFields.push({ ...row, field })));
        } else {
            skippedRows.push({ ...row, reason: error ? "title_too_long" : "missing_title" });
        }
    });
    return { ...parsedFile, candidates, skippedRows, omittedFields };
}
