import { Progress, ProgressFilledTrack } from "@gluestack-ui/themed";
import type { ReactNode } from "react";

/** A horizontal bar filled to `percent`, from 0 to 100. */
export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactNode {
    return (
        <Progress value={percent} aria-label={label} aria-orientation={undefined} tabIndex={undefined}>
            <ProgressFilledTrack />
        </Progress>
    );
}
