import { useState } from "react";

import { playHaptic } from "@/services/haptics";
import { deletePhoto, type Photo } from "@/services/photo-picker";
import { IS_TEXT_RECOGNITION_AVAILABLE, recognizeTextLines } from "@/services/text-recognizer";

export type CaptureProblem = "permissionDenied" | "cameraUnavailable" | "noText" | "recognitionFailed";

export type CaptureStep =
    | { name: "camera" | "editor" }
    | { name: "recognizing"; photo: Photo }
    | { name: "lines"; lines: string[] }
    | { name: "problem"; problem: CaptureProblem };

export interface QuoteCaptureState {
    step: CaptureStep;
    /** The lines chosen so far, from one or more pages. */
    keptLines: string[];
    /** Recognizes the text in `photo`, then deletes the photo. */
    recognizePhoto: (photo: Photo) => Promise<void>;
    /** Appends `lines` to `keptLines`. */
    keepLines: (lines: string[]) => void;
    openCamera: () => void;
    openEditor: () => void;
}

async function getRecognitionStep(photo: Photo): Promise<CaptureStep> {
    try {
        const lines = await recognizeTextLines(photo).finally(() => deletePhoto(photo.uri));
        return lines.length > 0 ? { name: "lines", lines } : { name: "problem", problem: "noText" };
    } catch (error) {
        console.warn("Text recognition failed", error);
        return { name: "problem", problem: "recognitionFailed" };
    }
}

/** Holds the steps from the camera to the editor. Without a text recognizer it starts at the editor. */
export function useQuoteCapture(): QuoteCaptureState {
    const [step, setStep] = useState<CaptureStep>({ name: IS_TEXT_RECOGNITION_AVAILABLE ? "camera" : "editor" });
    const [keptLines, setKeptLines] = useState<string[]>([]);

    // A photo can arrive after `openEditor`, and must not unmount the form.
    function setStepUnlessEditing(nextStep: CaptureStep): void {
        setStep((currentStep) => (currentStep.name === "editor" ? currentStep : nextStep));
    }

    async function recognizePhoto(photo: Photo): Promise<void> {
        playHaptic();
        setStepUnlessEditing({ name: "recognizing", photo });
        setStepUnlessEditing(await getRecognitionStep(photo));
    }

    return {
        step,
        keptLines,
        recognizePhoto,
        keepLines: (lines) => setKeptLines([...keptLines, ...lines]),
        openCamera: () => setStep({ name: "camera" }),
        openEditor: () => setStep({ name: "editor" }),
    };
}
