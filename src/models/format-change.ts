import type { BookFormat } from "./book";
import { type BookDetail, getReadProgress } from "./book-detail";
import { FORMAT_LABELS } from "./book-labels";
import { formatPosition, getPositionUnit } from "./position";
import type { Read } from "./read";
import { findOpenRead } from "./read-order";

export interface FormatChange {
    /** Absent when there is no open Read or it keeps its format. */
    readChanges?: Pick<Read, "id" | "format" | "startPos">;
    /** Tells the reader about an effect that the form does not otherwise show. */
    notice?: string;
}

/** Returns what happens to the open Read when its book moves to `format`. Sessions fix a Read's unit. */
export function planFormatChange(detail: BookDetail, format: BookFormat): FormatChange {
    const openRead = findOpenRead(detail.reads);
    if (!openRead || openRead.format === format) {
        return {};
    }
    const { id, startPos } = openRead;
    const { unit, sessions } = getReadProgress(detail, openRead);
    if (unit === getPositionUnit(format)) {
        return { readChanges: { id, format, startPos } };
    }
    if (sessions.length > 0) {
        return {
            notice: `Your current read is logged in ${unit}. ${FORMAT_LABELS[format]} applies to your next read.`,
        };
    }
    return {
        readChanges: { id, format, startPos: 0 },
        notice: startPos > 0 ? `This clears your starting point, ${formatPosition(startPos, unit)}.` : undefined,
    };
}
