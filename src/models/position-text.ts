import { z } from "zod";

import { formatNumber } from "@/utils/number-format";

import { MAX_BOOK_LENGTH } from "./book";
import { formatAmount, type PositionUnit } from "./position";

/** A position or length as typed: `pages` when the unit is pages, otherwise `hours` and `minutes`. */
export const positionTextSchema = z.object({ pages: z.string(), hours: z.string(), minutes: z.string() });

export type PositionText = z.infer<typeof positionTextSchema>;

/** `value` is null when nothing was typed or when there is an `error`, which is written for the reader. */
export interface ParsedPosition {
    value: number | null;
    error?: string;
    isPastEnd?: boolean;
}

/** "absolute" is a page or the time in; "relative" is a percentage or the time left. */
export const entryModeSchema = z.enum(["absolute", "relative"]);

export type EntryMode = z.infer<typeof entryModeSchema>;

export const EMPTY_POSITION_TEXT: PositionText = { pages: "", hours: "", minutes: "" };

/** Returns the input text for `position`; null gives empty inputs. */
export function toPositionText(position: number | null, unit: PositionUnit): PositionText {
    if (position === null) {
        return EMPTY_POSITION_TEXT;
    }
    if (unit === "pages") {
        return { ...EMPTY_POSITION_TEXT, pages: String(position) };
    }
    return { pages: "", hours: String(Math.floor(position / 60)), minutes: String(position % 60) };
}

/** Parses `text` as pages or minutes, up to `length`. A null `length` is unknown. */
export function parsePositionText(
    text: PositionText,
    unit: PositionUnit,
    length: number | null = null,
): ParsedPosition {
    const parts = (unit === "pages" ? [text.pages] : [text.hours, text.minutes]).map((part) => part.trim());
    if (parts.every((part) => part === "")) {
        return { value: null };
    }
    if (!parts.every((part) => /^\d*$/.test(part))) {
        return { value: null, error: "Use whole numbers only." };
    }
    const value = unit === "pages" ? Number(text.pages) : Number(text.hours) * 60 + Number(text.minutes);
    if (length !== null && value > length) {
        return { value: null, error: `This book is only ${formatAmount(length, unit)} long.`, isPastEnd: true };
    }
    if (value > MAX_BOOK_LENGTH) {
        return { value: null, error: `Keep this to ${formatNumber(MAX_BOOK_LENGTH)} ${unit} or fewer.` };
    }
    return { value };
}

/** Parses `text` as a percentage when `unit` is pages, or as time left when it is minutes, and returns the position. */
export function parseRelativePositionText(text: PositionText, unit: PositionUnit, length: number): ParsedPosition {
    const parsed = parsePositionText(text, unit, unit === "pages" ? null : length);
    if (parsed.value === null) {
        return parsed;
    }
    if (unit === "minutes") {
        return { value: length - parsed.value };
    }
    return parsed.value > 100
        ? { value: null, error: "Enter a percentage from 0 to 100." }
        : { value: Math.round((parsed.value * length) / 100) };
}
