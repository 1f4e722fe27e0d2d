// Renders the app's PNG icons from assets/mark.svg.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { getThemeColors } from "@/styles/colors";

import { findChromium } from "../e2e/support/base-config";

const { accent, background, onAccent } = getThemeColors("parchment", "light");

// Android masks an adaptive icon to its central two thirds, so the mark is smaller there.
const ICONS = [
    { fileName: "icon.png", size: 1024, style: `background:${accent};color:${background}` },
    { fileName: "favicon.png", size: 192, style: `background:${accent};color:${background};border-radius:22%` },
    { fileName: "adaptive-icon.png", size: 1024, style: `color:${background};padding:17%` },
    { fileName: "adaptive-icon-monochrome.png", size: 1024, style: `color:${onAccent};padding:17%` },
    { fileName: "notification-icon.png", size: 96, style: `color:${onAccent}` },
];

async function generateIcons(): Promise<void> {
    const markSvg = readFileSync("assets/mark.svg", "utf8");
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const { fileName, size, style } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`<div style="position:fixed;inset:0;display:grid;${style}">${markSvg}</div>`);
        await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
    await browser.close();
}

void generateIcons();
