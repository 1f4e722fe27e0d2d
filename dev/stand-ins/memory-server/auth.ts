import type { Account, Credentials } from "@/api/account-api";
import type { ApiSchemas } from "@/api/api-client";
import type { Clock } from "@/services/clock";

import { HttpError } from "./errors";

/** The code that the in-memory server issues to every address. */
export const TEST_LOGIN = { email: "reader@example.com", code: "12345678" };

const CODE_LIFETIME_SECONDS = 600;
const MAX_ATTEMPT_COUNT = 5;

export interface AuthOptions {
    clock: Clock;
    createId: () => string;
    resendIntervalSeconds?: number;
}

interface Auth {
    sendCode: (request: ApiSchemas["CodeRequest"]) => ApiSchemas["CodeResponse"];
    signIn: (request: ApiSchemas["SignInRequest"]) => Credentials;
    findAccount: (token: string) => Account | undefined;
    revokeToken: (token: string) => void;
    deleteAccount: (account: Account) => void;
}

/** Returns the in-memory server's accounts, one-time codes and tokens. */
export function createAuth({ clock, createId, resendIntervalSeconds = 0 }: AuthOptions): Auth {
    const challengeByEmail = new Map<string, { sentAt: number; attemptCount: number }>();
    const accountByEmail = new Map<string, Account>();
    const accountByToken = new Map<string, Account>();

    function getCodeAgeSeconds(email: string): number {
        return (clock.getTime() - (challengeByEmail.get(email)?.sentAt ?? -Infinity)) / 1000;
    }

    function consumeCode(email: string, code: string): void {
        const challenge = challengeByEmail.get(email);
        if (!challenge || getCodeAgeSeconds(email) >= CODE_LIFETIME_SECONDS) {
            throw new HttpError("code_expired");
        }
        if (challenge.attemptCount >= MAX_ATTEMPT_COUNT) {
            throw new HttpError("too_many_attempts");
        }
        if (code !== TEST_LOGIN.code) {
            challenge.attemptCount += 1;
            throw new HttpError("invalid_code");
        }
        challengeByEmail.delete(email);
    }

    return {
        sendCode: (request) => {
            const email = request.email.toLowerCase();
            const retryAfterSeconds = Math.ceil(resendIntervalSeconds - getCodeAgeSeconds(email));
            if (retryAfterSeconds > 0) {
                throw new HttpError("rate_limited", retryAfterSeconds);
            }
            challengeByEmail.set(email, { sentAt: clock.getTime(), attemptCount: 0 });
            return { expiresInSeconds: CODE_LIFETIME_SECONDS, resendAfterSeconds: resendIntervalSeconds };
        },
        signIn: (request) => {
            const email = request.email.toLowerCase();
            consumeCode(email, request.code);
            const account = accountByEmail.get(email) ?? { id: createId(), email };
            const token = createId();
            accountByEmail.set(email, account);
            accountByToken.set(token, account);
            return { token, account };
        },
        findAccount: (token) => {
            const account = accountByToken.get(token);
            return account && accountByEmail.get(account.email) === account ? account : undefined;
        },
        revokeToken: (token) => accountByToken.delete(token),
        deleteAccount: (account) => accountByEmail.delete(account.email),
    };
}
