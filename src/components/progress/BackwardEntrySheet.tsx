import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { PositionField } from "@/components/form/PositionField";
import { Sheet } from "@/components/sheet/Sheet";
import { AppText } from "@/components/ui/AppText";
import { useCloseSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { formatPosition, type PositionUnit } from "@/models/position";
import { parsePositionText, toPositionText } from "@/models/position-text";
import type { Session } from "@/models/session";
import { formatShortDate } from "@/utils/date-format";
import { formatCount } from "@/utils/number-format";

interface BackwardEntrySheetProps {
    /** The Sessions just before the new entry that ended past `position`, oldest first. */
    conflictingSessions: Session[];
    position: number;
    unit: PositionUnit;
    /** Receives the corrected Sessions; none when the reader went back. */
    onResolve: (corrections: Session[]) => void;
}

/** Asks whether a position below the previous one fixes a typo or means that the reader went back. */
export function BackwardEntrySheet({
    conflictingSessions,
    position,
    unit,
    onResolve,
}: BackwardEntrySheetProps): ReactNode {
    const today = useToday();
    const closeSheet = useCloseSheet();
    const [text, setText] = useState(toPositionText(position, unit));
    const [error, setError] = useState<string>();
    const lastSession = conflictingSessions.at(-1) as Session;
    const otherCount = conflictingSessions.length - 1;

    function resolveEntry(corrections: Session[]): void {
        closeSheet();
        onResolve(corrections);
    }

    function handleFix(): void {
        const toPos = parsePositionText(text, unit, position).value;
        if (toPos === null) {
            setError(`Enter ${formatPosition(position, unit)} or earlier.`);
            return;
        }
        resolveEntry(conflictingSessions.map((session) => ({ ...session, toPos })));
    }

    return (
        <Sheet
            title="That's before your last entry"
            footer={
                <>
                    <Button label="Fix that entry" onPress={handleFix} />
                    <Button label="I went back" variant="secondary" onPress={() => resolveEntry([])} />
                </>
            }
        >
            <AppText color="textMuted">
                {`On ${formatShortDate(lastSession.date, today)} you logged ${formatPosition(lastSession.toPos, unit)}. If that was a slip, fix it so that nothing is counted twice.`}
            </AppText>
            <PositionField
                label={unit === "pages" ? "It should have been page" : "It should have been"}
                hint={
                    otherCount > 0
                        ? `This also fixes ${formatCount(otherCount, "entry", "entries")} before it.`
                        : undefined
                }
                unit={unit}
                value={text}
                error={error}
                onChange={setText}
            />
        </Sheet>
    );
}
