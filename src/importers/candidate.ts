import type { Book, BookStatus } from "@/models/book";
import type { Quote } from "@/models/quote";
import type { ReadFields } from "@/models/read";
import type { Session } from "@/models/session";

/** The Book fields that a source can supply. */
export type CandidateFields = Pick<
    Book,
    | "title"
    | "authors"
    | "narrators"
    | "format"
    | "pageCount"
    | "runtimeMinutes"
    | "isbn13"
    | "asin"
    | "coverUrl"
    | "genres"
    | "moods"
    | "pace"
    | "seriesName"
    | "seriesPosition"
    | "publisher"
    | "publicationYear"
    | "isOwned"
>;

export type CandidateSession = Pick<Session, "date" | "toPos" | "minutes" | "createdAt">;

export type CandidateRead = ReadFields & { sessions: CandidateSession[] };

/** A future Quote or Note, of any length. A null `createdAt` becomes the import time. */
export type CandidateAnnotation = Pick<Quote, "text" | "comment" | "page" | "location"> & { createdAt: number | null };

/** One book as a source describes it, before it is matched against other rows and the library. */
export interface Candidate {
    /** The one-based index of the source row or entry, not counting a header. */
    rowNumber: number;
    fields: CandidateFields;
    /** Null when the source does not say. Such a candidate has no Reads, and never changes a book's status. */
    status: BookStatus | null;
    /** The user-defined shelf from which `status` was inferred, if any. */
    statusShelfName: string | null;
    /** Epoch milliseconds; null becomes the import time. */
    createdAt: number | null;
    shelfNames: string[];
    /** Oldest first. */
    reads: CandidateRead[];
    /** The source cells behind `status` and `reads`, where the reader's options affect those. Otherwise null. */
    historyCells: string[] | null;
    quotes: CandidateAnnotation[];
    notes: CandidateAnnotation[];
    /** Unpacks the cover image. Null when the file holds none for this book. */
    readCover: (() => Promise<Uint8Array>) | null;
}

const EMPTY_FIELDS: CandidateFields = {
    title: "",
    authors: [],
    narrators: [],
    format: "print",
    pageCount: null,
    runtimeMinutes: null,
    isbn13: null,
    asin: null,
    coverUrl: null,
    genres: [],
    moods: [],
    pace: null,
    seriesName: null,
    seriesPosition: null,
    publisher: null,
    publicationYear: null,
    isOwned: false,
};

/** The fields that a book can lack. */
export const OPTIONAL_CANDIDATE_FIELDS = Object.keys(EMPTY_FIELDS).filter(
    (field) => field !== "title" && field !== "format",
);

type CandidateValues = Partial<Omit<Candidate, "fields">> & { rowNumber: number; fields: Partial<CandidateFields> };

/** Returns a Candidate in which everything absent from `values` is empty. */
export function createCandidate(values: CandidateValues): Candidate {
    return {
        status: null,
        statusShelfName: null,
        createdAt: null,
        shelfNames: [],
        reads: [],
        historyCells: null,
        quotes: [],
        notes: [],
        readCover: null,
        ...values,
        fields: { ...EMPTY_FIELDS, ...values.fields },
    };
}

/** Returns an undated note with no position for each of `texts` that is not empty. */
export function createNotes(texts: readonly string[]): CandidateAnnotation[] {
    return texts.filter(Boolean).map((text) => ({ text, comment: null, page: null, location: null, createdAt: null }));
}
