import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";

import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
}

/** Asks a question, and calls `onConfirm` only when the reader agrees. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
    const { title, message, confirmLabel, cancelLabel = "Cancel", isDestructive, onConfirm } = props;
    const closeSheet = useCloseSheet();

    function handleConfirm(): void {
        closeSheet();
        onConfirm();
    }

    return (
        <Sheet
            title={title}
            footer={
                <>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? "danger" : "primary"}
                        onPress={handleConfirm}
                    />
                    <Button label={cancelLabel} variant="plain" onPress={closeSheet} />
                </>
            }
        >
            <AppText color="textMuted">{message}</AppText>
        </Sheet>
    );
}
