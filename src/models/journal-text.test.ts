import {
    addQuotationMarks,
    createExcerpt,
    createSearchExcerpt,
    removeQuotationMarks,
    splitSearchMatches,
} from "./journal-text";

test("does not add quotation marks to dialogue that has them", () => {
    expect(addQuotationMarks("“Go,” she said.")).toBe("“Go,” she said.");
});

test("keeps the quotation marks of dialogue that opens and closes a passage", () => {
    expect(removeQuotationMarks("“Go,” she said. “Now.”")).toBe("“Go,” she said. “Now.”");
});

test("ends an excerpt at a word boundary", () => {
    expect(createExcerpt("orchard. ".repeat(100))).toMatch(/^(orchard\. ){34}orchard\.…$/);
});

test("does not shorten text that is only slightly long", () => {
    expect(createExcerpt("a".repeat(399))).toHaveLength(399);
});

test("does not split an emoji at the end of an excerpt", () => {
    expect(createExcerpt(`a${"📚".repeat(400)}`)).toBe(`a${"📚".repeat(159)}…`);
});

test("marks a matching word whatever its case and accents", () => {
    expect(splitSearchMatches("Pure Brontë, again.", "bronte")).toEqual([
        { text: "Pure ", isMatch: false },
        { text: "Brontë", isMatch: true },
        { text: ", again.", isMatch: false },
    ]);
});

test("marks a word that was typed with punctuation", () => {
    expect(splitSearchMatches("no bird;", "bird;")).toContainEqual({ text: "bird", isMatch: true });
});

test("starts a search excerpt near a match that the opening would hide", () => {
    const text = `${"orchard ".repeat(100)}whale ending`;

    expect(createSearchExcerpt(text, "whale")).toBe(`…${"orchard ".repeat(7)}whale ending`);
});

test("keeps the opening when it shows the match", () => {
    expect(createSearchExcerpt(`The whale ${"orchard ".repeat(100)}`, "whale")).toMatch(/^The whale .*…$/);
});
