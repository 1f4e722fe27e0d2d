import type { Book } from "./book";
import { formatPosition, getBookLength, getPositionUnit, type PositionUnit } from "./position";
import type { Read } from "./read";
import type { Session } from "./session";

/** A book with its Reads and Sessions, each oldest first, and the ratings derived from them. */
export interface BookDetail {
    book: Book;
    rating: number | null;
    narrationRating: number | null;
    reads: Read[];
    sessions: Session[];
}

export type RatingField = "rating" | "narrationRating";

export type RatingChange = Pick<Read, "id"> & Partial<Pick<Read, RatingField>>;

export interface ReadProgress {
    unit: PositionUnit;
    /** Null when unknown. */
    length: number | null;
    position: number;
    sessions: Session[];
}

/** Returns the progress of `read`. Without one, it is that of a Read about to start in the book's format. */
export function getReadProgress(detail: BookDetail, read: Read | undefined): ReadProgress {
    const unit = getPositionUnit(read?.format ?? detail.book.format);
    const sessions = detail.sessions.filter((session) => session.readId === read?.id);
    return {
        unit,
        length: getBookLength(detail.book, unit),
        position: sessions.at(-1)?.toPos ?? read?.startPos ?? 0,
        sessions,
    };
}

/** Returns the Read whose `field` the book shows: the latest, skipping an open unrated one unless it is the only one. */
export function findRatedRead(reads: readonly Read[], field: RatingField): Read | undefined {
    const candidates = reads.filter((read) => field === "rating" || read.format === "audio");
    return candidates.findLast((read) => read.outcome !== "in_progress" || read[field] !== null) ?? candidates.at(-1);
}

/** Returns `detail` as it will be once `change` is stored. */
export function applyRatingChange(detail: BookDetail, change: RatingChange): BookDetail {
    const reads = detail.reads.map((read) => (read.id === change.id ? { ...read, ...change } : read));
    const getRating = (field: RatingField): number | null => findRatedRead(reads, field)?.[field] ?? null;
    return { ...detail, reads, rating: getRating("rating"), narrationRating: getRating("narrationRating") };
}

/** Returns the message for a `newLength` below the position already reached, or undefined when it is acceptable. */
export function findShortLengthError({ length, position, unit }: ReadProgress, newLength: number): string | undefined {
    // An unchanged length is accepted, so that an imported mismatch does not block other edits.
    return newLength !== length && newLength < position
        ? `You've already reached ${formatPosition(position, unit)}, so it can't be shorter than that.`
        : undefined;
}

/** Returns true when the position has reached a known length. */
export function isAtEnd({ length, position }: ReadProgress): boolean {
    return length !== null && position >= length;
}
