import { defineConfig } from "@playwright/test";

import { getBrowserOptions, listAppServers } from "../support/base-config";

const APP_PORT = 4174;

const VIEWPORTS = [
    { width: 320, height: 640 },
    { width: 390, height: 844 },
    { width: 820, height: 1180 },
    { width: 1280, height: 800 },
];

export default defineConfig({
    testMatch: "*.screenshots.ts",
    timeout: 300_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: "list",
    use: { ...getBrowserOptions(APP_PORT), deviceScaleFactor: 1.5 },
    projects: VIEWPORTS.map((viewport) => ({ name: String(viewport.width), use: { viewport } })),
    webServer: listAppServers("dev", APP_PORT),
});
