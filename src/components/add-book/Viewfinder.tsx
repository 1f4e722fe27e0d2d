import { useIsFocused } from "@react-navigation/native";
import { type BarcodeSettings, CameraView } from "expo-camera";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { useAnnouncement } from "@/components/form/use-announcement";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { AppText } from "@/components/ui/AppText";
import { useBarcodeHandler } from "@/hooks/add-book/use-barcode-handler";
import { RADII, SPACING } from "@/styles/layout";
import { VIEWFINDER_COLORS } from "@/styles/viewfinder-colors";

interface ViewfinderProps {
    onIsbn: (isbn13: string) => void;
    onTypeIsbn: () => void;
    onCameraError: () => void;
}

// An ISBN is always EAN-13. The other retail formats are detected only to tell the reader that they are not one.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ["ean13", "ean8", "upc_a", "upc_e"] };
const NON_ISBN_HINT = "That barcode isn't an ISBN. Look for one starting 978 or 979, or inside the front cover.";

const styles = StyleSheet.create({
    preview: { flex: 1, backgroundColor: VIEWFINDER_COLORS.background },
    scrim: { flex: 1, backgroundColor: VIEWFINDER_COLORS.scrim },
    targetRow: { flexDirection: "row", zIndex: 1 },
    target: { width: "78%", maxWidth: 360, aspectRatio: 1.8, zIndex: 1 },
    outline: {
        position: "absolute",
        inset: -SPACING.xs,
        borderWidth: SPACING.xs + 1,
        borderRadius: RADII.control,
        borderColor: VIEWFINDER_COLORS.outline,
    },
    actions: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.xs },
    mainAction: { flex: 1 },
});

/** The live camera with its target frame, hint and torch. The camera runs only while the screen is focused. */
export function Viewfinder({ onIsbn, onTypeIsbn, onCameraError }: ViewfinderProps): ReactNode {
    const isFocused = useIsFocused();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const { handleBarcode, hasNonIsbnBarcode } = useBarcodeHandler(onIsbn);
    useAnnouncement(hasNonIsbnBarcode ? NON_ISBN_HINT : undefined);

    return (
        <>
            <View style={styles.preview}>
                {isFocused && (
                    <CameraView
                        accessible
                        accessibilityLabel="Viewfinder"
                        enableTorch={isTorchOn}
                        barcodeScannerSettings={SCANNER_SETTINGS}
                        onBarcodeScanned={handleBarcode}
                        onMountError={onCameraError}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <View style={styles.scrim} />
                <View style={styles.targetRow}>
                    <View style={styles.scrim} />
                    <View style={styles.target}>
                        <View style={styles.outline} />
                    </View>
                    <View style={styles.scrim} />
                </View>
                <View style={styles.scrim} />
            </View>
            <ActionFooter>
                <AppText color={hasNonIsbnBarcode ? "danger" : "textMuted"} isCentered>
                    {hasNonIsbnBarcode ? NON_ISBN_HINT : "Point at the barcode on the back cover."}
                </AppText>
                <View style={styles.actions}>
                    <Button
                        variant="secondary"
                        icon="keypad-outline"
                        label="Type ISBN"
                        onPress={onTypeIsbn}
                        style={styles.mainAction}
                    />
                    <IconButton
                        isFilled
                        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
                        label={isTorchOn ? "Turn the light off" : "Turn the light on"}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </ActionFooter>
        </>
    );
}
