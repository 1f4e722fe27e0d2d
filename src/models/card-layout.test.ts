import { fitQuote, fitSpineRows, selectCoverGrid } from "./card-layout";
import { measureSpineRow } from "./spine-packing";

const BOX = { width: 452, height: 416 };

test("fits every cover count up to 151 inside the box", () => {
    const coverCounts = Array.from({ length: 151 }, (_, index) => index + 1);

    const overflowingCounts = coverCounts.filter((coverCount) => {
        const { columnCount, coverWidth, gap } = selectCoverGrid(coverCount, BOX);
        const width = columnCount * (coverWidth + gap) - gap;
        const height = Math.ceil(coverCount / columnCount) * (coverWidth * 1.5 + gap) - gap;
        return Math.round(width) > BOX.width || Math.round(height) > BOX.height;
    });

    expect(overflowingCounts).toEqual([]);
});

test("lays 15 covers out in five columns", () => {
    expect(selectCoverGrid(15, BOX).columnCount).toBe(5);
});

test.each([1, 9, 150])("fits all of %i spines inside the box", (bookCount) => {
    const books = Array.from({ length: bookCount }, () => ({ pageCount: 900, runtimeMinutes: null, rating: 5 }));

    const { scale, rows } = fitSpineRows(books, 182, BOX);

    expect(rows.flat()).toHaveLength(bookCount);
    expect(rows.length * 182 * scale).toBeLessThanOrEqual(BOX.height);
    expect(Math.max(...rows.map(measureSpineRow)) * scale).toBeLessThanOrEqual(BOX.width);
});

test("spreads spines evenly over their rows", () => {
    const books = Array.from({ length: 8 }, () => ({ pageCount: 300, runtimeMinutes: null, rating: null }));

    const { rows } = fitSpineRows(books, 182, { width: 452, height: 800 });

    expect(rows.map((row) => row.length)).toEqual([4, 4]);
});

test("sets a short quote at the largest size", () => {
    expect(fitQuote("Only connect.", BOX, 40).fontSize).toBe(40);
});

test.each([
    ["words", "true places ".repeat(167)],
    ["capitals with no space", "W".repeat(2000)],
    ["Japanese", "猫".repeat(2000)],
    ["one-word lines", "yes\n".repeat(500)],
])("fits 2,000 characters of %s without truncation", (_, text) => {
    expect(fitQuote(text, BOX, 40).isTruncated).toBe(false);
});

test("keeps the line breaks of a short poem", () => {
    expect(fitQuote("so much depends\nupon", BOX, 40).text).toBe("so much depends\nupon");
});

test("joins the lines of a poem that is too tall with slashes", () => {
    expect(fitQuote(Array(60).fill("la").join("\n"), BOX, 40).text).toMatch(/^la \/ la \/ la/);
});
