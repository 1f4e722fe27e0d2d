import { z } from "zod";

import { type ShelfView, shelfViewSchema } from "@/models/shelf-query";

import { getLocalValue, type LocalValue, setLocalValue } from "./local-value-storage";
import type { Transaction } from "./transaction";

/** The layout and sort that the reader last chose, by view key. */
export const SHELF_VIEWS: LocalValue<Record<string, ShelfView>> = {
    key: "shelfViews",
    schema: z.record(z.string(), shelfViewSchema),
};

/** Remembers `view` under `viewKey`. */
export async function saveShelfView(transaction: Transaction, viewKey: string, view: ShelfView): Promise<void> {
    const views = await getLocalValue(transaction.connection, SHELF_VIEWS);
    await setLocalValue(transaction, SHELF_VIEWS, { ...views, [viewKey]: view });
}
