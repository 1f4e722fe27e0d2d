import type { ReactNode } from "react";

import { OpenSettingsButton } from "@/components/controls/OpenSettingsButton";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { ScrollBody } from "@/components/ui/ScrollBody";
import type { CaptureProblem } from "@/hooks/quote-capture/use-quote-capture";

interface CaptureProblemNoticeProps {
    problem: CaptureProblem;
    /** Gets another photo: from the camera when it works, otherwise from the photo library. */
    onRetry: () => void;
    onType: () => void;
}

const NOTICES: Record<CaptureProblem, { icon: IconName; title: string; message: string; retryLabel: string }> = {
    permissionDenied: {
        icon: "camera-outline",
        title: "Camera access is off",
        message: "You can still use a photo you already have, or type the quote.",
        retryLabel: "Choose a photo",
    },
    cameraUnavailable: {
        icon: "camera-outline",
        title: "The camera didn't start",
        message: "Another app may be using it. Use a photo you already have, or type the quote.",
        retryLabel: "Choose a photo",
    },
    noText: {
        icon: "sunny-outline",
        title: "No text found, try more light.",
        message: "Hold the page flat, and fill the frame with the passage.",
        retryLabel: "Retake",
    },
    recognitionFailed: {
        icon: "alert-circle-outline",
        title: "Couldn't read that photo",
        message: "Take another one, or type the quote.",
        retryLabel: "Retake",
    },
};

/** Says why capture stopped, and offers another photo or typing. */
export function CaptureProblemNotice({ problem, onRetry, onType }: CaptureProblemNoticeProps): ReactNode {
    const { retryLabel, ...notice } = NOTICES[problem];

    return (
        <ScrollBody>
            <EmptyState {...notice}>
                <Button label={retryLabel} onPress={onRetry} />
                <Button label="Type it" variant="secondary" onPress={onType} />
                {problem === "permissionDenied" && <OpenSettingsButton />}
            </EmptyState>
        </ScrollBody>
    );
}
