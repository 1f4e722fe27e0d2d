import type { UseQueryResult } from "@tanstack/react-query";

import { getLocalValue, type LocalValue, setLocalValue } from "@/storage/local-value-storage";

import type { Action } from "./use-action";
import { useLibraryMutation } from "./use-library-mutation";
import { useLibraryQuery } from "./use-library-query";

/** Reads `localValue`; the data is null when none is stored. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): UseQueryResult<Value | null> {
    return useLibraryQuery({
        queryKey: ["localValue", localValue.key],
        scopes: [`localValue:${localValue.key}`],
        loadData: (connection) => getLocalValue(connection, localValue),
    });
}

/** Returns the action that stores `localValue`; null removes it. */
export function useSetLocalValue<Value>(localValue: LocalValue<Value>): Action<Value | null> {
    return useLibraryMutation((transaction, value: Value | null) => setLocalValue(transaction, localValue, value));
}
