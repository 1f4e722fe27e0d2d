import { REPOSITORY_ROOT } from "./base-config";

/** Two server processes that share one database. */
export const API_URLS = ["http://127.0.0.1:8101", "http://127.0.0.1:8102"];

const INBOX_URL = "http://127.0.0.1:8103";

/** Returns the server that runs the API on a temporary database, with an SMTP inbox; none when APP_URL is set. */
export function listStackServers(appOrigin) {
    const [inboxPort, ...apiPorts] = [INBOX_URL, ...API_URLS].map((url) => new URL(url).port);
    const options = `--ports ${apiPorts.join(" ")} --inbox-port ${inboxPort} --cors-origin ${appOrigin}`;
    const server = {
        command: `uv run --directory server python -m tests.e2e_stack ${options}`,
        cwd: REPOSITORY_ROOT,
        url: `${INBOX_URL}/health`,
        timeout: 180_000,
        // The stack drops its database on SIGTERM.
        gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
    };
    return process.env.APP_URL ? [] : [server];
}

/** Returns the newest sign-in code that was emailed to `email`. */
export async function fetchEmailedCode(email) {
    const response = await fetch(`${INBOX_URL}/code?${new URLSearchParams({ email })}`);
    return (await response.json()).code;
}

/** Returns an address that has no account yet. */
export function createEmailAddress() {
    return `${crypto.randomUUID()}@example.com`;
}
