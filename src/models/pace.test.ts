import { estimateDaysLeft } from "./pace";

function buildProgress(dates) {
    const sessions = dates.map((date, index) => ({ date, fromPos: index * 20, toPos: (index + 1) * 20 }));
    return { unit: "pages", length: 160, position: dates.length * 20, sessions };
}

test("counts days without reading in the pace", () => {
    expect(estimateDaysLeft(buildProgress(["2026-06-12", "2026-06-15", "2026-06-17"]), "2026-06-17")).toBe(10);
});

test("gives no estimate from two reading days", () => {
    expect(estimateDaysLeft(buildProgress(["2026-06-16", "2026-06-17"]), "2026-06-17")).toBeNull();
});

test("ignores sessions older than three weeks", () => {
    expect(estimateDaysLeft(buildProgress(["2026-05-01", "2026-05-02", "2026-05-03"]), "2026-06-17")).toBeNull();
});
