import { router } from "expo-router";
import type { ReactNode } from "react";

import { SYNC_CONDITION_ICONS } from "@/components/account/sync-icons";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAccountState } from "@/hooks/account/use-account";

/** Home's link to sign-in, shown while the server rejects the session token. */
export function SyncStoppedRow(): ReactNode {
    const state = useAccountState();

    if (state.kind !== "signedIn" || state.status.phase !== "unauthorized") {
        return null;
    }
    return (
        <RowGroup>
            <ListRow
                icon={SYNC_CONDITION_ICONS.unauthorized}
                title="Sync has stopped"
                titleVariant="bodyStrong"
                subtitle="Sign in to send your changes."
                onPress={() => router.navigate("/sign-in")}
            />
        </RowGroup>
    );
}
