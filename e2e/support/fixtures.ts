import { test as baseTest, expect } from "@playwright/test";

/** Collects console errors, uncaught errors, and requests from `context` to any origin outside `allowedOrigins`. */
export function watchForProblems(context, allowedOrigins) {
    const problems = [];
    context.on("console", (message) => message.type() === "error" && problems.push(`console: ${message.text()}`));
    context.on("weberror", (webError) => problems.push(`uncaught: ${webError.error().message}`));
    context.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== "data:" && !allowedOrigins.includes(origin)) {
            problems.push(`request: ${request.url()}`);
        }
    });
    return problems;
}

/** Playwright's `test`, failing on a console error or on a request that leaves the app's origin. */
export const test = baseTest.extend({
    context: async ({ context, baseURL }, runTest) => {
        const problems = watchForProblems(context, [new URL(baseURL).origin]);
        await runTest(context);
        expect(problems).toEqual([]);
    },
});
