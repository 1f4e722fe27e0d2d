import type { components } from "./generated-schema";

type ErrorResponse = components["schemas"]["ErrorResponse"];

/** The server's error codes, and "unreachable" for a request that timed out or got no answer from the API. */
export type ApiErrorCode = ErrorResponse["code"] | "unreachable";

/** A failed request. `retryAfterSeconds` is set when `code` is "rate_limited". */
export class ApiError extends Error {
    override name = "ApiError";
    readonly code: ApiErrorCode;
    readonly retryAfterSeconds: number | null;

    constructor({ code, message, retryAfterSeconds }: Omit<ErrorResponse, "code"> & { code: ApiErrorCode }) {
        super(`${code}: ${message}`);
        this.code = code;
        this.retryAfterSeconds = retryAfterSeconds ?? null;
    }
}

/** Returns true when `error` is an ApiError with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}
