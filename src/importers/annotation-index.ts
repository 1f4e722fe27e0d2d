import type { CandidateAnnotation } from "./candidate";
import { collapseWhitespace } from "./values/text-values";

export type AnnotationPosition = Pick<CandidateAnnotation, "page" | "location">;

/** Finds annotations by position, in a time that does not grow with the number of them in a book. */
interface AnnotationIndex<Item> {
    addItem: (item: Item) => void;
    removeItem: (item: Item) => void;
    /** Returns the items whose location range overlaps that of `position`; without one, those on the same page. */
    listOverlapping: (position: AnnotationPosition) => Item[];
}

const LOCATIONS_PER_BUCKET = 20;
const MAX_BUCKETS_PER_ITEM = 50;

/** Parses a Kindle location such as "449" or "310-312". Returns null for null or a roman page number. */
export function parseLocationRange(location: string | null): { start: number; end: number } | null {
    const [, start, end = start] = /^(\d+)(?:-(\d+))?$/.exec(location ?? "") ?? [];
    return start === undefined ? null : { start: Number(start), end: Math.max(Number(start), Number(end)) };
}

function listBucketKeys({ page, location }: AnnotationPosition): (string | number)[] {
    const range = parseLocationRange(location);
    if (range === null) {
        const pageName = page ?? location;
        return pageName === null ? [] : [`page ${pageName}`];
    }
    const firstBucket = Math.floor(range.start / LOCATIONS_PER_BUCKET);
    const bucketCount = Math.floor(range.end / LOCATIONS_PER_BUCKET) - firstBucket + 1;
    return Array.from({ length: Math.min(bucketCount, MAX_BUCKETS_PER_ITEM) }, (_, index) => firstBucket + index);
}

/** Returns an index of one book's annotations that holds `items`. */
export function createAnnotationIndex<Item extends AnnotationPosition>(items: readonly Item[]): AnnotationIndex<Item> {
    const buckets = new Map<string | number, Set<Item>>();

    function addItem(item: Item): void {
        listBucketKeys(item).forEach((key) => buckets.set(key, (buckets.get(key) ?? new Set<Item>()).add(item)));
    }

    function removeItem(item: Item): void {
        listBucketKeys(item).forEach((key) => buckets.get(key)?.delete(item));
    }

    function listOverlapping(position: AnnotationPosition): Item[] {
        const range = parseLocationRange(position.location);
        const nearbyItems = new Set(listBucketKeys(position).flatMap((key) => [...(buckets.get(key) ?? [])]));
        return [...nearbyItems].filter((item) => {
            const itemRange = parseLocationRange(item.location);
            return !range || !itemRange || (itemRange.start <= range.end && range.start <= itemRange.end);
        });
    }

    items.forEach(addItem);
    return { addItem, removeItem, listOverlapping };
}

/** Returns true when either text contains the other, as two versions of an adjusted highlight do. */
export function isSamePassage(text: string, otherText: string): boolean {
    const first = collapseWhitespace(text);
    const second = collapseWhitespace(otherText);
    return first.includes(second) || second.includes(first);
}
