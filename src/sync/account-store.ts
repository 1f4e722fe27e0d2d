import { Mutex } from "async-mutex";

import { type Account, type Credentials, deleteServerAccount, revokeToken } from "@/api/account-api";
import { ApiError, hasErrorCode } from "@/api/api-error";
import type { SyncStatus } from "@/models/sync-status";
import type { Services } from "@/services/services";
import type { Database } from "@/storage/database";
import { getLocalValue } from "@/storage/local-value-storage";
import type { SettingsStore } from "@/storage/settings/settings-storage";
import { markLibraryUnsynced, SYNC_STATE } from "@/storage/sync-state-storage";

import { assignLibrary, purgeLibraryFiles, removeLocalLibrary } from "./library-ownership";
import { startSyncEngine, type SyncEngine } from "./sync-engine";

export type AccountState =
    { kind: "loading" | "signedOut" } | { kind: "signedIn"; account: Account; status: SyncStatus };

/** What happens to the library that is on this device. */
export type LocalLibraryAction = "keep" | "remove";

/** Owns the token and the sync engine. In Device mode there is no engine, and so no request. */
export interface AccountStore extends SyncEngine {
    getState: () => AccountState;
    subscribe: (listener: () => void) => () => void;
    /** Loads the stored account, and starts to sync when there is one. */
    loadAccount: () => Promise<void>;
    signIn: (credentials: Credentials, action: LocalLibraryAction) => Promise<void>;
    /** Works offline. The token then stays valid on the server until it expires, but no device holds it. */
    signOut: (action: LocalLibraryAction) => Promise<void>;
    /** Deletes the account on the server, and keeps the local library. */
    deleteAccount: () => Promise<void>;
}

type AccountStoreDependencies = Pick<Services, "serverTransport" | "tokenStore" | "coverStore" | "clock"> & {
    database: Database;
    settingsStore: SettingsStore;
};

/** Returns the account store of one library. */
export function createAccountStore(dependencies: AccountStoreDependencies): AccountStore {
    const { database, settingsStore, tokenStore, coverStore, clock, serverTransport: transport } = dependencies;
    const mutex = new Mutex();
    const listeners = new Set<() => void>();
    let state: AccountState = { kind: isAccountMode() ? "loading" : "signedOut" };
    let engine: SyncEngine | undefined;

    function isAccountMode(): boolean {
        return settingsStore.getSettings().storageMode === "account";
    }

    function setState(nextState: AccountState): void {
        state = nextState;
        listeners.forEach((listener) => listener());
    }

    function setStatus(account: Account, status: SyncStatus): void {
        setState({ kind: "signedIn", account, status });
        if (status.phase === "synced") {
            settingsStore
                .updateSettings({ lastSyncAt: clock.getTime() })
                .catch((error: unknown) => console.warn("Saving lastSyncAt failed", error));
        }
    }

    /** Returns null when the keychain cannot be read, so that the reader can still sign in again or sign out. */
    function loadToken(): Promise<string | null> {
        return tokenStore.getToken().catch((error: unknown) => {
            console.warn("Reading the token failed", error);
            return null;
        });
    }

    async function startStoredAccount(): Promise<void> {
        const syncState = isAccountMode() ? await getLocalValue(database.connection, SYNC_STATE) : null;
        if (!syncState || !transport) {
            setState({ kind: "signedOut" });
            return;
        }
        const onStatusChange = (status: SyncStatus): void => setStatus(syncState.account, status);
        const token = await loadToken();
        onStatusChange({ phase: token ? "syncing" : "unauthorized" });
        if (token) {
            engine = startSyncEngine({ database, coverStore, transport, token, onStatusChange });
        }
    }

    /** Runs `operation` with the engine stopped, then starts whichever account is stored, even after a failure. */
    function restartAfter(operation?: () => Promise<void>): Promise<void> {
        return mutex.runExclusive(async () => {
            engine?.stopSync();
            try {
                await operation?.();
            } finally {
                await startStoredAccount();
            }
        });
    }

    async function enterDeviceMode(action: LocalLibraryAction): Promise<void> {
        if (action === "remove") {
            await database.write(removeLocalLibrary);
        }
        await tokenStore.deleteToken();
        await settingsStore.updateSettings({ storageMode: "device", lastSyncAt: null });
        if (action === "remove") {
            await purgeLibraryFiles(database, coverStore);
        }
    }

    async function signIn({ account, token }: Credentials, action: LocalLibraryAction): Promise<void> {
        // Leaving the old account first means that an interruption never pairs its token with the new sync state.
        await enterDeviceMode(action);
        await database.write((transaction) => assignLibrary(transaction, account));
        await tokenStore.saveToken(token);
        // A link to /sign-in can open in a browser that has not seen onboarding.
        await settingsStore.updateSettings({ storageMode: "account", isOnboarded: true });
    }

    async function signOut(action: LocalLibraryAction): Promise<void> {
        const token = await loadToken();
        await enterDeviceMode(action);
        if (token && transport) {
            revokeToken(transport, token).catch((error: unknown) => {
                if (!hasErrorCode(error, "unreachable", "unauthorized")) {
                    console.warn("Token revocation failed", error);
                }
            });
        }
    }

    async function deleteAccount(): Promise<void> {
        const token = await loadToken();
        if (!token || !transport) {
            throw new ApiError({ code: "unauthorized", message: "No token is stored" });
        }
        await deleteServerAccount(transport, token);
        await enterDeviceMode("keep");
        await database.write(markLibraryUnsynced);
    }

    return {
        getState: () => state,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        loadAccount: () => restartAfter(),
        signIn: (credentials, action) => restartAfter(() => signIn(credentials, action)),
        signOut: (action) => restartAfter(() => signOut(action)),
        deleteAccount: () => restartAfter(deleteAccount),
        requestSync: async () => engine?.requestSync(),
        resumeSync: () => engine?.resumeSync(),
        stopSync: () => engine?.stopSync(),
    };
}
