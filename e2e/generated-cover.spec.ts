import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";

const ONE_WORD_TITLES = ["Chokepoint", "MOMMYHOOD", "Вымыслы", "ЖЕНЩИНЫ"];

function countTextLines(element) {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getClientRects().length;
}

test("a generated cover keeps a word of wide letters on one line", async ({ page }) => {
    const books = ONE_WORD_TITLES.map((title, index) => ({ id: `book-${index}`, title, status: "want" }));

    await restoreRecords(page, { book: books });

    for (const title of ONE_WORD_TITLES) {
        const coverTitle = page.getByRole("button", { name: title }).getByText(title);
        expect.soft(await coverTitle.evaluate(countTextLines), title).toBe(1);
    }
});
