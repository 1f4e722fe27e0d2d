const COUNTER_DIGIT_COUNT = 4;
const IDS_PER_PREFIX = 16 ** COUNTER_DIGIT_COUNT;

/**
 * Returns a generator of UUIDs that share a prefix from `createUuid` and end in a hexadecimal counter. SQLite indexes
 * ascending keys much faster than random ones, which make each batch rewrite every page of each index.
 */
export function createSequentialIdGenerator(createUuid: () => string): () => string {
    let prefix = "";
    let counter = 0;
    return () => {
        if (counter === 0) {
            prefix = createUuid().slice(0, -COUNTER_DIGIT_COUNT);
        }
        const id = `${prefix}${counter.toString(16).padStart(COUNTER_DIGIT_COUNT, "0")}`;
        counter = (counter + 1) % IDS_PER_PREFIX;
        return id;
    };
}
