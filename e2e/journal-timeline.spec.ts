import { expect } from "@playwright/test";

import { clickButton, getButton, openTab } from "./support/app-actions";
import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";

test("a long note stays in the viewport when it is collapsed", async ({ page }) => {
    const note = { bookId: "emma", date: "2026-01-01", text: "A short note." };
    const shortNotes = Array.from({ length: 40 }, (_, index) => ({ ...note, id: `note-${index}` }));
    const longNote = { ...note, id: "long-note", date: "2026-01-02", text: "A long note. ".repeat(400).trim() };
    await restoreRecords(page, { book: [{ id: "emma", title: "Emma" }], note: [longNote, ...shortNotes] });
    await openTab(page, "Journal");
    await clickButton(page, "Show more");

    await clickButton(page, "Show less");

    await expect(getButton(page, "Show more")).toBeInViewport();
});
