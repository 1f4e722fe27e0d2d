import type { Book } from "@/models/book";
import { type BookIdentity, getAuthorKey, getTitleKey, isSameBook } from "@/models/duplicates";

import type { Candidate } from "../candidate";
import type { ImportSource } from "../import-file";

type Edition = BookIdentity & Pick<Book, "asin" | "format">;

/** A library book or a new one, with the candidates that match it. */
export interface BookGroup {
    book: Book | null;
    candidates: Candidate[];
    identityKeys: Set<string>;
}

/** An edition with its lookup keys, which are costly enough to compute only once. */
export interface IndexEntry {
    edition: Edition;
    /** Keys that prove a match by themselves, in order of preference. */
    exactKeys: string[];
    /** Keys that select the entries to compare with `isSameBook`. */
    titleKeys: string[];
    /** Set only for Kindle, whose store titles carry subtitles and slogans. */
    shortTitleKey: string | null;
}

export interface BookIndex {
    addEntry: (entry: IndexEntry, group: BookGroup) => void;
    findGroup: (entry: IndexEntry) => BookGroup | undefined;
}

const ANY_POSITION = "*";

// Buckets are split by series position, because every volume of a long series can have the same title.
function listBucketKeys(titleKeys: readonly string[], positions: readonly (number | string | null)[]): string[] {
    const bucketKeys: string[] = [];
    for (const position of positions) {
        titleKeys.forEach((key) => bucketKeys.push(`${key}\n${position}`));
    }
    return bucketKeys;
}

function getShortTitle(title: string): string {
    return title.replace(/\([^()]*\)/g, "").split(":")[0] ?? "";
}

/** Returns the index entry of `edition`, which earlier imports know by `importKeys`. */
export function createIndexEntry(source: ImportSource, edition: Edition, importKeys: readonly string[]): IndexEntry {
    const titleKey = getTitleKey(edition.title);
    const authorKeys = edition.authors.map(getAuthorKey);
    const [firstAuthorKey = ""] = authorKeys;
    const identityKeys = importKeys.filter((key) => key.startsWith(`${source}:`));
    return {
        edition,
        exactKeys: [...identityKeys, edition.asin, edition.isbn13].filter((key) => key !== null),
        titleKeys: [...new Set([firstAuthorKey, authorKeys.sort().join()])].map((key) => `${titleKey}\n${key}`),
        shortTitleKey: source === "kindle" ? `${getTitleKey(getShortTitle(edition.title))}\n${firstAuthorKey}` : null,
    };
}

// A reading and a dramatization can share a title and an author. An ebook's ASIN says nothing about the recording.
function holdsOtherRecording({ book, candidates }: BookGroup, asin: string | null): boolean {
    const editions: Edition[] = [...(book ? [book] : []), ...candidates.map((candidate) => candidate.fields)];
    return asin !== null && editions.some((edition) => edition.format === "audio" && (edition.asin ?? asin) !== asin);
}

/** Returns an empty index that matches the books of a file from `source`, each in constant time. */
export function createBookIndex(source: ImportSource): BookIndex {
    const groupByExactKey = new Map<string, BookGroup>();
    const positionByGroup = new Map<BookGroup, number | null>();
    const editionsByBucketKey = new Map<string, Map<BookGroup, Edition>>();
    const groupsByShortTitleKey = new Map<string, Set<BookGroup>>();

    function addEntry({ edition, exactKeys, titleKeys, shortTitleKey }: IndexEntry, group: BookGroup): void {
        exactKeys.forEach((key) => groupByExactKey.set(key, groupByExactKey.get(key) ?? group));
        // Once a group has a series position, other volumes of the same title must not join it.
        const seriesPosition = positionByGroup.get(group) ?? edition.seriesPosition;
        positionByGroup.set(group, seriesPosition);
        for (const key of listBucketKeys(titleKeys, [seriesPosition, ANY_POSITION])) {
            const editionByGroup = editionsByBucketKey.get(key) ?? new Map<BookGroup, Edition>();
            editionsByBucketKey.set(key, editionByGroup.set(group, edition));
        }
        if (shortTitleKey !== null && group.book) {
            const groups = groupsByShortTitleKey.get(shortTitleKey) ?? new Set<BookGroup>();
            groupsByShortTitleKey.set(shortTitleKey, groups.add(group));
        }
    }

    function findByTitle({ edition, titleKeys }: IndexEntry): BookGroup | undefined {
        const positions = edition.seriesPosition === null ? [ANY_POSITION] : [edition.seriesPosition, null];
        for (const key of listBucketKeys(titleKeys, positions)) {
            for (const [group, groupEdition] of editionsByBucketKey.get(key) ?? []) {
                const identity = { ...groupEdition, seriesPosition: positionByGroup.get(group) ?? null };
                const isOtherRecording = source === "audible" && holdsOtherRecording(group, edition.asin);
                if (!isOtherRecording && isSameBook(identity, edition)) {
                    return group;
                }
            }
        }
        return undefined;
    }

    function findByShortTitle({ shortTitleKey }: IndexEntry): BookGroup | undefined {
        const groups = shortTitleKey === null ? undefined : groupsByShortTitleKey.get(shortTitleKey);
        return groups?.size === 1 ? [...groups][0] : undefined;
    }

    function findGroup(entry: IndexEntry): BookGroup | undefined {
        const exactGroup = entry.exactKeys.map((key) => groupByExactKey.get(key)).find(Boolean);
        return exactGroup ?? findByTitle(entry) ?? findByShortTitle(entry);
    }

    return { addEntry, findGroup };
}
