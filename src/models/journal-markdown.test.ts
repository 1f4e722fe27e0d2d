import { buildRecord } from "@tests/support/factories";

import { toNoteEntry, toQuoteEntry, toReviewEntry } from "./journal-entry";
import { formatJournalMarkdown, getMarkdownFileName } from "./journal-markdown";

const book = buildRecord("book");

function buildReview(fields, reviewBook = book) {
    return toReviewEntry(buildRecord("read", { outcome: "finished", review: "Good.", ...fields }), reviewBook);
}

describe("formatJournalMarkdown", () => {
    test("puts an entry under its book, kind and caption", () => {
        expect(formatJournalMarkdown([buildReview({ finishedAt: "2019", rating: 4 })])).toBe(
            "# Middlemarch\n\nGeorge Eliot\n\n## Reviews\n\n**2019 · 4 of 5 stars**\n\nGood.\n",
        );
    });

    test("writes a quote as a block quote between its page and its comment", () => {
        const quote = buildRecord("quote", { text: "One\nTwo", page: 7, comment: "Yes." });

        expect(formatJournalMarkdown([toQuoteEntry(quote, book)])).toContain("page 7**\n\n> One  \n> Two\n\nYes.\n");
    });

    test("lists a book's notes oldest first", () => {
        const notes = [
            buildRecord("note", { date: "2026-02-01", text: "Later" }),
            buildRecord("note", { date: "2026-01-01", text: "Earlier" }),
        ];

        expect(formatJournalMarkdown(notes.map((note) => toNoteEntry(note, book)))).toMatch(/Earlier[^]*Later/);
    });

    test("orders books by title", () => {
        const entries = [buildReview({}), buildReview({}, buildRecord("book", { id: "emma", title: "Émma" }))];

        expect(formatJournalMarkdown(entries).match(/^# .*/gm)).toEqual(["# Émma", "# Middlemarch"]);
    });

    test.each([
        ["# Heading", "\\# Heading"],
        ["*very* `good`", "\\*very\\* \\`good\\`"],
        ["![cover](cover.png)", "!\\[cover\\](cover.png)"],
        ["<b>&amp;</b>", "\\<b\\>\\&amp;\\</b\\>"],
        ["- item", "\\- item"],
        ["1984. A year", "1984\\. A year"],
        ["Title\r===", "Title  \n\\==="],
        ["Verse\n    indented", "Verse  \n\u00a0\u00a0\u00a0\u00a0indented"],
    ])("escapes %j", (review, expected) => {
        expect(formatJournalMarkdown([buildReview({ review })])).toContain(`## Reviews\n\n${expected}\n`);
    });

    test("escapes a book's title and keeps it on one line", () => {
        const entry = buildReview({}, buildRecord("book", { title: "M*A*S*H\nA Novel" }));

        expect(formatJournalMarkdown([entry])).toContain("# M\\*A\\*S\\*H A Novel\n");
    });
});

describe("getMarkdownFileName", () => {
    test.each([
        [undefined, "deckle-journal.md"],
        ["Either/Or: A Fragment?", "either-or-a-fragment-journal.md"],
        ["こころ", "こころ-journal.md"],
        ["../..", "deckle-journal.md"],
        ["a".repeat(1000), `${"a".repeat(50)}-journal.md`],
    ])("returns a safe name for title %#", (title, expected) => {
        expect(getMarkdownFileName(title)).toBe(expected);
    });
});
