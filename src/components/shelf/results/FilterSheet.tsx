import { type Dispatch, type ReactNode, type SetStateAction, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useFilterOptions } from "@/hooks/shelf/use-shelf-books";
import type { FilterKind, ShelfCriteria, ShelfFilters } from "@/models/shelf-query";
import { toggleItem } from "@/utils/toggle-item";

import { FilterOptions } from "./FilterOptions";

interface FilterSheetProps {
    kind: FilterKind;
    criteria: ShelfCriteria;
    onChange: Dispatch<SetStateAction<ShelfFilters>>;
}

/** Chooses the values of one filter. Each tap applies to the shelf at once. */
export function FilterSheet({ kind, criteria, onChange }: FilterSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const optionsQuery = useFilterOptions(criteria, kind);
    const [values, setValues] = useState(criteria.filters[kind]);

    // A sheet keeps the props that it was opened with, so it holds its own copy of the values.
    function toggleValue(value: string): void {
        setValues((currentValues) => toggleItem(currentValues, value));
        onChange((filters) => ({ ...filters, [kind]: toggleItem(filters[kind], value) }));
    }

    function clearFilter(): void {
        onChange((filters) => ({ ...filters, [kind]: [] }));
        closeSheet();
    }

    return (
        <Sheet
            title={`Filter by ${kind}`}
            footer={
                <>
                    <Button label="Done" onPress={closeSheet} />
                    <Button label={`Any ${kind}`} variant="plain" onPress={clearFilter} />
                </>
            }
        >
            <QueryView query={optionsQuery} skeleton={<SkeletonBlock height={110} />}>
                {(options) =>
                    options.length > 0 ? (
                        <FilterOptions kind={kind} options={options} values={values} onToggle={toggleValue} />
                    ) : (
                        <EmptyState
                            icon="pricetag-outline"
                            title={`No ${kind}s here yet`}
                            message={`Press and hold a book to select it and others, then give them a ${kind} together.`}
                        />
                    )
                }
            </QueryView>
        </Sheet>
    );
}
