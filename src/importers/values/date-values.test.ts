import { createDateParser, parseDateText } from "./date-values";

const TODAY = "2026-06-17";

test.each([
    ["2025/03/09", "2025-03-09"],
    ["2025-03-09T23:30:00.000Z", "2025-03-09"],
    ["2025/03", "2025-03"],
    ["9.3.2025 10:30:00", "2025-03-09"],
    ["9-Mar-25", "2025-03-09"],
    ["March 9, 2025", "2025-03-09"],
    ["45725", "2025-03-09"],
    ["9/3/98", "1998-03-09"],
    ["2025/02/30", null],
    ["########", null],
])("parses %s as %s", (text, expectedDate) => {
    expect(parseDateText(text, "dayFirst", TODAY)).toBe(expectedDate);
});

test("takes the order of the whole file from a component above 12", () => {
    const parser = createDateParser(["3/2/23", "11/27/22"], "dayFirst", TODAY);

    expect(parser.parseCell("3/2/23")).toBe("2023-03-02");
    expect(parser.report.ambiguousDate).toBeNull();
});

test("reports an example when no cell settles the order", () => {
    expect(createDateParser(["2/2/23", "3/2/23"], "dayFirst", TODAY).report.ambiguousDate).toBe("3/2/23");
});

test("reports the cells that are not dates", () => {
    const parser = createDateParser([], "dayFirst", TODAY);

    ["", "last spring"].forEach(parser.parseCell);

    expect(parser.report.unreadableCells).toEqual(["last spring"]);
});
