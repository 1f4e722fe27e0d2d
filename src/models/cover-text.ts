import { parseNames } from "./book-form";

export type CoverTextTarget = "title" | "authors";

const LOWERCASE_WORDS = new Set(["a", "an", "and", "at", "by", "for", "in", "of", "on", "or", "the", "to", "with"]);

// Covers are often set in capitals. A line with any lowercase letter keeps its case.
function restoreCase(line: string, keepsLowercase: (word: string, index: number) => boolean): string {
    if (line !== line.toUpperCase()) {
        return line;
    }
    const capitalizeWord = (word: string): string =>
        word.replace(/(?:^(?:o['’]|["“(])?|[.-])./g, (start) => start.toUpperCase());
    const words = line.toLowerCase().split(/\s+/);
    return words.map((word, index) => (keepsLowercase(word, index) ? word : capitalizeWord(word))).join(" ");
}

function isFullName(name: string): boolean {
    return name.includes(" ") && !name.endsWith(".");
}

/**
 * Returns `text`, the value of the `target` input, with a recognized `line` appended.
 * A full name after a full name is another author; any other line continues the name or title.
 */
export function appendCoverLine(text: string, line: string, target: CoverTextTarget): string {
    const currentText = text.trim();
    if (target === "title") {
        const words = restoreCase(
            line,
            (word, index) => LOWERCASE_WORDS.has(word) && (index > 0 || currentText !== ""),
        );
        return `${currentText} ${words}`.trim();
    }
    const name = restoreCase(line.replace(/^by\s+/i, ""), () => false);
    const isAnotherAuthor = isFullName(name) && isFullName(parseNames(currentText).at(-1) ?? "");
    return `${currentText}${isAnotherAuthor ? "," : ""} ${name}`.trim();
}
