import { addCalendarMonths, listMonthWeeks } from "./calendar";

test.each([
    [0, 2],
    [1, 1],
    [6, 3],
])("with first weekday %i, puts Tuesday 1 December at index %i", (firstWeekday, expectedIndex) => {
    expect(listMonthWeeks("2026-12", firstWeekday)[0].indexOf("2026-12-01")).toBe(expectedIndex);
});

test.each([
    ["2027-02", 4],
    ["2026-12", 5],
    ["2026-08", 6],
])("lays %s out in %i weeks", (month, expectedCount) => {
    expect(listMonthWeeks(month, 1)).toHaveLength(expectedCount);
});

test("pads the week of a leap day with nulls", () => {
    expect(listMonthWeeks("2028-02", 1).at(-1)).toEqual(["2028-02-28", "2028-02-29", null, null, null, null, null]);
});

test("steps back from January to December", () => {
    expect(addCalendarMonths("2027-01", -1)).toBe("2026-12");
});
