import { joinLines, toggleLineSelection } from "./recognized-lines";

describe("joinLines", () => {
    test.each([
        ["joins lines with a space", ["I am no bird;", "and no net"], "I am no bird; and no net"],
        ["rejoins a hyphenated word", ["no net en-", "snares me"], "no net ensnares me"],
        ["rejoins a word at a soft hyphen", ["en\u00ad", "snares"], "ensnares"],
        ["rejoins a Cyrillic word", ["счаст-", "ливые семьи"], "счастливые семьи"],
        ["keeps a hyphen before a capital", ["the Anglo-", "Saxon"], "the Anglo-Saxon"],
        ["keeps a hyphen in a compound", ["her mother-in-", "law"], "her mother-in-law"],
        ["keeps a hyphen after a number", ["a 12-", "year wait"], "a 12-year wait"],
        ["adds no space after an unspaced dash", ["half agony—", "half hope"], "half agony—half hope"],
        ["keeps the spaces around a spaced dash", ["half agony -", "half hope"], "half agony - half hope"],
        ["adds no space in Japanese", ["吾輩は猫で", "ある。"], "吾輩は猫である。"],
        ["returns empty text for no lines", [], ""],
    ])("%s", (_name, lines, expected) => {
        expect(joinLines(lines)).toBe(expected);
    });
});

describe("toggleLineSelection", () => {
    test.each([
        ["selects the first line", [], 2, [2]],
        ["fills the range down to the second line", [1], 3, [1, 2, 3]],
        ["fills the range up to the second line", [3], 1, [1, 2, 3]],
        ["adds only the tapped line to a range", [1, 2], 10, [1, 2, 10]],
        ["removes a selected line", [1, 2, 3], 2, [1, 3]],
    ])("%s", (_name, selectedIndexes, index, expected) => {
        expect(toggleLineSelection(selectedIndexes, index)).toEqual(expected);
    });
});
