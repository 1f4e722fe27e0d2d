import { hashKey, useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useShowToast } from "@/context/toast-context";
import { UserFacingError } from "@/models/user-facing-error";

export interface Action<Input, Result = void> {
    /** Starts the action. `onSuccess` is called even when the calling component has unmounted. */
    run: (input: Input, onSuccess?: (result: Result) => void) => void;
    isPending: boolean;
    isSuccess: boolean;
}

/**
 * Wraps an async function that a control triggers. A failure shows `failureMessage`, or a UserFacingError's own
 * message, in a toast. A call that repeats the pending input is a double tap, and is ignored.
 */
export function useAction<Input = void, Result = void>(
    execute: (input: Input) => Promise<Result>,
    failureMessage: string,
): Action<Input, Result> {
    const showToast = useShowToast();
    const pendingInputHashes = useRef(new Set<string>());
    const { mutateAsync, isPending, isSuccess } = useMutation({ mutationFn: (input: Input) => execute(input) });

    function run(input: Input, onSuccess?: (result: Result) => void): void {
        const inputHash = hashKey([input]);
        if (pendingInputHashes.current.has(inputHash)) {
            return;
        }
        pendingInputHashes.current.add(inputHash);
        mutateAsync(input)
            .finally(() => pendingInputHashes.current.delete(inputHash))
            .then(onSuccess, (error: unknown) => {
                if (error instanceof UserFacingError) {
                    showToast({ message: error.message });
                    return;
                }
                console.warn("Action failed", error);
                showToast({ message: failureMessage });
            });
    }

    return { run, isPending, isSuccess };
}
