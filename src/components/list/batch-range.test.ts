import { expandToBatches } from "./batch-range";

test.each([
    [17, 21],
    [21, 25],
])("gives the visible items %i to %i the range of their batch", (startIndex, endIndex) => {
    expect(expandToBatches({ startIndex, endIndex }, 5)).toEqual({ startIndex: 16, endIndex: 25 });
});

test("includes every visible item when they exceed two batches", () => {
    expect(expandToBatches({ startIndex: 3, endIndex: 24 }, 5)).toEqual({ startIndex: 3, endIndex: 25 });
});
