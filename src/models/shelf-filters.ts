import { normalizeText } from "@/utils/text";

import { FORMAT_LABELS, HEAT_LABELS } from "./book-labels";
import type { FilterKind } from "./shelf-query";

export const FILTER_LABELS: Record<FilterKind, string> = {
    trope: "Trope",
    heat: "Heat",
    format: "Format",
    genre: "Genre",
};

const FIXED_VALUE_LABELS: Partial<Record<FilterKind, Record<string, string>>> = {
    heat: HEAT_LABELS,
    format: FORMAT_LABELS,
};

/** A filter's value, and the number of books that choosing only that value would list. */
export interface FilterOption {
    value: string;
    bookCount: number;
}

/** Returns the reader's name for `value` of the filter `kind`. */
export function formatFilterValue(kind: FilterKind, value: string): string {
    return FIXED_VALUE_LABELS[kind]?.[value] ?? value;
}

/** Returns the text of a filter's chip: its name, or its first chosen value and how many more there are. */
export function formatFilterSummary(kind: FilterKind, [firstValue, ...otherValues]: readonly string[]): string {
    if (firstValue === undefined) {
        return FILTER_LABELS[kind];
    }
    return `${formatFilterValue(kind, firstValue)}${otherValues.length > 0 ? ` +${otherValues.length}` : ""}`;
}

/**
 * Returns the options that the filter `kind` offers. Heat and format list every value in a fixed order.
 * Tags list `selectedValues` first, even when no book has them any more, and then the rest of `shelfOptions`.
 */
export function orderFilterOptions(
    kind: FilterKind,
    shelfOptions: readonly FilterOption[],
    selectedValues: readonly string[],
): FilterOption[] {
    const fixedLabels = FIXED_VALUE_LABELS[kind];
    const leadingValues = fixedLabels ? Object.keys(fixedLabels) : selectedValues;
    const leadingKeys = leadingValues.map(normalizeText);
    const countByKey = new Map(shelfOptions.map(({ value, bookCount }) => [normalizeText(value), bookCount]));
    return [
        ...leadingValues.map((value) => ({ value, bookCount: countByKey.get(normalizeText(value)) ?? 0 })),
        ...shelfOptions.filter(({ value }) => !leadingKeys.includes(normalizeText(value))),
    ];
}
