import type { ComponentType } from "react";

import type { IconName } from "@/components/ui/Icon";
import type { ShelfBook, ShelfLayout } from "@/models/shelf-query";
import { packSpineRows } from "@/models/spine-packing";
import { splitIntoBatches } from "@/utils/collections";

import { getGridColumns, GridLayoutRow } from "./GridLayoutRow";
import { ListLayoutRow } from "./ListLayoutRow";
import type { LayoutRowProps } from "./row-props";
import { BOARD_INSET, SpinesLayoutRow } from "./SpinesLayoutRow";

interface LayoutDefinition {
    label: string;
    icon: IconName;
    Row: ComponentType<LayoutRowProps>;
    /** Splits `books` into the rows of a list that is `width` points wide. */
    splitIntoRows: (books: ShelfBook[], width: number) => ShelfBook[][];
}

// Recycling an item costs FlashList two renders and a layout whatever its size, so list books are recycled in threes.
const LIST_BATCH_SIZE = 3;

export const LAYOUT_DEFINITIONS: Record<ShelfLayout, LayoutDefinition> = {
    list: {
        label: "List",
        icon: "list-outline",
        Row: ListLayoutRow,
        splitIntoRows: (books) => splitIntoBatches(books, LIST_BATCH_SIZE),
    },
    grid: {
        label: "Grid",
        icon: "grid-outline",
        Row: GridLayoutRow,
        splitIntoRows: (books, width) => splitIntoBatches(books, getGridColumns(width).columnCount),
    },
    spines: {
        label: "Spines",
        icon: "library-outline",
        Row: SpinesLayoutRow,
        splitIntoRows: (books, width) => packSpineRows(books, width - 2 * BOARD_INSET),
    },
};
