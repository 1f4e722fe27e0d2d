import type { ServerTransport } from "@/services/server-transport";

import { type ApiSchemas, createApiClient, unwrapResult } from "./api-client";

export type Account = ApiSchemas["AccountSummary"];
export type Credentials = ApiSchemas["SignInResponse"];

/** Emails a one-time code to `email`, which invalidates the previous code. */
export async function requestCode(transport: ServerTransport, email: string): Promise<ApiSchemas["CodeResponse"]> {
    return unwrapResult(await createApiClient(transport).POST("/auth/code", { body: { email } }));
}

/** Exchanges a one-time `code` for a session token. The first sign-in creates the account. */
export async function redeemCode(transport: ServerTransport, email: string, code: string): Promise<Credentials> {
    return unwrapResult(await createApiClient(transport).POST("/auth/session", { body: { email, code } }));
}

/** Revokes `token`. The account's library and its other tokens are unchanged. */
export async function revokeToken(transport: ServerTransport, token: string): Promise<void> {
    unwrapResult(await createApiClient(transport, token).DELETE("/auth/session"));
}

/** Deletes the account of `token`, with its records, covers and tokens. */
export async function deleteServerAccount(transport: ServerTransport, token: string): Promise<void> {
    unwrapResult(await createApiClient(transport, token).DELETE("/account"));
}
