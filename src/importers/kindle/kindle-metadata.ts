import { isExists } from "date-fns/isExists";

import type { AnnotationPosition } from "../annotation-index";
import { parseMonthName } from "../values/month-names";
import { parseInteger, toBookLength } from "../values/number-values";

export type KindleEntryKind = "highlight" | "note" | "bookmark" | "article";

const KIND_PATTERNS: [KindleEntryKind, RegExp][] = [
    ["article", /clip this article/i],
    ["highlight", /highlight|markierung|subrayado|surlignement|destaque|evidenziazione|ハイライト|标注|выделен/i],
    ["bookmark", /bookmark|lesezeichen|marcador|signet|segnalibro|bladwijzer|ブックマーク|书签|закладка/i],
    ["note", /note|notiz|nota|notitie|メモ|笔记|备注|заметка/i],
];

const NUMBER = "\\d{1,9}(?:[.,]\\d{3}){0,2}";
const LOCATION_LABEL = "location|locatie|loc\\.|position|posición|posição|posizione|pos\\.|emplacement|место|位置";
const LOCATION_PATTERN = new RegExp(
    `(?:${LOCATION_LABEL}) ?(?:No\\.|#)? ?(${NUMBER})(?: ?(?:-|–|a|t/m) ?(${NUMBER}))?`,
    "i",
);
const PAGE_PATTERN = new RegExp(`(?:page|seite|p[aá]gina|страниц[аеы]) (${NUMBER}|[ivxlcdm]+\\b)`, "i");
const CJK_PAGE_PATTERN = /(\d{1,9})(?:-\d{1,9})? ?(?:ページ|页)/;

const CJK_DATE_PATTERN = /(\d{4})年(\d{1,2})月(\d{1,2})日/;
const DAY_FIRST_PATTERN = / (\d{1,2})(?:\.|er)? (?:de )?([^\d\s,]{3,12}) (?:de )?(\d{4}|\d{2})\b/;
const MONTH_FIRST_PATTERN = / ([a-z]{3,9}) (\d{1,2}),/i;
const TIME_PATTERN = /(\d{1,2})[:h](\d{2})(?:(?::|min)(\d{2}))?/;

/** Returns the kind of entry that `label` names in any supported language, or null. */
export function parseEntryKind(label: string): KindleEntryKind | null {
    return KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

function parseLocation(label: string): string | null {
    const [, startText, endText = ""] = LOCATION_PATTERN.exec(label) ?? [];
    if (startText === undefined) {
        return null;
    }
    const start = startText.replace(/\D/g, "");
    const endDigits = endText.replace(/\D/g, "");
    // Early devices abbreviate 1108-1109 as "1108-9".
    const end = endDigits.padStart(start.length, start);
    return Number(end) > Number(start) ? `${start}-${end}` : start;
}

/** Returns the page and location in `label`, whose whitespace is collapsed. A roman page stands in for a location. */
export function parsePosition(label: string): AnnotationPosition {
    const pageText = (PAGE_PATTERN.exec(label) ?? CJK_PAGE_PATTERN.exec(label))?.[1] ?? "";
    const romanPage = /^[a-z]/i.test(pageText) ? pageText : null;
    return { page: toBookLength(parseInteger(pageText)), location: parseLocation(label) ?? romanPage };
}

function parseDay(label: string): [year: number, month: number, day: number] {
    const cjkMatch = CJK_DATE_PATTERN.exec(label);
    if (cjkMatch) {
        return [Number(cjkMatch[1]), Number(cjkMatch[2]), Number(cjkMatch[3])];
    }
    const dayFirstLabel = label.replace(MONTH_FIRST_PATTERN, " $2 $1");
    const [, day, monthName = "", year = ""] = DAY_FIRST_PATTERN.exec(dayFirstLabel) ?? [];
    return [Number(year.padStart(4, "20")), parseMonthName(monthName), Number(day)];
}

function convertTo24Hours(hour: number, label: string): number {
    if (/\d ?PM|下午|午後/i.test(label)) {
        return (hour % 12) + 12;
    }
    return /\d ?AM|上午|午前/i.test(label) ? hour % 12 : hour;
}

/** Returns the wall-clock time in `label` as local epoch milliseconds, or null when it is unreadable. */
export function parseAddedTime(label: string): number | null {
    const [year, month, day] = parseDay(label);
    if (!isExists(year, month - 1, day)) {
        return null;
    }
    const [, hour = 0, minute = 0, second = 0] = TIME_PATTERN.exec(label) ?? [];
    const dayHour = convertTo24Hours(Number(hour), label);
    return new Date(year, month - 1, day, dayHour, Number(minute), Number(second)).getTime();
}
