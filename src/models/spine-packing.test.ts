import fc from "fast-check";

import { getSpineWidth, measureSpineRow, packSpineRows } from "./spine-packing";

const booksArbitrary = fc.array(
    fc.record({
        pageCount: fc.option(fc.integer({ min: 1, max: 3000 })),
        runtimeMinutes: fc.constant(null),
        rating: fc.constantFrom(null, 3, 5),
    }),
    { maxLength: 80, size: "max" },
);

test.each([
    [{ pageCount: 100, runtimeMinutes: null }, 32],
    [{ pageCount: 600, runtimeMinutes: null }, 38],
    [{ pageCount: 99_999, runtimeMinutes: null }, 48],
    [{ pageCount: null, runtimeMinutes: 1200 }, 38],
    [{ pageCount: null, runtimeMinutes: null }, 33],
])("gives %j a spine %i points wide", (book, expectedWidth) => {
    expect(getSpineWidth(book)).toBe(expectedWidth);
});

test("keeps every book in order", () => {
    fc.assert(
        fc.property(booksArbitrary, (books) => {
            expect(packSpineRows(books, 276).flat()).toEqual(books);
        }),
        { seed: 1 },
    );
});

test("makes no row wider than rowWidth", () => {
    fc.assert(
        fc.property(booksArbitrary, (books) => {
            expect(Math.max(...packSpineRows(books, 276).map(measureSpineRow))).toBeLessThanOrEqual(276);
        }),
        { seed: 1 },
    );
});
