import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { type Credentials, redeemCode, requestCode } from "@/api/account-api";
import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { useAccountStore } from "@/context/sync-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import type { ServerTransport } from "@/services/server-transport";
import type { LocalLibraryAction } from "@/sync/account-store";
import { belongsToOtherAccount } from "@/sync/library-ownership";

import { describeSignInError } from "./sign-in-errors";

export interface SentCode {
    email: string;
    expiresInSeconds: number;
    resendAfterSeconds: number;
}

export interface VerifiedCode {
    credentials: Credentials;
    /** True when this device's library last synced with a different account. */
    hasOtherLibrary: boolean;
}

/** Like an Action, but a failure is shown beside the form's field instead of in a toast. */
interface SignInRequest<Input, Result> extends Pick<Action<Input, Result>, "run" | "isPending"> {
    errorMessage: string | undefined;
    clearError: () => void;
}

function useSignInRequest<Input, Result>(
    sendRequest: (transport: ServerTransport, input: Input) => Promise<Result>,
): SignInRequest<Input, Result> {
    const { serverTransport } = useServices();
    const isInFlight = useRef(false);
    const { mutate, isPending, error, reset } = useMutation({
        mutationFn: (input: Input) =>
            serverTransport
                ? sendRequest(serverTransport, input)
                : Promise.reject(new Error("serverTransport is null")),
        onSettled: () => {
            isInFlight.current = false;
        },
    });

    // A code is single-use and a resend invalidates it, so a double tap must not send two requests.
    function run(input: Input, onSuccess?: (result: Result) => void): void {
        if (!isInFlight.current) {
            isInFlight.current = true;
            mutate(input, { onSuccess: (result) => onSuccess?.(result) });
        }
    }

    function clearError(): void {
        if (error) {
            reset();
        }
    }

    return { run, isPending, errorMessage: describeSignInError(error), clearError };
}

/** Returns the request that emails a one-time code to an address. */
export function useSendCode(): SignInRequest<string, SentCode> {
    return useSignInRequest(async (transport, email: string) => ({ email, ...(await requestCode(transport, email)) }));
}

/** Returns the request that checks a code sent to `email`. It stores nothing; `useSignIn` does. */
export function useVerifyCode(email: string): SignInRequest<string, VerifiedCode> {
    const { database } = useLibrary();
    return useSignInRequest(async (transport, code: string) => {
        const credentials = await redeemCode(transport, email, code);
        return { credentials, hasOtherLibrary: await belongsToOtherAccount(database.connection, credentials.account) };
    });
}

/** Returns the action that stores verified credentials and starts to sync. */
export function useSignIn(): Action<{ credentials: Credentials; libraryAction: LocalLibraryAction }> {
    const store = useAccountStore();
    return useAction(
        ({ credentials, libraryAction }) => store.signIn(credentials, libraryAction),
        "Couldn't finish signing in. Try again.",
    );
}
