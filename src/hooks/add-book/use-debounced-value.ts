import { useEffect, useState } from "react";

/** Returns `value` once it has stayed the same for `delayMs`; until then, the previous result or `initialValue`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number, initialValue = value): Value {
    const [debouncedValue, setDebouncedValue] = useState(initialValue);
    useEffect(() => {
        const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
        return () => clearTimeout(timeoutId);
    }, [value, delayMs]);
    return debouncedValue;
}
