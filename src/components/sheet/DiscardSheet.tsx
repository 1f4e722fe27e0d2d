import type { ReactNode } from "react";

import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before unsaved input is discarded. */
export function DiscardSheet({ onDiscard }: { onDiscard: () => void }): ReactNode {
    return (
        <ConfirmSheet
            title="Discard your changes?"
            message="What you entered here hasn't been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            onConfirm={onDiscard}
        />
    );
}
