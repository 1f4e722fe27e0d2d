import createClient, { type Client } from "openapi-fetch";

import type { ServerTransport } from "@/services/server-transport";

import type { paths } from "./generated-schema";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

async function fetchWithTimeout(transport: ServerTransport, request: Request): Promise<Response> {
    // React Native's AbortSignal has no static `timeout`.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
        return await transport.fetch(new Request(request, { signal: controller.signal }));
    } finally {
        clearTimeout(timeoutId);
    }
}

/** Returns a typed client for the server. It sends `token` as a bearer header when one is given. */
export function createApiClient(transport: ServerTransport, token?: string): ApiClient {
    return createClient<paths>({
        baseUrl: transport.baseUrl,
        headers: token ? { Authorization: `Bearer ${token}` } : undefined,
        fetch: (request) => fetchWithTimeout(transport, request),
    });
}
