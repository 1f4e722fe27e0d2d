import type { ReactNode } from "react";

import { useCloseSheet, useOpenSheet } from "@/context/sheet-context";

import { DiscardSheet } from "./DiscardSheet";
import { Sheet, type SheetProps } from "./Sheet";

/** A Sheet that asks before it is dismissed while `hasUnsavedInput` is true. */
export function FormSheet({ hasUnsavedInput, ...props }: SheetProps & { hasUnsavedInput: boolean }): ReactNode {
    const openSheet = useOpenSheet();
    const closeSheet = useCloseSheet();
    const confirmDiscard = (): void => openSheet(<DiscardSheet onDiscard={closeSheet} />);

    return <Sheet {...props} onDismiss={hasUnsavedInput ? confirmDiscard : closeSheet} />;
}
