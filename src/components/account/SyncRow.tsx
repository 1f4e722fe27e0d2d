import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/context/services-context";
import { useAccountState } from "@/hooks/account/use-account";
import { useSyncSummary } from "@/hooks/account/use-sync-summary";
import { describeSyncProgress, SYNC_CONDITION_LABELS } from "@/models/sync-labels";
import type { SyncStatus } from "@/models/sync-status";
import { formatCount } from "@/utils/number-format";

import { SYNC_CONDITION_ICONS } from "./sync-icons";

function SignedInSyncRow({ status }: { status: SyncStatus }): ReactNode {
    const { condition, lastSyncText, pendingCount } = useSyncSummary(status);
    const pendingText = pendingCount > 0 ? `\n${formatCount(pendingCount, "change")} to send` : "";
    return (
        <ListRow
            icon={SYNC_CONDITION_ICONS[condition]}
            title="Sync"
            subtitle={`Last sync: ${lastSyncText}${pendingText}`}
            value={SYNC_CONDITION_LABELS[condition]}
            onPress={() => router.navigate("/account")}
        />
    );
}

/** The row in More that shows the state of sync, and opens the account or sign-in. */
export function SyncRow(): ReactNode {
    const { serverTransport } = useServices();
    const state = useAccountState();

    if (state.kind === "signedIn" && state.status.progress) {
        return (
            <ListRow
                icon={SYNC_CONDITION_ICONS.syncing}
                title="Sync"
                subtitle={describeSyncProgress(state.status.progress)}
                onPress={() => router.navigate("/account")}
            />
        );
    }
    if (state.kind === "signedIn") {
        return <SignedInSyncRow status={state.status} />;
    }
    const signedOutText = serverTransport ? "Sign in" : "Not available";
    return (
        <ListRow
            icon="cloud-outline"
            title="Sync"
            value={state.kind === "signedOut" ? signedOutText : undefined}
            onPress={() => router.navigate("/sign-in")}
        />
    );
}
