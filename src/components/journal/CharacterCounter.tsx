import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { formatNumber } from "@/utils/number-format";

/** Shows `length` against `maxLength`, and by how much it is over. */
export function CharacterCounter({ length, maxLength }: { length: number; maxLength: number }): ReactNode {
    const isTooLong = length > maxLength;
    return (
        <AppText variant={isTooLong ? "secondaryStrong" : "secondary"} color={isTooLong ? "danger" : "textMuted"}>
            {`${formatNumber(length)} / ${formatNumber(maxLength)}`}
            {isTooLong && ` · ${formatNumber(length - maxLength)} over`}
        </AppText>
    );
}
