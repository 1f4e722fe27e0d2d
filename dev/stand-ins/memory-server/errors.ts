import type { ApiSchemas } from "@/api/api-client";

const STATUS_BY_CODE = {
    invalid_code: 400,
    code_expired: 400,
    cover_hash_mismatch: 400,
    unauthorized: 401,
    not_found: 404,
    cover_not_found: 404,
    book_not_found: 404,
    unknown_checkpoint: 409,
    payload_too_large: 413,
    unsupported_cover_type: 415,
    invalid_request: 422,
    too_many_attempts: 429,
    rate_limited: 429,
} satisfies Partial<Record<ApiSchemas["ErrorResponse"]["code"], number>>;

/** Ends a request with the error response for `code`. */
export class HttpError extends Error {
    readonly status: number;
    readonly body: ApiSchemas["ErrorResponse"];

    constructor(code: keyof typeof STATUS_BY_CODE, retryAfterSeconds?: number) {
        super(code);
        this.status = STATUS_BY_CODE[code];
        this.body = { code, message: code, retryAfterSeconds };
    }
}
