import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { restoreRecords } from "./support/share-actions";

function getTextLeft(element) {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().left;
}

for (const layoutName of ["List", "Grid"]) {
    test(`${layoutName} aligns a right-to-left title with its left-to-right author`, async ({ page }) => {
        await restoreRecords(page, {
            book: [{ id: "days", title: "الأيام", authors: ["Taha Hussein"], status: "want" }],
        });
        await page.goto("/shelves/want");
        await page.getByRole("radio", { name: layoutName }).click();
        const row = page.getByTestId("shelf-list").getByRole("button", { name: "الأيام" });

        const titleLeft = await row.getByText("الأيام").last().evaluate(getTextLeft);

        expect(titleLeft).toBeCloseTo(await row.getByText("Taha Hussein").last().evaluate(getTextLeft), 0);
    });
}
