import type { BookFormat } from "@/models/book";
import { type EntryMode, entryModeSchema } from "@/models/position-text";

import type { LocalValue } from "./local-value-storage";

/** Names the mode in which the reader last entered progress for a book in `format`. */
export function getEntryModeValue(format: BookFormat): LocalValue<EntryMode> {
    return { key: `entryMode:${format}`, schema: entryModeSchema };
}
