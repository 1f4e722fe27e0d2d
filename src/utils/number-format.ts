const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

/** Formats `value` with the device's separators and at most two decimals. */
export function formatNumber(value: number): string {
    return numberFormatter.format(value);
}

/** Returns the form of the noun that agrees with `count`. */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
    return count === 1 ? singular : plural;
}

/** Returns `count` with its noun, such as "1 book" or "1,200 books". */
export function formatCount(count: number, singular: string, plural?: string): string {
    return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** Formats `totalMinutes` as "45m", "3h" or "14h 20m". */
export function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
        return `${minutes}m`;
    }
    return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}
