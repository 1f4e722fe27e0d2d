import { formatDate, formatShortDate } from "@/utils/date-format";
import type { CalendarDate } from "@/utils/dates";

import { FORMAT_LABELS } from "./book-labels";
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

/** Describes when and how `read` happened: "Since 22 Dec · audiobook". */
export function describeRead(read: Read, today: CalendarDate): string {
    return `${describeReadDates(read, today)} · ${FORMAT_LABELS[read.format].toLowerCase()}`;
}
