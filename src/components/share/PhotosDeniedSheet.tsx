import type { ReactNode } from "react";

import { OpenSettingsButton } from "@/components/controls/OpenSettingsButton";
import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";

/** Explains a denied Photos permission, and offers the share sheet, which needs none. */
export function PhotosDeniedSheet({ onShare }: { onShare: () => void }): ReactNode {
    const closeSheet = useCloseSheet();

    function handleShare(): void {
        closeSheet();
        onShare();
    }

    return (
        <Sheet
            title="Deckle can't add to Photos"
            footer={
                <>
                    <Button label="Share instead" icon="share-outline" onPress={handleShare} />
                    <OpenSettingsButton />
                </>
            }
        >
            <AppText color="textMuted">
                You can still send this card to any app. To save it, allow Deckle to add photos in Settings.
            </AppText>
        </Sheet>
    );
}
