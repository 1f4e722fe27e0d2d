import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { useDiscardGuard } from "@/components/sheet/use-discard-guard";
import { Screen } from "@/components/ui/Screen";
import type { QuoteCaptureState } from "@/hooks/quote-capture/use-quote-capture";

import { CaptureProblemNotice } from "./CaptureProblemNotice";
import { LinePicker } from "./LinePicker";
import { QuoteCamera } from "./QuoteCamera";
import { RecognitionProgress } from "./RecognitionProgress";

/** The screen of each capture step before the editor. */
export function QuoteCapture({ capture }: { capture: QuoteCaptureState }): ReactNode {
    const { step, keptLines, keepLines, openCamera, openEditor } = capture;
    useDiscardGuard(keptLines.length > 0);

    return (
        <Screen
            title="Scan a quote"
            headerRight={
                step.name === "lines" && <IconButton icon="camera-outline" label="Retake" onPress={openCamera} />
            }
        >
            {step.name === "camera" && (
                <QuoteCamera isNextPage={keptLines.length > 0} onPhoto={capture.recognizePhoto} onType={openEditor} />
            )}
            {step.name === "recognizing" && <RecognitionProgress photo={step.photo} />}
            {step.name === "problem" && (
                <CaptureProblemNotice problem={step.problem} onRetry={openCamera} onType={openEditor} />
            )}
            {step.name === "lines" && (
                <LinePicker
                    lines={step.lines}
                    earlierLines={keptLines}
                    onDone={(lines) => {
                        keepLines(lines);
                        openEditor();
                    }}
                    onAddPage={(lines) => {
                        keepLines(lines);
                        openCamera();
                    }}
                />
            )}
        </Screen>
    );
}
