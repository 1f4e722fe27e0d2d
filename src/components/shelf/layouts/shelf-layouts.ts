import type { ComponentType } from "react";

import type { IconName } from "@/components/ui/Icon";
import type { ShelfBook, ShelfLayout } from "@/models/shelf-query";
import { packSpineRows } from "@/models/spine-packing";
import { splitIntoBatches } from "@/utils/collections";

import { getGridColumns, getGridRowHeight, GridLayoutRow } from "./GridLayoutRow";
import { LIST_ROW_HEIGHT, ListLayoutRow } from "./ListLayoutRow";
import type { LayoutRowProps } from "./row-props";
import { getPackingWidth, SPINE_ROW_HEIGHT, SpinesLayoutRow } from "./SpinesLayoutRow";

interface LayoutDefinition {
    label: string;
    icon: IconName;
    Row: ComponentType<LayoutRowProps>;
    /** Returns a typical row's height in a list that is `width` points wide. */
    getRowHeight: (width: number) => number;
    /** Splits `books` into the rows of a list that is `width` points wide. */
    splitIntoRows: (books: ShelfBook[], width: number) => ShelfBook[][];
}

export const LAYOUT_DEFINITIONS: Record<ShelfLayout, LayoutDefinition> = {
    list: {
        label: "List",
        icon: "list-outline",
        Row: ListLayoutRow,
        getRowHeight: () => LIST_ROW_HEIGHT,
        splitIntoRows: (books) => books.map((book) => [book]),
    },
    grid: {
        label: "Grid",
        icon: "grid-outline",
        Row: GridLayoutRow,
        getRowHeight: getGridRowHeight,
        splitIntoRows: (books, width) => splitIntoBatches(books, getGridColumns(width).columnCount),
    },
    spines: {
        label: "Spines",
        icon: "library-outline",
        Row: SpinesLayoutRow,
        getRowHeight: () => SPINE_ROW_HEIGHT,
        splitIntoRows: (books, width) => packSpineRows(books, getPackingWidth(width)),
    },
};
