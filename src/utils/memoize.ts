/** Returns a function that calls `createValue` once per key. Nothing is evicted, so the keys must be few. */
export function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
    const valueByKey = new Map<Key, Value>();
    return (key) => {
        let value = valueByKey.get(key);
        if (value === undefined) {
            value = createValue(key);
            valueByKey.set(key, value);
        }
        return value;
    };
}
