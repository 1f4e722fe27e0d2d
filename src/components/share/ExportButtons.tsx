import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { useOpenSheet } from "@/context/sheet-context";
import { useShowToast } from "@/context/toast-context";
import { type CardExport, type ExportResult, useExportCard } from "@/hooks/share/use-export-card";
import { playHaptic } from "@/services/haptics";
import { HAS_PHOTO_LIBRARY } from "@/services/photo-library";
import { FOOTER_BUTTON_MAX_WIDTH, SPACING } from "@/styles/layout";

import { PhotosDeniedSheet } from "./PhotosDeniedSheet";

const SAVED_MESSAGE = HAS_PHOTO_LIBRARY ? "Saved to Photos" : "Image downloaded";

const styles = StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm },
    saveButton: { flex: 1, maxWidth: FOOTER_BUTTON_MAX_WIDTH },
});

/** Saves the card or opens the system share sheet with it. Both copy the caption. */
export function ExportButtons({ isDisabled, ...cardExport }: CardExport & { isDisabled: boolean }): ReactNode {
    const openSheet = useOpenSheet();
    const showToast = useShowToast();
    const exportCard = useExportCard(cardExport);

    function shareCard(): void {
        exportCard.run("shareSheet", ({ isCaptionCopied }) => {
            if (isCaptionCopied) {
                showToast({ message: "Caption copied" });
            }
        });
    }

    function reportSave({ outcome, isCaptionCopied }: ExportResult): void {
        if (outcome === "denied") {
            openSheet(<PhotosDeniedSheet onShare={shareCard} />);
            return;
        }
        playHaptic();
        showToast({ message: isCaptionCopied ? `${SAVED_MESSAGE}. Caption copied.` : SAVED_MESSAGE });
    }

    return (
        <View style={styles.row}>
            <Button
                label={cardExport.caption.trim() === "" ? "Save image" : "Save and copy caption"}
                isDisabled={isDisabled}
                isBusy={exportCard.isPending}
                style={styles.saveButton}
                onPress={() => exportCard.run("photos", reportSave)}
            />
            {HAS_PHOTO_LIBRARY && (
                <IconButton
                    icon="share-outline"
                    label="Share to another app"
                    isFilled
                    isDisabled={isDisabled || exportCard.isPending}
                    onPress={shareCard}
                />
            )}
        </View>
    );
}
