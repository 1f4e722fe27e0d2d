import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/controls/Button";
import { ChoiceCard } from "@/components/controls/ChoiceCard";
import { Sheet } from "@/components/sheet/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { useSignOut } from "@/hooks/account/use-account";
import { useUnsyncedCounts } from "@/hooks/account/use-unsynced-changes";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { RADII, SPACING } from "@/styles/layout";
import type { LocalLibraryAction } from "@/sync/account-store";
import { formatCount } from "@/utils/number-format";

const useStyles = createStylesHook((colors) => ({
    warning: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.dangerMuted },
    choices: { gap: SPACING.md },
}));

/** Warns about unsynced changes, and asks whether the library stays on this device. */
export function SignOutSheet(): ReactNode {
    const styles = useStyles();
    const closeSheet = useCloseSheet();
    const showToast = useShowToast();
    const signOut = useSignOut();
    const { data: counts, isPending: areCountsLoading } = useUnsyncedCounts();
    const [libraryAction, setLibraryAction] = useState<LocalLibraryAction>("keep");
    const isRemoving = libraryAction === "remove";
    const unsyncedCount = counts ? counts.pendingCount + counts.rejectedCount : 0;

    function handleSignOut(): void {
        signOut.run(libraryAction, () => {
            closeSheet();
            showToast({ message: isRemoving ? "Signed out and removed from this device" : "Signed out" });
        });
    }

    return (
        <Sheet
            title="Sign out?"
            footer={
                <>
                    <Button
                        label={isRemoving ? "Sign out and remove" : "Sign out and keep"}
                        variant={isRemoving ? "danger" : "primary"}
                        isDisabled={areCountsLoading}
                        isBusy={signOut.isPending}
                        onPress={handleSignOut}
                    />
                    <Button label="Cancel" variant="plain" onPress={closeSheet} />
                </>
            }
        >
            {unsyncedCount > 0 && (
                <View role="alert" style={styles.warning}>
                    <AppText variant="bodyStrong" color="danger">
                        {`${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced`}
                    </AppText>
                    <AppText variant="secondary" color="danger">
                        {isRemoving
                            ? "Anything unsynced will be lost for good."
                            : "Anything unsynced stays on this device until you sign in again."}
                    </AppText>
                </View>
            )}
            <View role="radiogroup" aria-label="Your library on this device" style={styles.choices}>
                <ChoiceCard
                    icon="library-outline"
                    title="Keep my library here"
                    subtitle="Carry on using it, without sync."
                    isSelected={!isRemoving}
                    onPress={() => setLibraryAction("keep")}
                />
                <ChoiceCard
                    icon="trash-outline"
                    title="Remove it from this device"
                    subtitle="Best on a shared computer. Your account keeps everything that has synced."
                    isSelected={isRemoving}
                    onPress={() => setLibraryAction("remove")}
                />
            </View>
        </Sheet>
    );
}
