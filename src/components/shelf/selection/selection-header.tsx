import { IconButton } from "@/components/controls/IconButton";
import type { ScreenProps } from "@/components/ui/Screen";
import type { BookSelection } from "@/hooks/shelf/use-book-selection";
import type { ShelfCriteria } from "@/models/shelf-query";
import { formatNumber } from "@/utils/number-format";

import { SelectAllButton } from "./SelectAllButton";

/** Returns the Screen props that replace its header while books are being selected, and otherwise none. */
export function getSelectionHeader(selection: BookSelection, criteria: ShelfCriteria): Partial<ScreenProps> {
    if (selection.selectedIds === null) {
        return {};
    }
    return {
        title: `${formatNumber(selection.selectedIds.size)} selected`,
        headerLeft: <IconButton icon="close" label="Stop selecting" onPress={selection.stopSelecting} />,
        headerRight: <SelectAllButton criteria={criteria} onSelect={selection.selectBooks} />,
        headerRightButtonCount: 2,
    };
}
