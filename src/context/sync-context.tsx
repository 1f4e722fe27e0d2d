import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from "react";

import { SYNC_FAILURE_NOTICES } from "@/models/sync-labels";
import { subscribeToResumeEvents } from "@/services/resume-events";
import { type AccountState, type AccountStore, createAccountStore } from "@/sync/account-store";

import { useLibrary } from "./library-context";
import { useServices } from "./services-context";
import { useShowToast } from "./toast-context";
import { useRequiredContext } from "./use-required-context";

const SyncContext = createContext<AccountStore | null>(null);

function isUnauthorized(state: AccountState): boolean {
    return state.kind === "signedIn" && state.status.phase === "unauthorized";
}

/** Provides the account store, and keeps the library syncing while an account is signed in. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
    const services = useServices();
    const library = useLibrary();
    const showToast = useShowToast();
    const [store] = useState(() => createAccountStore({ ...services, ...library }));
    const isSignedIn = useSyncExternalStore(store.subscribe, () => store.getState().kind === "signedIn");
    const needsSignIn = useSyncExternalStore(store.subscribe, () => isUnauthorized(store.getState()));

    useEffect(() => {
        store.loadAccount().catch((error: unknown) => console.warn("Loading the account failed", error));
        return store.stopSync;
    }, [store]);

    useEffect(() => (isSignedIn ? subscribeToResumeEvents(store.resumeSync) : undefined), [store, isSignedIn]);

    useEffect(() => {
        if (needsSignIn) {
            showToast({ message: SYNC_FAILURE_NOTICES.unauthorized });
        }
    }, [needsSignIn, showToast]);

    return <SyncContext value={store}>{children}</SyncContext>;
}

/** Returns the account store. For hooks; components use those in `hooks/account`. */
export function useAccountStore(): AccountStore {
    return useRequiredContext(SyncContext, "SyncProvider");
}
