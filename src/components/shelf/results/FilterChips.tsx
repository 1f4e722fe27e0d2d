import type { Dispatch, ReactNode, SetStateAction } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { TextButton } from "@/components/controls/TextButton";
import { useOpenSheet } from "@/context/sheet-context";
import { FILTER_LABELS, formatFilterSummary, formatFilterValue } from "@/models/shelf-filters";
import {
    EMPTY_FILTERS,
    FILTER_KINDS,
    type FilterKind,
    type ShelfCriteria,
    type ShelfFilters,
} from "@/models/shelf-query";

import { FilterSheet } from "./FilterSheet";

interface FilterChipsProps {
    criteria: ShelfCriteria;
    onChange: Dispatch<SetStateAction<ShelfFilters>>;
}

function describeFilter(kind: FilterKind, values: readonly string[]): string {
    const valueText = values.map((value) => formatFilterValue(kind, value)).join(", ");
    return `${FILTER_LABELS[kind]} filter: ${valueText || "any"}`;
}

/** One chip per filter. Each shows what is chosen, and opens its options. */
export function FilterChips({ criteria, onChange }: FilterChipsProps): ReactNode {
    const openSheet = useOpenSheet();
    const { filters } = criteria;

    function openFilter(kind: FilterKind): void {
        openSheet(<FilterSheet kind={kind} criteria={criteria} onChange={onChange} />);
    }

    return (
        <ChipRow isScrollable>
            {FILTER_KINDS.map((kind) => (
                <Chip
                    key={kind}
                    label={formatFilterSummary(kind, filters[kind])}
                    accessibilityLabel={describeFilter(kind, filters[kind])}
                    isSelected={filters[kind].length > 0}
                    trailingIcon={filters[kind].length > 0 ? undefined : "chevron-down"}
                    onPress={() => openFilter(kind)}
                />
            ))}
            {FILTER_KINDS.some((kind) => filters[kind].length > 0) && (
                <TextButton label="Clear" accessibilityLabel="Clear filters" onPress={() => onChange(EMPTY_FILTERS)} />
            )}
        </ChipRow>
    );
}
