import { expandToBatches } from "./batch-range";

test.each([
    [24, 30],
    [28, 34],
])("gives the visible items %i to %i the range of their batch", (startIndex, endIndex) => {
    expect(expandToBatches({ startIndex, endIndex }, 5, false)).toEqual({ startIndex: 20, endIndex: 45 });
});

test("puts the overscan before the visible items when scrolling backward", () => {
    expect(expandToBatches({ startIndex: 28, endIndex: 34 }, 5, true)).toEqual({ startIndex: 10, endIndex: 35 });
});

test("includes the item before the visible ones when they exceed three batches", () => {
    expect(expandToBatches({ startIndex: 3, endIndex: 24 }, 5, false).startIndex).toBe(2);
});
