import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useCameraAccess } from "@/hooks/camera/use-camera-access";

import { IsbnEntry } from "./IsbnEntry";
import { NoticeCard } from "@/components/ui/NoticeCard";
import { OpenSettingsButton } from "@/components/controls/OpenSettingsButton";
import { Viewfinder } from "./Viewfinder";

export interface BarcodeScannerProps {
    onIsbn: (isbn13: string) => void;
}

/** Gets an ISBN from the camera, or from the keyboard when the reader prefers it or the camera is unavailable. */
export function BarcodeScanner({ onIsbn }: BarcodeScannerProps): ReactNode {
    const cameraAccess = useCameraAccess();
    const [mode, setMode] = useState<"camera" | "keyboard" | "cameraError">("camera");

    if (cameraAccess === "pending") {
        return (
            <ScrollBody>
                <EmptyState
                    icon="barcode-outline"
                    title="Starting the camera"
                    message="It only reads the barcode. No picture is kept."
                />
            </ScrollBody>
        );
    }
    if (cameraAccess === "denied") {
        return (
            <IsbnEntry onIsbn={onIsbn}>
                <NoticeCard
                    icon="camera-outline"
                    title="Camera access is off"
                    message="Allow it in Settings to scan barcodes."
                >
                    <OpenSettingsButton />
                </NoticeCard>
            </IsbnEntry>
        );
    }
    if (mode === "camera") {
        return (
            <Viewfinder
                onIsbn={onIsbn}
                onTypeIsbn={() => setMode("keyboard")}
                onCameraError={() => setMode("cameraError")}
            />
        );
    }
    return (
        <IsbnEntry autoFocus={mode === "keyboard"} onIsbn={onIsbn}>
            {mode === "cameraError" && (
                <NoticeCard
                    icon="alert-circle-outline"
                    title="The camera didn't start"
                    message="Another app may be using it."
                />
            )}
            <Button
                variant="secondary"
                icon="camera-outline"
                label="Use the camera"
                onPress={() => setMode("camera")}
            />
        </IsbnEntry>
    );
}
