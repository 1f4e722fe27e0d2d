import { formatNumber } from "@/utils/number-format";

export const MAX_RATING = 5;
export const RATING_STEP = 0.25;

/** Rounds `starCount` up to a multiple of `step`, at most 5. Returns null, meaning unrated, at 0 or below. */
export function roundRating(starCount: number, step: number): number | null {
    return starCount <= 0 ? null : Math.min(MAX_RATING, Math.ceil(starCount / step) * step);
}

/** Describes `rating` for screen readers; null is unrated. */
export function describeRating(rating: number | null): string {
    return rating === null ? "Not rated" : `${formatNumber(rating)} of ${MAX_RATING} stars`;
}
