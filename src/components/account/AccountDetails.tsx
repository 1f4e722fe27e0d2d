import type { ReactNode } from "react";

import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useDeleteAccount } from "@/hooks/account/use-account";
import { useSyncSummary } from "@/hooks/account/use-sync-summary";
import type { SyncStatus } from "@/models/sync-status";
import { formatCount } from "@/utils/number-format";

import { RejectedChangesSection } from "./RejectedChangesSection";
import { SignOutSheet } from "./SignOutSheet";
import { SyncStatusCard } from "./SyncStatusCard";

function SyncSummary({ status }: { status: SyncStatus }): ReactNode {
    const { condition, lastSyncText, pendingCount, rejectedCount } = useSyncSummary(status);
    return (
        <>
            <SyncStatusCard condition={condition} />
            <RowGroup>
                <ListRow icon="time-outline" title="Last sync" value={lastSyncText} />
                <ListRow
                    icon="cloud-upload-outline"
                    title="Still to send"
                    value={pendingCount > 0 ? formatCount(pendingCount, "change") : "Nothing"}
                />
            </RowGroup>
            {rejectedCount > 0 && <RejectedChangesSection rejectedCount={rejectedCount} />}
        </>
    );
}

/** The account screen of a signed-in reader. */
export function AccountDetails({ email, status }: { email: string; status: SyncStatus }): ReactNode {
    const openSheet = useOpenSheet();
    const showToast = useShowToast();
    const deleteAccount = useDeleteAccount();

    function confirmDeletion(): void {
        const reportDeleted = (): void => showToast({ message: "Account deleted. Your library is still here." });
        const localLibraryText =
            status.phase === "synced"
                ? "The library on this device stays as it is."
                : "This device keeps what it has, but it isn't up to date: anything it hasn't received yet may be lost.";
        openSheet(
            <ConfirmSheet
                title="Delete your account?"
                message={`This permanently deletes the account for ${email} and everything stored in it, and ends sync on all your devices. ${localLibraryText}`}
                confirmLabel="Delete my account"
                isDestructive
                onConfirm={() => deleteAccount.run(undefined, reportDeleted)}
            />,
        );
    }

    return (
        <ScrollBody>
            {status.progress ? (
                <SyncStatusCard condition="syncing" progress={status.progress} />
            ) : (
                <SyncSummary status={status} />
            )}
            <Section title="Account">
                <RowGroup>
                    <ListRow icon="mail-outline" title={email} />
                    <ListRow icon="log-out-outline" title="Sign out" onPress={() => openSheet(<SignOutSheet />)} />
                    <ListRow
                        icon="trash-outline"
                        title={deleteAccount.isPending ? "Deleting account…" : "Delete account"}
                        isDestructive
                        onPress={deleteAccount.isPending ? undefined : confirmDeletion}
                    />
                </RowGroup>
            </Section>
        </ScrollBody>
    );
}
