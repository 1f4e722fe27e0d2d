/** Returns true when `value` is null, false or an empty list. */
export function isEmpty(value: unknown): boolean {
    return value === null || value === false || (Array.isArray(value) && value.length === 0);
}

/** Returns the values of `source` for the fields in which `target` has null, false or an empty list. */
export function pickMissingFields<Fields extends object>(target: NoInfer<Fields>, source: Fields): Partial<Fields> {
    const entries = Object.entries(source).filter(
        ([field, value]) => isEmpty(target[field as keyof Fields]) && !isEmpty(value),
    );
    return Object.fromEntries(entries) as Partial<Fields>;
}
