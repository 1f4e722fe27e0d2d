import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { navigateBack } from "@/components/ui/navigate-back";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useOpenSheet } from "@/context/sheet-context";
import type { LocalLibraryAction } from "@/sync/account-store";

interface OtherLibraryStepProps {
    email: string;
    isSigningIn: boolean;
    onChoose: (libraryAction: LocalLibraryAction) => void;
}

/** Asks before a library that last synced with another account, or a deleted one, is uploaded to `email`. */
export function OtherLibraryStep({ email, isSigningIn, onChoose }: OtherLibraryStepProps): ReactNode {
    const openSheet = useOpenSheet();

    function confirmRemoval(): void {
        openSheet(
            <ConfirmSheet
                title="Remove this library?"
                message="Its books, notes and covers will be removed from this device. Anything that isn't in another account or a backup file will be gone for good."
                confirmLabel="Remove and sign in"
                isDestructive
                onConfirm={() => onChoose("remove")}
            />,
        );
    }

    return (
        <ScrollBody>
            <EmptyState
                icon="library-outline"
                title="Bring this library along?"
                message={`The library on this device last synced with a different account, or one that was deleted. Nothing has been sent to ${email} yet.`}
            >
                <Button label="Add it to this account" isDisabled={isSigningIn} onPress={() => onChoose("keep")} />
                <Button
                    label="Remove it from this device"
                    variant="danger"
                    isDisabled={isSigningIn}
                    onPress={confirmRemoval}
                />
                <Button label="Don't sign in" variant="plain" onPress={navigateBack} />
            </EmptyState>
        </ScrollBody>
    );
}
