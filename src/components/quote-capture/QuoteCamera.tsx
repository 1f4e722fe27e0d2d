import { CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { useCameraAccess } from "@/hooks/camera/use-camera-access";
import { useAction } from "@/hooks/library/use-action";
import { type Photo, pickPhoto } from "@/services/photo-picker";
import { SPACING } from "@/styles/layout";

import { CameraControls } from "./CameraControls";
import { CaptureFrame } from "./CaptureFrame";
import { CaptureProblemNotice } from "./CaptureProblemNotice";

interface QuoteCameraProps {
    /** True when lines of an earlier page have been kept. */
    isNextPage: boolean;
    onPhoto: (photo: Photo) => Promise<void>;
    onType: () => void;
}

// iOS defaults to a 1080p video preset, too coarse for a page of small print. Android defaults to its largest size.
const PICTURE_SIZE = Platform.OS === "ios" ? "Photo" : undefined;

const styles = StyleSheet.create({ torchButton: { position: "absolute", top: SPACING.md, right: SPACING.md } });

/** Gets a photo of a page from the camera or the photo library. */
export function QuoteCamera({ isNextPage, onPhoto, onType }: QuoteCameraProps): ReactNode {
    const cameraRef = useRef<CameraView>(null);
    const cameraAccess = useCameraAccess();
    const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");
    const [isTorchOn, setIsTorchOn] = useState(false);

    const takePhoto = useAction(async () => {
        const photo = await cameraRef.current?.takePictureAsync({ shutterSound: false });
        if (photo) {
            await onPhoto(photo);
        }
    }, "Couldn't take the photo. Try again.");

    const choosePhoto = useAction(async () => {
        const result = await pickPhoto("library");
        if (result.status === "picked") {
            await onPhoto(result.photo);
        }
    }, "Couldn't open that photo.");

    if (cameraAccess === "denied" || cameraStatus === "failed") {
        const problem = cameraAccess === "denied" ? "permissionDenied" : "cameraUnavailable";
        return <CaptureProblemNotice problem={problem} onRetry={choosePhoto.run} onType={onType} />;
    }
    return (
        <>
            <CaptureFrame caption={isNextPage ? "Lines kept. Now the next page" : "Fill the frame with the passage"}>
                {cameraAccess === "granted" && (
                    <CameraView
                        ref={cameraRef}
                        facing="back"
                        pictureSize={PICTURE_SIZE}
                        enableTorch={isTorchOn}
                        onCameraReady={() => setCameraStatus("ready")}
                        onMountError={() => setCameraStatus("failed")}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <View style={styles.torchButton}>
                    <IconButton
                        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
                        label={isTorchOn ? "Turn the light off" : "Turn the light on"}
                        isFilled
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </CaptureFrame>
            <CameraControls
                isShutterDisabled={cameraStatus !== "ready" || takePhoto.isPending}
                onTakePhoto={takePhoto.run}
                onChoosePhoto={choosePhoto.run}
                onType={onType}
            />
        </>
    );
}
