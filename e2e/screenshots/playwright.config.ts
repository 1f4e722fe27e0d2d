import { defineConfig } from "@playwright/test";

import { getBrowserOptions, listAppServers } from "../support/base-config";

const APP_PORT = 4174;

const DISPLAYS = [
    { viewport: { width: 320, height: 640 }, deviceScaleFactor: 1.5 },
    { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 },
    { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 },
];

export default defineConfig({
    testMatch: "*.screenshots.ts",
    timeout: 300_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: "list",
    use: getBrowserOptions(APP_PORT),
    projects: DISPLAYS.map((display) => ({ name: String(display.viewport.width), use: display })),
    webServer: listAppServers("dev", APP_PORT),
});
