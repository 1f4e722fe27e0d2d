import { decode } from "html-entities";

import { deduplicateLabels } from "@/utils/text";

import type { CandidateFields } from "../candidate";
import { parseDecimal } from "./number-values";

export type TitleFields = Pick<CandidateFields, "title" | "seriesName" | "seriesPosition">;

const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|m\.?d)\.?$/i;
const LAST_GROUP_PATTERN = / \(([^()]*)\)$/;
const SERIES_PATTERN = /^(.+?),? #(\d+(?:\.\d+)?(?:-[\d.]+)?)$/;

// Only known tags are removed, because reviews also hold literal text such as "<3".
const BLOCK_TAGS_PATTERN = /(?:<\/?(?:div|p|blockquote|ul|ol|li|pre|hr|h[1-6])(?:\s[^<>]*)?\/?>)+/gi;
const INLINE_TAG_PATTERN = /<\/?(?:a|b|i|u|s|em|strong|del|strike|span|img|sub|sup|spoiler)(?:\s[^<>]*)?\/?>/gi;
const GOODREADS_LINK_PATTERN = /\[(?:a|b|author|book):([^|[\]]*)(?:\|[^[\]]*)?\]/g;

/** Trims `text`, and replaces each run of whitespace by one space. */
export function collapseWhitespace(text: string): string {
    return text.replace(/\s{2,}|[^\S ]/g, " ").trim();
}

/** Returns `labels` with whitespace collapsed, and without empty or repeated ones. */
export function cleanLabels(labels: readonly string[]): string[] {
    const cleanedLabels = labels.map(collapseWhitespace).filter(Boolean);
    return cleanedLabels.length > 1 ? deduplicateLabels(cleanedLabels) : cleanedLabels;
}

/** Returns true when `text` is only a suffix of a name, such as "Jr.". */
export function isNameSuffix(text: string): boolean {
    return NAME_SUFFIX_PATTERN.test(text);
}

/** Splits comma-separated names. A suffix, with or without a role, rejoins its name after `suffixSeparator`. */
export function splitNames(text: string, suffixSeparator = ", "): string[] {
    const names: string[] = [];
    for (const part of text.split(",").map(collapseWhitespace)) {
        const isSuffix = names.length > 0 && isNameSuffix(part.replace(/ [(-].*/, ""));
        names.push(isSuffix ? `${names.pop()}${suffixSeparator}${part}` : part);
    }
    return cleanLabels(names);
}

/** Separates a final "(Series, #2)" from `text`. Of several series it keeps the first; a range has no position. */
export function parseSeriesTitle(text: string): TitleFields {
    const title = collapseWhitespace(text);
    const firstSeries = LAST_GROUP_PATTERN.exec(title)?.[1]?.split(";")[0] ?? "";
    const [, seriesName, positionText = ""] = SERIES_PATTERN.exec(firstSeries.trim()) ?? [];
    if (seriesName === undefined) {
        return { title, seriesName: null, seriesPosition: null };
    }
    return { title: title.replace(LAST_GROUP_PATTERN, ""), seriesName, seriesPosition: parseDecimal(positionText) };
}

/** Converts the HTML fragment of a review or a note to plain text with line breaks. */
export function convertHtmlToText(html: string): string {
    if (html === "") {
        return "";
    }
    const encodedText = html
        .replace(/<br\s*\/?>/gi, "\n")
        .replace(BLOCK_TAGS_PATTERN, "\n")
        .replace(INLINE_TAG_PATTERN, "")
        .replace(GOODREADS_LINK_PATTERN, "$1");
    // StoryGraph escapes its spoiler markers, so they appear only after decoding.
    return decode(encodedText, { scope: "strict" })
        .replace(/<\/?spoiler>/gi, "")
        .split("\n")
        .map((line) => line.trim())
        .join("\n")
        .replace(/\n{3,}/g, "\n\n")
        .trim();
}
