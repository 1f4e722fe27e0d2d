/** A record of the account, and this device's never-synced copy of it. */
export interface RecordPair<Item> {
    kept: Item;
    duplicate: Item;
}

/** Returns the combined record of each of `pairs`, leaving out those that equal the kept record. */
export function combinePairs<Item>(
    pairs: readonly RecordPair<Item>[],
    combineRecords: (kept: Item, duplicate: Item) => Item,
): Item[] {
    return pairs.flatMap(({ kept, duplicate }) => {
        const combined = combineRecords(kept, duplicate);
        return JSON.stringify(combined) === JSON.stringify(kept) ? [] : [combined];
    });
}

/** Maps the id of each pair's duplicate to the id of its kept record. */
export function mapDuplicateIds(pairs: readonly RecordPair<{ id: string }>[]): Map<string, string> {
    return new Map(pairs.map(({ kept, duplicate }) => [duplicate.id, kept.id]));
}
