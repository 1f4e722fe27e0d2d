import { fitFontSize } from "./text-fit";

// "m" and full-width characters are one em wide.
const BOX = { width: 100, height: 60, maxFontSize: 20, lineHeight: 1 };

test("keeps the largest size for a short title", () => {
    expect(fitFontSize("Emma", BOX)).toBe(20);
});

test("shrinks until the longest word fits on a line", () => {
    expect(fitFontSize("mmmmmmmmmm", BOX)).toBe(10);
});

test("breaks a word that is wider than maxWordWidth", () => {
    expect(fitFontSize("m".repeat(40), { ...BOX, maxWordWidth: 12 })).toBe(8);
});

test("keeps a long word whole when there is no maxWordWidth", () => {
    expect(fitFontSize("m".repeat(20), BOX)).toBe(5);
});

test("shrinks until the wrapped lines fit the height", () => {
    expect(fitFontSize("mmmm mmmm mmmm mmmm", BOX)).toBeLessThanOrEqual(15);
});

test("wraps full-width text between any two characters", () => {
    expect(fitFontSize("吾輩は猫である", BOX)).toBe(20);
});

test("wraps Thai text, which has no spaces", () => {
    expect(fitFontSize("ความสุขของกะทิ", BOX)).toBe(20);
});
