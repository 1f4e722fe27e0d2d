import type { ReactNode } from "react";

import { STATUS_ICONS } from "@/components/book/status-icons";
import { ActionSheet } from "@/components/sheet/ActionSheet";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { ImportOptions } from "@/importers/import-file";
import type { ImportSummary, StatusShelf } from "@/importers/import-summary";
import { BOOK_STATUSES, type BookStatus } from "@/models/book";
import { STATUS_LABELS } from "@/models/book-labels";
import { formatNumber } from "@/utils/number-format";

interface StatusMappingSectionProps {
    summary: ImportSummary;
    options: ImportOptions;
    onChangeOptions: (changes: Partial<ImportOptions>) => void;
}

type StatusRowProps = StatusShelf & { onSelect: (status: BookStatus) => void };

// Bounds the mounted rows when a damaged file has a different status in every row.
const MAX_SHELF_ROW_COUNT = 50;

function StatusRow({ name, bookCount, statuses, onSelect }: StatusRowProps): ReactNode {
    const openSheet = useOpenSheet();
    const actions = BOOK_STATUSES.map((status) => ({
        label: STATUS_LABELS[status],
        icon: STATUS_ICONS[status],
        isSelected: statuses.length === 1 && statuses[0] === status,
        onPress: () => onSelect(status),
    }));
    return (
        <ListRow
            title={`${name} (${formatNumber(bookCount)})`}
            value={statuses.map((status) => STATUS_LABELS[status]).join(" or ")}
            onPress={() => openSheet(<ActionSheet title={name} actions={actions} />)}
        />
    );
}

/** Chooses the status of books on user-defined status shelves, and of books for which the file gives none. */
export function StatusMappingSection({ summary, options, onChangeOptions }: StatusMappingSectionProps): ReactNode {
    const { source, statusShelves, fallbackStatusCount } = summary;
    if (statusShelves.length === 0 && fallbackStatusCount === 0) {
        return null;
    }

    const mapShelf = (name: string, status: BookStatus): void =>
        onChangeOptions({ statusByShelfName: new Map(options.statusByShelfName).set(name, status) });

    return (
        <Section title={statusShelves.length > 0 ? "Where your shelves go" : "Where your books go"}>
            <RowGroup>
                {statusShelves.slice(0, MAX_SHELF_ROW_COUNT).map((shelf) => (
                    <StatusRow key={shelf.name} {...shelf} onSelect={(status) => mapShelf(shelf.name, status)} />
                ))}
                {fallbackStatusCount > 0 && (
                    <StatusRow
                        name={source === "kindle" ? "New books" : "No status"}
                        bookCount={fallbackStatusCount}
                        statuses={[options.fallbackStatus]}
                        onSelect={(fallbackStatus) => onChangeOptions({ fallbackStatus })}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
