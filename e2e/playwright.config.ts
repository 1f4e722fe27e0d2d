import { defineConfig } from "@playwright/test";

import { getBrowserOptions, listAppServers } from "./support/base-config";

const APP_PORT = 4173;

export default defineConfig({
    testMatch: "*.spec.ts",
    timeout: 120_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: "list",
    use: getBrowserOptions(APP_PORT),
    webServer: listAppServers(".", APP_PORT),
});
