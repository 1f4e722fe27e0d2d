import { formatCount } from "@/utils/number-format";

import { BOOK_FORMATS, BOOK_PACES, type BookFormat, type BookPace } from "./book";
import { FORMAT_LABELS, PACE_LABELS } from "./book-labels";
import { MAX_RATING, RATING_STEP } from "./rating";
import type { PeriodBreakdown } from "./statistics";

/** The finished Reads that have the same format, pace and rating. */
export interface ReadGroup {
    format: BookFormat;
    pace: BookPace | null;
    rating: number | null;
    readCount: number;
}

export type Distributions = Pick<PeriodBreakdown, "formats" | "paces" | "ratings" | "averageRating">;

const RATING_BUCKET_SIZE = 0.5;
const ALL_RATINGS = Array.from({ length: MAX_RATING / RATING_STEP + 1 }, (_, index) => index * RATING_STEP);
const RATING_BUCKETS = [...new Set(ALL_RATINGS.map(getRatingBucket))];

/** Rounds `rating` down to a half star. Ratings below half a star join the lowest bucket. */
function getRatingBucket(rating: number): number {
    return Math.max(1, Math.floor(rating / RATING_BUCKET_SIZE)) * RATING_BUCKET_SIZE;
}

/** Returns the ratings that the chart counts under the half-star `bucket`. */
export function listBucketRatings(bucket: number): number[] {
    return ALL_RATINGS.filter((rating) => getRatingBucket(rating) === bucket);
}

/** Sums `groups` by format, by pace and by rating. Unused formats and paces are left out. */
export function computeDistributions(groups: readonly ReadGroup[]): Distributions {
    function countReads(isMatch: (group: ReadGroup) => boolean): number {
        return groups.filter(isMatch).reduce((sum, group) => sum + group.readCount, 0);
    }

    const ratedCount = countReads((group) => group.rating !== null);
    const ratingSum = groups.reduce((sum, group) => sum + (group.rating ?? 0) * group.readCount, 0);

    return {
        formats: BOOK_FORMATS.map((key) => ({
            key,
            label: FORMAT_LABELS[key],
            readCount: countReads((group) => group.format === key),
        })).filter((format) => format.readCount > 0),
        paces: BOOK_PACES.map((key) => ({
            key,
            label: PACE_LABELS[key],
            readCount: countReads((group) => group.pace === key),
        })).filter((pace) => pace.readCount > 0),
        ratings: RATING_BUCKETS.map((bucket) => ({
            key: String(bucket),
            label: formatCount(bucket, "star"),
            readCount: countReads((group) => group.rating !== null && getRatingBucket(group.rating) === bucket),
        })),
        averageRating: ratedCount === 0 ? null : ratingSum / ratedCount,
    };
}
