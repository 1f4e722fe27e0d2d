import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import { useShowToast } from "@/context/toast-context";
import { useSyncNow } from "@/hooks/account/use-account";
import { useSetting } from "@/hooks/settings/use-settings";
import { SYNC_FAILURE_NOTICES } from "@/models/sync-labels";
import type { AccountState } from "@/sync/account-store";

/** Returns the pull-to-refresh control that syncs, or undefined in Device mode. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
    const { colors } = useTheme();
    const storageMode = useSetting("storageMode");
    const showToast = useShowToast();
    const syncNow = useSyncNow();

    function reportFailure(state: AccountState): void {
        if (state.kind === "signedIn" && state.status.phase !== "synced" && state.status.phase !== "syncing") {
            showToast({ message: SYNC_FAILURE_NOTICES[state.status.phase] });
        }
    }

    if (storageMode === "device") {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={syncNow.isPending}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={() => syncNow.run(undefined, reportFailure)}
        />
    );
}
