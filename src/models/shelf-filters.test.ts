import { formatFilterSummary, orderFilterOptions } from "./shelf-filters";

test("offers every format in a fixed order", () => {
    expect(orderFilterOptions("format", [{ value: "audio", bookCount: 2 }], [])).toEqual([
        { value: "print", bookCount: 0 },
        { value: "ebook", bookCount: 0 },
        { value: "audio", bookCount: 2 },
    ]);
});

test("keeps offering a selected trope that no book has", () => {
    expect(orderFilterOptions("trope", [{ value: "quest", bookCount: 2 }], ["heist"])).toEqual([
        { value: "heist", bookCount: 0 },
        { value: "quest", bookCount: 2 },
    ]);
});

test.each([
    [[], "Heat"],
    [["clean"], "Clean"],
    [["clean", "mild", "steamy"], "Clean +2"],
])("summarizes the heat values %j as %s", (values, expectedSummary) => {
    expect(formatFilterSummary("heat", values)).toBe(expectedSummary);
});
