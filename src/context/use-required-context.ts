import { type Context, useContext } from "react";

/** Returns the value of `context`. Throws when `providerName` is not mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
    const value = useContext(context);
    if (value === null) {
        throw new Error(`${providerName} is missing from the component tree`);
    }
    return value;
}
