import { normalizeText } from "@/utils/text";

// Normalized prefixes in English, German, Spanish, French, Portuguese, Italian, Dutch and Russian.
const MONTH_PATTERNS = [
    /^(jan|ene|gen|янв)/,
    /^(feb|fev|фев)/,
    /^(mar|maa|mrz|мар)/,
    /^(apr|abr|avr|апр)/,
    /^(may|mai|mag|mei|мая|маи)/,
    /^(jun|juin|giu|июн)/,
    /^(jul|juil|lug|июл)/,
    /^(aug|ago|aou|авг)/,
    /^(sep|set|сен)/,
    /^(oct|okt|out|ott|окт)/,
    /^(nov|ноя)/,
    /^(dec|dez|dic|дек)/,
];

/** Returns the month, from 1 to 12, that the full or abbreviated `name` denotes, or 0 when it denotes none. */
export function parseMonthName(name: string): number {
    const normalizedName = normalizeText(name);
    return MONTH_PATTERNS.findIndex((pattern) => pattern.test(normalizedName)) + 1;
}
