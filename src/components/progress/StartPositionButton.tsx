import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useCloseSheet } from "@/context/sheet-context";
import { useSaveRead } from "@/hooks/progress/use-read-actions";
import type { Read } from "@/models/read";
import { playHaptic } from "@/services/haptics";

/** Saves `position` as the `startPos` of `read`, which logs no Session. Disabled while `position` is null. */
export function StartPositionButton({ read, position }: { read: Read; position: number | null }): ReactNode {
    const closeSheet = useCloseSheet();
    const saveRead = useSaveRead();

    function saveStartPosition(): void {
        const fields = { ...read, startPos: position ?? read.startPos };
        saveRead.run({ bookId: read.bookId, readId: read.id, fields }, () => {
            playHaptic();
            closeSheet();
        });
    }

    return (
        <Button
            label="Start counting from here instead"
            variant="plain"
            isDisabled={position === null}
            onPress={saveStartPosition}
        />
    );
}
