import { useState } from "react";

/**
 * Returns the current value and a setter that calls `storeValue` and shows its argument without waiting for the write.
 * Until the setter is called, the value is `initialValue` when given, and otherwise `storedValue`.
 */
export function useOptimisticValue<Value>(
    storedValue: Value | undefined,
    storeValue: (value: Value) => void,
    initialValue?: Value,
): [Value | undefined, (value: Value) => void] {
    const [optimisticValue, setOptimisticValue] = useState(initialValue);

    function setValue(value: Value): void {
        setOptimisticValue(value);
        storeValue(value);
    }

    return [optimisticValue ?? storedValue, setValue];
}
