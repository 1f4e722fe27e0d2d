import { hashKey, useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useShowToast } from "@/context/toast-context";
import { UserFacingError } from "@/models/user-facing-error";

/** Starts an action. Its callbacks are called even when the calling component has unmounted. */
export type RunAction<Input, Result = void> = (
    input: Input,
    onSuccess?: (result: Result) => void,
    onFailure?: () => void,
) => void;

export interface Action<Input, Result = void> {
    run: RunAction<Input, Result>;
    isPending: boolean;
    isSuccess: boolean;
}

/**
 * Wraps an async function that a control triggers. A failure shows `failureMessage`, or a UserFacingError's own
 * message, in a toast. A call that repeats the pending input is a double tap, and is ignored.
 */
export function useActionRunner<Input = void, Result = void>(
    execute: (input: Input) => Promise<Result>,
    failureMessage: string,
): RunAction<Input, Result> {
    const showToast = useShowToast();
    const pendingInputHashes = useRef(new Set<string>());

    return (input, onSuccess, onFailure) => {
        const inputHash = hashKey([input]);
        if (pendingInputHashes.current.has(inputHash)) {
            return;
        }
        pendingInputHashes.current.add(inputHash);
        execute(input)
            .finally(() => pendingInputHashes.current.delete(inputHash))
            .then(onSuccess, (error: unknown) => {
                onFailure?.();
                if (error instanceof UserFacingError) {
                    showToast({ message: error.message });
                    return;
                }
                console.warn("Action failed", error);
                showToast({ message: failureMessage });
            });
    };
}

/** Like `useActionRunner`, with the action's status. Each change of the status renders the calling component. */
export function useAction<Input = void, Result = void>(
    execute: (input: Input) => Promise<Result>,
    failureMessage: string,
): Action<Input, Result> {
    const { mutateAsync, isPending, isSuccess } = useMutation({ mutationFn: (input: Input) => execute(input) });
    return { run: useActionRunner((input: Input) => mutateAsync(input), failureMessage), isPending, isSuccess };
}
