import { listPeriods, selectInitialPeriod } from "./period";

test.each([
    [["2026", "2027"], "2027"],
    [["2019", "2026"], "2026"],
    [["2019"], "all"],
    [[], "all"],
])("with activity in %j, opens on %s", (activeYears, expected) => {
    expect(selectInitialPeriod(activeYears, "2027-01-09")).toBe(expected);
});

test("offers the current year even when it is empty", () => {
    expect(listPeriods(["2019"], "all", "2027-01-09")).toEqual(["2019", "2027", "all"]);
});

test("keeps the selected year in order after it becomes empty", () => {
    expect(listPeriods(["2019"], "2024", "2027-01-09")).toEqual(["2019", "2024", "2027", "all"]);
});
