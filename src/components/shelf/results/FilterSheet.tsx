import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryView } from "@/components/ui/QueryView";
import { useCloseSheet } from "@/context/sheet-context";
import { useFilterOptions } from "@/hooks/shelf/use-shelf-books";
import type { FilterKind, ShelfCriteria } from "@/models/shelf-query";

import { FilterOptions } from "./FilterOptions";

interface FilterSheetProps {
    kind: FilterKind;
    criteria: ShelfCriteria;
    onChange: (values: string[]) => void;
}

/** Chooses the values of one filter. Each tap applies to the shelf at once. */
export function FilterSheet({ kind, criteria, onChange }: FilterSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const optionsQuery = useFilterOptions(criteria, kind);
    const [values, setValues] = useState(criteria.filters[kind]);

    function changeValues(nextValues: string[]): void {
        setValues(nextValues);
        onChange(nextValues);
    }

    function clearFilter(): void {
        onChange([]);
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
                        <FilterOptions kind={kind} options={options} values={values} onChange={changeValues} />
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
