import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { VirtualList } from "@/components/list/VirtualList";
import { Sheet } from "@/components/sheet/Sheet";
import { AppText } from "@/components/ui/AppText";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";

export interface RowDescription {
    title: string;
    subtitle?: string;
    value?: string;
}

interface RowListSheetProps {
    title: string;
    explanation: string;
    rows: readonly RowDescription[];
}

const MAX_UNVIRTUALIZED_ROW_COUNT = 12;

/** Lists every merged or skipped row of one kind. */
export function RowListSheet({ title, explanation, rows }: RowListSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const isVirtualized = rows.length > MAX_UNVIRTUALIZED_ROW_COUNT;
    return (
        <Sheet
            title={title}
            isScrollable={!isVirtualized}
            footer={<Button label="OK" variant="secondary" onPress={closeSheet} />}
        >
            <AppText color="textMuted">{explanation}</AppText>
            {isVirtualized ? (
                // The rows take no focus, so a keyboard scrolls the list through its container.
                <VirtualList
                    tabIndex={0}
                    estimatedItemHeight={52}
                    items={rows}
                    renderItem={(item) => <ListRow {...item} />}
                />
            ) : (
                <RowGroup>
                    {rows.map((row, index) => (
                        <ListRow key={index} {...row} />
                    ))}
                </RowGroup>
            )}
        </Sheet>
    );
}
