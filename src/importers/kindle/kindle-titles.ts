import type { CandidateFields } from "../candidate";
import { parseDecimal } from "../values/number-values";
import { cleanLabels, collapseWhitespace, isNameSuffix, type TitleFields } from "../values/text-values";

export type KindleBook = TitleFields & Pick<CandidateFields, "authors">;

const LANGUAGE_NAMES =
    "English|German|Spanish|French|Portuguese|Italian|Dutch|Japanese|Chinese|Russian|Catalan|Galician|Basque|Danish|Swedish|Norwegian|Finnish|Icelandic|Polish|Afrikaans|Arabic|Hindi|Tamil|Welsh|Irish";
const LANGUAGE_EDITION_PATTERN = new RegExp(` \\((?:\\w+ )?(?:${LANGUAGE_NAMES}) Edition\\)$`, "i");
const SERIES_PATTERN = / \(([^()]+?),? Book (\d+(?:\.\d+)?)\)$/i;
const UNKNOWN_AUTHOR_PATTERN = /^(unknown|desconhecido(\(a\))?|desconocido|unbekannt|inconnu(\(e\))?|sconosciuto)$/i;

function countFullWords(name: string): number {
    const isCapitalized = (word: string): boolean => word.charAt(0) !== word.charAt(0).toLowerCase();
    return name.split(" ").filter((word) => word.length > 1 && !word.includes(".") && isCapitalized(word)).length;
}

function splitAtConjunction(text: string): string[] {
    const parts = text.split(/ (?:and|&) /);
    return parts.every((part) => part.includes(" ")) ? parts : [text];
}

// A comma separates two people in "Dave Thomas, Andy Hunt", but a surname from given names in "Le Guin, Ursula K.".
function resolveCommas(text: string): string[] {
    const parts = text.split(",").map(collapseWhitespace).filter(Boolean);
    if (parts.every((part) => countFullWords(part) >= 2)) {
        return parts;
    }
    const [surname = "", ...givenNames] = parts.filter((part) => !isNameSuffix(part));
    return [[...givenNames, surname, ...parts.filter(isNameSuffix)].join(" ")];
}

/** Returns the index of the parenthesis that opens the group at the end of `text`, or -1. */
function findLastGroupStart(text: string): number {
    let depth = 0;
    for (let index = text.length - 1; index >= 0; index -= 1) {
        depth += Number(text[index] === ")") - Number(text[index] === "(");
        if (depth <= 0) {
            return index === text.length - 1 ? -1 : index;
        }
    }
    return -1;
}

/** Parses a store title, which can end in a language edition and a series, and its list of authors. */
export function parseKindleBook(titleText: string, authorsText: string): KindleBook {
    const title = collapseWhitespace(titleText).replace(LANGUAGE_EDITION_PATTERN, "");
    const [, seriesName = null, positionText = ""] = SERIES_PATTERN.exec(title) ?? [];
    const names = cleanLabels(authorsText.split(";")).filter((name) => !UNKNOWN_AUTHOR_PATTERN.test(name));
    return {
        title: title.replace(SERIES_PATTERN, ""),
        seriesName,
        seriesPosition: parseDecimal(positionText),
        authors: cleanLabels(names.flatMap(splitAtConjunction).flatMap(resolveCommas)),
    };
}

/** Parses "Title (Authors)". Two trailing spaces mean that there is no author, whatever parentheses precede them. */
export function parseTitleLine(line: string): KindleBook {
    const text = line.trim();
    const groupStart = line.endsWith("  ") ? -1 : findLastGroupStart(text);
    if (groupStart <= 0) {
        return parseKindleBook(text, "");
    }
    return parseKindleBook(text.slice(0, groupStart), text.slice(groupStart + 1, -1));
}
