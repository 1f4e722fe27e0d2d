import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { getCoverDesign } from "../src/styles/cover-design";
import { test } from "./support/fixtures";
import { downloadCard, restoreRecords } from "./support/share-actions";

// With no author, the title is the only text in PARCHMENT_TEXT_COLOR.
const BOOK = { id: "book", title: "The Blue Castle", authors: [], status: "finished" };
const PARCHMENT_BACKGROUND_COLOR = "#FAF5EA";
const PARCHMENT_TEXT_COLOR = "#2A2118";
const PLUM_BACKGROUND_COLOR = "#43223E";
const TITLE_FONT_SIZE_PX = 88;

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function saveStory(page) {
    return readFileSync(await (await downloadCard(page, "Story")).path());
}

/** Returns the number and horizontal extent of the pixels of exactly `hexColor` in the first `columnCount` columns. */
function measureColor(page, png, hexColor, columnCount = 1080) {
    const measureInPage = async ({ base64, color, columnCount }) => {
        const bitmap = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
        const context = new OffscreenCanvas(columnCount, bitmap.height).getContext("2d");
        context.drawImage(bitmap, 0, 0);
        const pixels = new DataView(context.getImageData(0, 0, columnCount, bitmap.height).data.buffer);
        const columns = new Set();
        let pixelCount = 0;
        for (let index = 0; index < pixels.byteLength / 4; index++) {
            if (pixels.getUint32(index * 4) >>> 8 === color) {
                columns.add(index % columnCount);
                pixelCount++;
            }
        }
        return { pixelCount, width: Math.max(...columns) - Math.min(...columns) + 1 };
    };
    const color = parseInt(hexColor.slice(1), 16);
    return page.evaluate(measureInPage, { base64: png.toString("base64"), color, columnCount });
}

/** Draws the book's title directly in Literata at the card's pixel size, and returns it as a PNG. */
async function drawReferenceTitle(page) {
    const drawInPage = ({ title, font, color }) => {
        const canvas = Object.assign(document.createElement("canvas"), { width: 1080, height: 200 });
        const context = canvas.getContext("2d");
        Object.assign(context, { fillStyle: "white" }).fillRect(0, 0, 1080, 200);
        Object.assign(context, { font, fillStyle: color }).fillText(title, 20, 140);
        return canvas.toDataURL().split(",")[1];
    };
    const font = `${TITLE_FONT_SIZE_PX}px Literata_600SemiBold, monospace`;
    const base64 = await page.evaluate(drawInPage, { title: BOOK.title, font, color: PARCHMENT_TEXT_COLOR });
    return Buffer.from(base64, "base64");
}

async function measureTitles(page, png) {
    return {
        savedTitle: await measureColor(page, png, PARCHMENT_TEXT_COLOR),
        referenceTitle: await measureColor(page, await drawReferenceTitle(page), PARCHMENT_TEXT_COLOR),
    };
}

test.beforeEach(async ({ page }) => {
    await restoreRecords(page, {
        book: [BOOK],
        read: [{ id: "read", bookId: "book", outcome: "finished", format: "print" }],
    });
    await page.goto("/share?card=book&bookId=book");
});

for (const deviceScaleFactor of [1, 2.625]) {
    test.describe(`at a pixel ratio of ${deviceScaleFactor}`, () => {
        test.use({ deviceScaleFactor });

        test("a saved Story is a sharp 1080×1920 PNG", async ({ page }) => {
            const png = await saveStory(page);

            expect([png.toString("ascii", 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
                "PNG",
                1080,
                1920,
            ]);
            // Upscaling blends glyph edges, which leaves fewer pixels in the exact text color.
            const { savedTitle, referenceTitle } = await measureTitles(page, png);
            expect(savedTitle.pixelCount / referenceTitle.pixelCount).toBeGreaterThan(0.8);
        });

        test("the card fills the saved image from edge to edge", async ({ page }) => {
            const background = await measureColor(page, await saveStory(page), PARCHMENT_BACKGROUND_COLOR);

            expect(background.width).toBe(1080);
        });
    });
}

test("a saved Story sets its title in Literata", async ({ page }) => {
    const { savedTitle, referenceTitle } = await measureTitles(page, await saveStory(page));

    expect(Math.abs(savedTitle.width - referenceTitle.width)).toBeLessThanOrEqual(4);
});

test("a saved Story has the SVG motif of its cover", async ({ page }) => {
    const motif = await measureColor(page, await saveStory(page), getCoverDesign(BOOK).patternColor);

    expect(motif.pixelCount).toBeGreaterThan(25_000);
});

test("saving copies the caption", async ({ page }) => {
    await saveStory(page);

    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Finished: The Blue Castle.");
});

test("a saved Story in a locked style has the watermark across its margin", async ({ page }) => {
    await page.getByRole("radio", { name: "Plum" }).click();

    const background = await measureColor(page, await saveStory(page), PLUM_BACKGROUND_COLOR, 1);

    const watermarkHeight = 1920 - background.pixelCount;
    expect(watermarkHeight).toBeGreaterThan(100);
    expect(watermarkHeight).toBeLessThan(200);
});

test("dragging the preview by a card's width selects another style", async ({ page }) => {
    await page.getByRole("radio", { name: "Story" }).click();
    await page.getByRole("img", { name: /^Book card, Parchment Story/ }).hover({ position: { x: 370, y: 200 } });

    await page.mouse.down();
    await page.mouse.move(20, 300, { steps: 20 });
    await page.mouse.up();

    await expect(page.getByRole("radio", { name: "Parchment" })).not.toBeChecked();
});

test("the carousel opens on the style that was last saved", async ({ page }) => {
    await page.getByRole("radio", { name: "Terracotta" }).click();
    await saveStory(page);

    await page.reload();

    await expect(page.getByTestId("__CAROUSEL_ITEM_3__")).toBeInViewport({ ratio: 0.99 });
});
