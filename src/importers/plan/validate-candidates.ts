import { z } from "zod";

import { bookSchema } from "@/models/book";
import { quoteSchema } from "@/models/quote";
import { readSchema } from "@/models/read";

import type { Candidate } from "../candidate";
import type { ParsedFile, SkipReason } from "../import-file";
import { type ImportTask, processItems } from "../import-task";

// Parsers keep numbers and dates in range, and long quotes and notes are split, so only this text can be invalid.
const candidateTextSchema = z.object({
    fields: z.object(bookSchema.shape).pick({
        title: true,
        authors: true,
        narrators: true,
        asin: true,
        coverUrl: true,
        genres: true,
        moods: true,
        seriesName: true,
        publisher: true,
    }),
    reads: z.array(z.object({ review: readSchema.shape.review })),
    quotes: z.array(z.object({ comment: quoteSchema.shape.comment, location: quoteSchema.shape.location })),
});

function getSkipReason(candidate: Candidate): SkipReason | null {
    const { data, error } = candidateTextSchema.safeParse(candidate);
    if (error) {
        return error.issues.some((issue) => issue.code === "too_big") ? "text_too_long" : "invalid_record";
    }
    return data.fields.title === "" ? "missing_title" : null;
}

/** Moves the candidates of `parsedFile` that could not be stored to its skipped rows. */
export async function validateCandidates(parsedFile: ParsedFile, task: ImportTask): Promise<ParsedFile> {
    const candidates: Candidate[] = [];
    const skippedRows = [...parsedFile.skippedRows];
    await processItems(task, "validating", parsedFile.candidates, (candidate) => {
        const reason = getSkipReason(candidate);
        if (reason) {
            skippedRows.push({ rowNumber: candidate.rowNumber, reason, title: candidate.fields.title });
        } else {
            candidates.push(candidate);
        }
    });
    return { ...parsedFile, candidates, skippedRows };
}
