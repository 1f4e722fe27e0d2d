import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { PositionField } from "@/components/form/PositionField";
import { Sheet } from "@/components/sheet/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";
import { parsePositionText, toPositionText } from "@/models/position-text";
import { MAX_SESSION_MINUTES } from "@/models/session";
import { formatDuration } from "@/utils/number-format";

/** Asks the reader to confirm or correct the `minutes` of a timer that ran for hours. */
export function LongTimerSheet({
    minutes,
    onConfirm,
}: {
    minutes: number;
    onConfirm: (minutes: number) => void;
}): ReactNode {
    const closeSheet = useCloseSheet();
    const [text, setText] = useState(toPositionText(minutes, "minutes"));
    const [error, setError] = useState<string>();

    function handleConfirm(): void {
        const confirmedMinutes = parsePositionText(text, "minutes", MAX_SESSION_MINUTES).value;
        if (confirmedMinutes === null) {
            setError("Enter a time of up to 24 hours.");
            return;
        }
        closeSheet();
        onConfirm(confirmedMinutes);
    }

    return (
        <Sheet
            title={`The timer ran for ${formatDuration(minutes)}`}
            footer={<Button label="Use this time" onPress={handleConfirm} />}
        >
            <AppText color="textMuted">If it kept going after you put the book down, change the time here.</AppText>
            <PositionField label="Time spent" unit="minutes" value={text} error={error} onChange={setText} />
        </Sheet>
    );
}
