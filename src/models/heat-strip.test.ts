import { getHeatStripStartDate, listHeatCells } from "./heat-strip";

test("ends on today, in the last week's column", () => {
    const cells = listHeatCells([], getHeatStripStartDate("2026-06-17", 1), "2026-06-17");

    expect(cells.at(-1)).toMatchObject({ date: "2026-06-17", weekIndex: 17, dayIndex: 2 });
});

test("grades days by rank, so that one long day does not flatten the others", () => {
    const days = [
        { date: "2026-06-01", amount: 0 },
        { date: "2026-06-02", amount: 900 },
        { date: "2026-06-04", amount: 20 },
    ];

    expect(listHeatCells(days, "2026-06-01", "2026-06-04").map((cell) => cell.intensity)).toEqual([1, 3, 0, 2]);
});
