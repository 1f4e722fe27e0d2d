import type { ReactNode } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { useAnnouncement } from "@/components/form/use-announcement";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { ProgressEntryState } from "@/hooks/progress/use-progress-entry";
import type { ReadProgress } from "@/models/book-detail";
import { computePercent, formatAmount } from "@/models/position";
import { toPositionText } from "@/models/position-text";
import { formatDuration, formatNumber } from "@/utils/number-format";

import { LargePositionInput } from "./LargePositionInput";

interface PositionEntryProps {
    progress: ReadProgress;
    entry: ProgressEntryState;
    /** The position at which this entry starts. */
    previousPosition: number;
    error?: string;
    onEditLength: () => void;
    onSubmit: () => void;
}

interface InputWording {
    caption: string;
    label: string;
    suffix: string;
    placeholderValue: number;
}

function getInputWording({ unit, length }: ReadProgress, isRelative: boolean, position: number): InputWording {
    if (isRelative && length !== null) {
        return unit === "pages"
            ? {
                  caption: "I'm now at",
                  label: "Percent",
                  suffix: "%",
                  placeholderValue: computePercent(position, length),
              }
            : {
                  caption: "I have",
                  label: "Time left",
                  suffix: "left",
                  placeholderValue: Math.max(0, length - position),
              };
    }
    const formatLength = unit === "pages" ? formatNumber : formatDuration;
    return {
        caption: unit === "pages" ? "I'm now at page" : "I'm now at",
        label: "Page number",
        suffix: length === null ? "" : `of ${formatLength(length)}`,
        placeholderValue: position,
    };
}

function describeGain({ unit, length }: ReadProgress, position: number, previousPosition: number): string {
    const amount = position > previousPosition && formatAmount(position - previousPosition, unit);
    const percent = length !== null && `${computePercent(position, length)}%`;
    // A no-break space keeps the line's height while there is nothing to say.
    return [amount, percent].filter(Boolean).join(" · ") || "\u00a0";
}

/** The position being logged, with what it adds or why it is refused. */
export function PositionEntry({
    progress,
    entry,
    previousPosition,
    error,
    onEditLength,
    onSubmit,
}: PositionEntryProps): ReactNode {
    const { unit, length } = progress;
    const { caption, label, suffix, placeholderValue } = getInputWording(progress, entry.isRelative, previousPosition);
    const position = entry.position.value ?? previousPosition;
    useAnnouncement(error);

    return (
        <>
            <View>
                <AppText variant="label" color="textMuted" isCentered>
                    {caption}
                </AppText>
                <LargePositionInput
                    key={label}
                    label={label}
                    unit={unit}
                    suffix={suffix}
                    value={entry.values.positionText}
                    placeholder={toPositionText(placeholderValue, unit)}
                    onChange={(positionText) => entry.updateValues({ positionText })}
                    onSubmit={onSubmit}
                />
                <AppText
                    role={error ? "alert" : undefined}
                    variant="secondaryStrong"
                    color={error ? "danger" : "accent"}
                    isCentered
                >
                    {error ?? describeGain(progress, position, previousPosition)}
                </AppText>
                {entry.position.isPastEnd && <TextButton label="Change the book's length" onPress={onEditLength} />}
            </View>
            {length !== null && <ProgressBar percent={computePercent(position, length)} label="Progress" />}
        </>
    );
}
