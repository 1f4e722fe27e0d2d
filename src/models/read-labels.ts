import { formatDate, formatShortDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import type { ReadProgress } from "./book-detail";
import { FORMAT_LABELS } from "./book-labels";
import { formatPosition } from "./position";
import type { Read } from "./read";

const ORDINALS = ["First", "Second", "Third", "Fourth", "Fifth", "Sixth", "Seventh", "Eighth", "Ninth", "Tenth"];

/** Names the Read at the zero-based `index`: "First read", or "Read 11". */
export function formatReadName(index: number): string {
    return index < ORDINALS.length ? `${ORDINALS[index]} read` : `Read ${index + 1}`;
}

function describeReadDates({ outcome, startedAt, finishedAt }: Read, today: CalendarDate): string {
    if (outcome === "in_progress") {
        return startedAt ? `Since ${formatShortDate(startedAt, today)}` : "In progress";
    }
    const verb = outcome === "finished" ? "Finished" : "Stopped";
    return finishedAt ? `${verb} ${formatDate(finishedAt)}` : `${verb}, date unknown`;
}

/** Describes when and how `read` happened: "Since 22 Dec · audiobook", or "Stopped 8 Jan 2026 · page 30 · print". */
export function describeRead(read: Read, { position, unit }: ReadProgress, today: CalendarDate): string {
    const stopPosition = read.outcome === "dnf" && position > 0 && formatPosition(position, unit);
    const parts = [describeReadDates(read, today), stopPosition, FORMAT_LABELS[read.format].toLowerCase()];
    return parts.filter(Boolean).join(" · ");
}
