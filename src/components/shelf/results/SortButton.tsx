import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ActionSheet } from "@/components/sheet/ActionSheet";
import { useOpenSheet } from "@/context/sheet-context";
import { formatSort, SORT_LABELS } from "@/models/shelf-labels";
import { listSortKeys, type ShelfSort, type ShelfSource } from "@/models/shelf-query";

interface SortButtonProps {
    source: ShelfSource;
    sort: ShelfSort;
    onChange: (sort: ShelfSort) => void;
}

/** Names a shelf's order, and opens the menu that changes it. */
export function SortButton({ source, sort, onChange }: SortButtonProps): ReactNode {
    const openSheet = useOpenSheet();

    function openSortMenu(): void {
        const sortActions = listSortKeys(source).map((key) => ({
            label: SORT_LABELS[key].name,
            isSelected: key === sort.key,
            onPress: () => onChange({ key, isReversed: false }),
        }));
        const reverseAction = {
            label: "Reverse order",
            isSelected: sort.isReversed,
            onPress: () => onChange({ ...sort, isReversed: !sort.isReversed }),
        };
        openSheet(<ActionSheet title="Sort by" actions={[...sortActions, reverseAction]} />);
    }

    const label = formatSort(sort);
    return (
        <TextButton icon="swap-vertical" label={label} accessibilityLabel={`Sort: ${label}`} onPress={openSortMenu} />
    );
}
