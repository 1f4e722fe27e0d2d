import { useSyncExternalStore } from "react";

import { hasErrorCode } from "@/api/api-error";
import { useAccountStore } from "@/context/sync-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { UserFacingError } from "@/models/user-facing-error";
import type { AccountState, LocalLibraryAction } from "@/sync/account-store";

/** Returns who is signed in, and the status of their sync. */
export function useAccountState(): AccountState {
    const store = useAccountStore();
    return useSyncExternalStore(store.subscribe, store.getState);
}

/** Returns the action that syncs now. Its result is the state after the sync. */
export function useSyncNow(): Action<void, AccountState> {
    const store = useAccountStore();
    return useAction(() => store.requestSync().then(store.getState), "Couldn't sync.");
}

/** Returns the action that signs out, keeping or removing the library on this device. */
export function useSignOut(): Action<LocalLibraryAction> {
    return useAction(useAccountStore().signOut, "Couldn't sign out. Try again.");
}

function explainDeletionError(error: unknown): never {
    throw hasErrorCode(error, "unauthorized") ? new UserFacingError("Sign in again to delete your account.") : error;
}

/** Returns the action that deletes the account and keeps the library on this device. */
export function useDeleteAccount(): Action<void> {
    const store = useAccountStore();
    return useAction(
        () => store.deleteAccount().catch(explainDeletionError),
        "Couldn't delete your account. Check your connection and try again.",
    );
}
