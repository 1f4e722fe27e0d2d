import createClient, { type Client } from "openapi-fetch";

import type { ServerTransport } from "@/services/server-transport";

import { ApiError } from "./api-error";
import type { components, paths } from "./generated-schema";

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];

async function fetchWithTimeout(transport: ServerTransport, request: Request): Promise<Response> {
    // React Native's AbortSignal has no static `timeout`.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
        const response = await transport.fetch(new Request(request, { signal: controller.signal }));
        // A browser resolves before the body arrives, and the timeout must cover it. React Native has no body stream.
        if (response.body) {
            await response.clone().arrayBuffer();
        }
        return response;
    } catch (error) {
        throw new ApiError({ code: "unreachable", message: String(error) });
    } finally {
        clearTimeout(timeoutId);
    }
}

/** Returns a typed client for the server. It sends `token` as a bearer header when one is given. */
export function createApiClient(transport: ServerTransport, token?: string | null): ApiClient {
    return createClient<paths>({
        baseUrl: transport.baseUrl,
        headers: token ? { Authorization: `Bearer ${token}` } : undefined,
        fetch: (request) => fetchWithTimeout(transport, request),
    });
}

interface ApiResult<Data> {
    data?: Data;
    error?: ApiSchemas["ErrorResponse"];
    response: Response;
}

/** Returns the data of a successful ApiClient call. Throws an ApiError for any other status. */
export function unwrapResult<Data>({ data, error, response }: ApiResult<Data>): Data {
    if (response.ok) {
        return data as Data;
    }
    // A reverse proxy's error page has no `code`.
    throw new ApiError(error?.code ? error : { code: "unreachable", message: `HTTP status ${response.status}` });
}
