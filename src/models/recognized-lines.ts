/** Chinese and Japanese characters and punctuation, which are written without spaces. */
const UNSPACED_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

function appendLine(text: string, line: string): string {
    const lastWord = text.slice(text.lastIndexOf(" ") + 1);
    const firstCharacter = line.charAt(0);
    const startsInLowercase = firstCharacter !== firstCharacter.toUpperCase();

    // A hyphen stays after a digit, before a capital, and in a word that has another: "mother-in-law".
    const isSplitWord = /^[^-\u2010\d]+[-\u2010\u00ad]$/.test(lastWord) && startsInLowercase;
    if (isSplitWord) {
        return text.slice(0, -1) + line;
    }
    const hasUnspacedDash = /.[-\u2010–—]$/.test(lastWord) || /^—\S/.test(line);
    const isUnspacedScript = UNSPACED_CHARACTER.test(text.slice(-1)) && UNSPACED_CHARACTER.test(firstCharacter);
    return hasUnspacedDash || isUnspacedScript ? text + line : `${text} ${line}`;
}

/** Joins printed `lines` into running text, rejoining the words that were hyphenated at a line's end. */
export function joinLines(lines: readonly string[]): string {
    return lines.reduce(appendLine, "").trim();
}

/**
 * Returns the ascending `selectedIndexes` after a tap on the line at `index`.
 * The second line tapped also selects the lines between the two; any other tap toggles one line.
 */
export function toggleLineSelection(selectedIndexes: readonly number[], index: number): number[] {
    if (selectedIndexes.includes(index)) {
        return selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
    }
    const indexes = [...selectedIndexes, index].sort((first, second) => first - second);
    if (indexes.length !== 2) {
        return indexes;
    }
    const startIndex = Math.min(...indexes);
    return Array.from({ length: Math.max(...indexes) - startIndex + 1 }, (_, offset) => startIndex + offset);
}
