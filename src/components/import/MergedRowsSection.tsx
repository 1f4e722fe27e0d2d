import type { ReactNode } from "react";

import { TextButton } from "@/components/controls/TextButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { MergedRow } from "@/importers/plan/match-candidates";
import { groupByKey } from "@/utils/collections";
import { formatNumber } from "@/utils/number-format";

import { type RowDescription, RowListSheet } from "./RowListSheet";

const VISIBLE_ROW_COUNT = 3;

function describeMergedRow({ title, libraryTitle }: MergedRow): RowDescription {
    if (libraryTitle === null) {
        return { title, subtitle: "Listed more than once in this file" };
    }
    return { title, subtitle: libraryTitle === title ? "Already in your library" : `Joins “${libraryTitle}”` };
}

/** Describes `mergedRows`. Rows with the same description become one, with their count. */
function describeMergedRows(mergedRows: readonly MergedRow[]): RowDescription[] {
    const groups = groupByKey(mergedRows.map(describeMergedRow), ({ title, subtitle }) => `${title}\n${subtitle}`);
    return [...groups.values()].flatMap((rows) => {
        const value = rows.length > 1 ? `${formatNumber(rows.length)} merged` : undefined;
        return rows[0] ? { ...rows[0], value } : [];
    });
}

/** The rows that join an existing book or another row. Renders nothing when there are none. */
export function MergedRowsSection({ mergedRows }: { mergedRows: readonly MergedRow[] }): ReactNode {
    const openSheet = useOpenSheet();
    if (mergedRows.length === 0) {
        return null;
    }

    const descriptions = describeMergedRows(mergedRows);
    const showAllRows = (): void =>
        openSheet(
            <RowListSheet
                title="Merged books"
                explanation="Merging fills in empty details and adds new reads. It never overwrites what you’ve entered."
                rows={descriptions}
            />,
        );

    return (
        <Section
            title="Merged books"
            action={
                descriptions.length > VISIBLE_ROW_COUNT && (
                    <TextButton label={`See all ${formatNumber(descriptions.length)}`} onPress={showAllRows} />
                )
            }
        >
            <RowGroup>
                {descriptions.slice(0, VISIBLE_ROW_COUNT).map((description, index) => (
                    <ListRow key={index} {...description} />
                ))}
            </RowGroup>
        </Section>
    );
}
