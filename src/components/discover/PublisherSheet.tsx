import type { ReactNode } from "react";

import { Sheet } from "@/components/sheet/Sheet";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCloseSheet } from "@/context/sheet-context";
import type { Facet } from "@/models/discover";
import { formatCount } from "@/utils/number-format";

interface PublisherSheetProps {
    publishers: Facet[];
    /** Null is every publisher. */
    value: string | null;
    onChange: (publisher: string | null) => void;
}

const ALL_PUBLISHERS_LABEL = "All presses";

/** Chooses the press whose books Discover shows. */
export function PublisherSheet({ publishers, value, onChange }: PublisherSheetProps): ReactNode {
    const closeSheet = useCloseSheet();

    const renderRow = (publisher: string | null, detail?: string): ReactNode => (
        <ListRow
            key={publisher}
            title={publisher ?? ALL_PUBLISHERS_LABEL}
            value={detail}
            accessibilityLabel={publisher === value ? `${publisher ?? ALL_PUBLISHERS_LABEL} ✓` : undefined}
            hasChevron={false}
            trailing={publisher === value && <Icon name="checkmark" color="accent" />}
            onPress={() => {
                closeSheet();
                onChange(publisher);
            }}
        />
    );

    return (
        <Sheet title="Browse by press">
            <RowGroup>
                {renderRow(null)}
                {publishers.map(({ label, bookCount }) => renderRow(label, formatCount(bookCount, "book")))}
            </RowGroup>
        </Sheet>
    );
}
