import { defineConfig } from "@playwright/test";

import { getBrowserOptions, listAppServers } from "./support/base-config";
import { API_URLS, listStackServers } from "./support/server-stack";

const APP_PORT = 4173;
const browserOptions = getBrowserOptions(APP_PORT);

export default defineConfig({
    testMatch: "*.spec.ts",
    timeout: 120_000,
    expect: { timeout: 20_000 },
    workers: 2,
    reporter: "list",
    use: browserOptions,
    webServer: [
        ...listStackServers(browserOptions.baseURL),
        ...listAppServers(".", APP_PORT, { EXPO_PUBLIC_API_URL: API_URLS[0] }),
    ],
});
