import { existsSync } from "node:fs";
import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

/** Returns the path of Chromium: CHROMIUM_PATH, or the first match on PATH. */
export function findChromium(): string {
    const directories = (process.env.PATH ?? "").split(path.delimiter);
    const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) {
        throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
    }
    return executablePath;
}

type WebServer = Exclude<PlaywrightTestConfig["webServer"], unknown[] | undefined>;

/** The options for a phone-sized Chromium that opens the app on `port`, or at APP_URL when that is set. */
export function getBrowserOptions(port: number): NonNullable<PlaywrightTestConfig["use"]> {
    return {
        baseURL: process.env.APP_URL ?? `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
    };
}

/** Returns the server that exports the web build of `projectRoot` and serves it on `port`; none when APP_URL is set. */
export function listAppServers(projectRoot: "." | "dev", port: number, env: Record<string, string> = {}): WebServer[] {
    const outputDirectory = `.expo/web-${port}`;
    const exportCommand = `npx expo export --platform web --output-dir "${outputDirectory}"`;
    const serveCommand = `npx sirv "${outputDirectory}" --single --quiet --etag --host 127.0.0.1 --port ${port}`;
    const server = {
        command: `${exportCommand} && ${serveCommand}`,
        cwd: path.join(REPOSITORY_ROOT, projectRoot),
        port,
        env,
        timeout: 900_000,
    };
    return process.env.APP_URL ? [] : [server];
}
