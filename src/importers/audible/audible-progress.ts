import type { BookStatus } from "@/models/book";

import { parseBoolean, parseDecimal, parseInteger } from "../values/number-values";
import type { GetAudibleValue } from "./audible-columns";

const FINISHED_PERCENT = 95;
const STARTED_PERCENT = 1;
const TIME_LEFT_PATTERN = /left$/i;

const STATUS_BY_PROGRESS = new Map<string, BookStatus>([
    ["finished", "finished"],
    ["reading", "reading"],
    ["did_not_finish", "dnf"],
]);

interface ListeningProgress {
    status: BookStatus;
    /** The position in minutes of a paused book. */
    startPos?: number;
}

/** Converts "12:14:00" or "7h 59m" to minutes. Returns 0 when `text` is neither. */
function parseDuration(text: string): number {
    const [, hours, minutes, seconds = 0] = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text) ?? [];
    if (hours !== undefined) {
        return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60;
    }
    return Number(/(\d{1,4})\s?h/i.exec(text)?.[1] ?? 0) * 60 + Number(/(\d{1,4})\s?m/i.exec(text)?.[1] ?? 0);
}

/** Returns the length in minutes, or null when the row has none. */
export function parseRuntime(getValue: GetAudibleValue): number | null {
    const runtimeText = getValue("runtimeText");
    const minutes =
        parseInteger(getValue("runtimeMinutes")) ||
        (TIME_LEFT_PATTERN.test(runtimeText) ? 0 : parseDuration(runtimeText)) ||
        (parseInteger(getValue("runtimeSeconds")) ?? 0) / 60;
    return Math.round(minutes) || null;
}

// No exporter says when a book was last played, so a partly heard one is Paused rather than Reading.
function convertPercent(percent: number, runtimeMinutes: number | null): ListeningProgress {
    if (percent >= FINISHED_PERCENT) {
        return { status: "finished" };
    }
    if (percent < STARTED_PERCENT) {
        return { status: "want" };
    }
    return { status: "paused", startPos: Math.round(((runtimeMinutes ?? 0) * percent) / 100) };
}

/** Returns how far a book was heard. A finished flag outranks the percentage, which resets on a replay. */
export function parseProgress(getValue: GetAudibleValue, runtimeMinutes: number | null): ListeningProgress {
    const progress = getValue("progress").toLowerCase();
    const status = parseBoolean(getValue("isFinished")) ? "finished" : STATUS_BY_PROGRESS.get(progress);
    if (status) {
        return { status };
    }
    if (!TIME_LEFT_PATTERN.test(progress)) {
        return convertPercent(parseDecimal(getValue("percentComplete")) ?? 0, runtimeMinutes);
    }
    if (runtimeMinutes === null) {
        return { status: "paused" };
    }
    return convertPercent(100 * (1 - parseDuration(progress) / runtimeMinutes), runtimeMinutes);
}
