import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import type { Photo } from "@/services/photo-picker";
import { SPACING } from "@/styles/layout";

import { CAMERA_CONTROLS_HEIGHT } from "./CameraControls";
import { CaptureFrame } from "./CaptureFrame";

const styles = StyleSheet.create({
    footer: { minHeight: CAMERA_CONTROLS_HEIGHT, paddingHorizontal: SPACING.xl, justifyContent: "center" },
});

/** Shows `photo` while its text is recognized. It is not cached, so no copy outlives the file. */
export function RecognitionProgress({ photo }: { photo: Photo }): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <>
            <CaptureFrame caption="Reading the page…" isBusy>
                <Image source={photo.uri} cachePolicy="none" style={StyleSheet.absoluteFill} />
            </CaptureFrame>
            <View style={[styles.footer, { marginBottom: insets.bottom }]}>
                <AppText variant="secondary" color="textMuted" isCentered>
                    The page is read on this device. Only the words are kept.
                </AppText>
            </View>
        </>
    );
}
