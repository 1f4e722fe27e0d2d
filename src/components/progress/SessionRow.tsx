import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import { formatAmount, formatPosition, type PositionUnit } from "@/models/position";
import type { Session } from "@/models/session";
import { formatRelativeDate } from "@/utils/date-format";
import { formatDuration } from "@/utils/number-format";

import { LogProgressSheet } from "./LogProgressSheet";

interface SessionRowProps {
    session: Session;
    unit: PositionUnit;
    /** For a list of one day's Sessions. */
    isDateHidden?: boolean;
}

/** One Session, which opens for editing when pressed. */
export function SessionRow({ session, unit, isDateHidden }: SessionRowProps): ReactNode {
    const today = useToday();
    const openSheet = useOpenSheet();
    const { date, fromPos, toPos, minutes } = session;
    const destination = `${toPos < fromPos ? "Back to" : "To"} ${formatPosition(toPos, unit)}`;
    const timeSpent = minutes ? `${formatDuration(minutes)} spent` : undefined;

    return (
        <ListRow
            title={isDateHidden ? destination : formatRelativeDate(date, today)}
            titleVariant="bodyStrong"
            subtitle={isDateHidden ? timeSpent : [destination, timeSpent].filter(Boolean).join(" · ")}
            value={toPos > fromPos ? formatAmount(toPos - fromPos, unit) : undefined}
            onPress={() => openSheet(<LogProgressSheet bookId={session.bookId} session={session} />)}
        />
    );
}
