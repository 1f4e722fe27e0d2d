import { CameraView, useCameraPermissions } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { useAction } from "@/hooks/library/use-action";
import { type Photo, pickPhoto } from "@/services/photo-picker";
import { SPACING } from "@/styles/layout";

import { CameraControls } from "./CameraControls";
import { CaptureProblemNotice } from "./CaptureProblemNotice";
import { Viewfinder } from "./Viewfinder";

interface QuoteCameraProps {
    onPhoto: (photo: Photo) => Promise<void>;
    onType: () => void;
}

const styles = StyleSheet.create({ torchButton: { position: "absolute", top: SPACING.md, right: SPACING.md } });

/** Gets a photo of a page from the camera or the photo library. */
export function QuoteCamera({ onPhoto, onType }: QuoteCameraProps): ReactNode {
    const cameraRef = useRef<CameraView>(null);
    const [permission, , refreshPermission] = useCameraPermissions({ request: true });
    const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");
    const [isTorchOn, setIsTorchOn] = useState(false);
    const isDenied = permission?.granted === false;

    // The reader may come back from Settings with the permission granted.
    useEffect(() => {
        const subscription = AppState.addEventListener("change", (appState) => {
            if (isDenied && appState === "active") {
                void refreshPermission();
            }
        });
        return () => subscription.remove();
    }, [isDenied, refreshPermission]);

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

    if (isDenied || cameraStatus === "failed") {
        const problem = isDenied ? "permissionDenied" : "cameraUnavailable";
        return <CaptureProblemNotice problem={problem} onRetry={choosePhoto.run} onType={onType} />;
    }
    return (
        <>
            <Viewfinder caption="Fill the frame with the passage">
                {permission?.granted && (
                    <CameraView
                        ref={cameraRef}
                        facing="back"
                        enableTorch={isTorchOn}
                        onCameraReady={() => setCameraStatus("ready")}
                        onMountError={() => setCameraStatus("failed")}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                <View style={styles.torchButton}>
                    <IconButton
                        icon={isTorchOn ? "flash" : "flash-off-outline"}
                        label={isTorchOn ? "Turn the light off" : "Turn the light on"}
                        isFilled
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </Viewfinder>
            <CameraControls
                isShutterDisabled={cameraStatus !== "ready" || takePhoto.isPending}
                onTakePhoto={takePhoto.run}
                onChoosePhoto={choosePhoto.run}
                onType={onType}
            />
        </>
    );
}
