import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { MergedRow } from "@/importers/plan/match-candidates";
import { formatNumber } from "@/utils/number-format";

import { type RowDescription, RowListSheet } from "./RowListSheet";

const VISIBLE_ROW_COUNT = 3;

function describeMergedRow({ title, libraryTitle }: MergedRow): RowDescription {
    if (libraryTitle === null) {
        return { title, subtitle: "Listed more than once in this file" };
    }
    return { title, subtitle: libraryTitle === title ? "Already in your library" : `Joins “${libraryTitle}”` };
}

/** The rows that join an existing book or another row. Renders nothing when there are none. */
export function MergedRowsSection({ mergedRows }: { mergedRows: readonly MergedRow[] }): ReactNode {
    const openSheet = useOpenSheet();
    if (mergedRows.length === 0) {
        return null;
    }

    const showAllRows = (): void =>
        openSheet(
            <RowListSheet
                title="Merged books"
                explanation="Merging fills in empty details and adds new reads. It never overwrites what you’ve entered."
                rows={mergedRows.map(describeMergedRow)}
            />,
        );

    return (
        <Section
            title="Merged books"
            action={
                mergedRows.length > VISIBLE_ROW_COUNT && (
                    <TextButton label={`See all ${formatNumber(mergedRows.length)}`} onPress={showAllRows} />
                )
            }
        >
            <RowGroup>
                {mergedRows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
                    <ListRow key={row.rowNumber} {...describeMergedRow(row)} />
                ))}
            </RowGroup>
        </Section>
    );
}
