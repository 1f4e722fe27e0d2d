/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Splits `items` into consecutive arrays of at most `batchSize` items. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
    return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
        items.slice(index * batchSize, (index + 1) * batchSize),
    );
}

/** Copies `chunks`, in order, into one array. */
export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}

/** Compares two strings by code unit, as SQLite's default collation does for ASCII. */
export function compareStrings(first: string, second: string): number {
    if (first === second) {
        return 0;
    }
    return first < second ? -1 : 1;
}
