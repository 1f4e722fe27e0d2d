import { splitIntoBatches } from "@/utils/collections";

import { buildShelfItems } from "./shelf-items";

function listItemContents(sections, loadedBooks) {
    const items = buildShelfItems(sections, loadedBooks, (books) => splitIntoBatches(books, 2));
    return items.map((item) => item.text ?? item.books);
}

test("starts a new row under each section's heading", () => {
    const sections = [
        { year: "2026", totalCount: 3, matchCount: 3 },
        { year: "", totalCount: 1, matchCount: 1 },
    ];

    expect(listItemContents(sections, ["a", "b", "c", "d"])).toEqual([
        "2026 · 3 books",
        ["a", "b"],
        ["c"],
        "No date · 1 book",
        ["d"],
    ]);
});

test("omits the heading of a section that has no loaded book", () => {
    const sections = [
        { year: "2026", totalCount: 5, matchCount: 0 },
        { year: "2025", totalCount: 9, matchCount: 1 },
        { year: "2024", totalCount: 2, matchCount: 2 },
    ];

    expect(listItemContents(sections, ["a"])).toEqual(["2025 · 1 of 9 books", ["a"]]);
});
