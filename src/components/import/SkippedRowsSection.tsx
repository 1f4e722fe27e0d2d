import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { SkippedRow, SkipReason } from "@/importers/import-file";
import type { ImportSummary } from "@/importers/import-summary";
import { groupByKey } from "@/utils/collections";
import { formatCount, formatNumber } from "@/utils/number-format";

import { type RowDescription, RowListSheet } from "./RowListSheet";
import { SKIP_REASON_LABELS } from "./skip-reason-labels";
import { SOURCE_GUIDES } from "./source-guides";

const UNKNOWN_TITLE = "Unknown book";

function formatRowNumber({ rowNumber }: SkippedRow): string {
    return `Row ${formatNumber(rowNumber)}`;
}

function describeEachRow(rows: readonly SkippedRow[]): RowDescription[] {
    return rows.map((row) => ({ title: row.title || UNKNOWN_TITLE, value: formatRowNumber(row) }));
}

// A reader cannot look an entry up by its number, so entries are counted per book.
function describeEachBook(rows: readonly SkippedRow[]): RowDescription[] {
    return [...groupByKey(rows, (row) => row.title)].map(([title, entries]) => ({
        title: title || UNKNOWN_TITLE,
        value: formatCount(entries.length, "entry", "entries"),
    }));
}

/** The skipped rows, grouped by reason. Renders nothing when there are none. */
export function SkippedRowsSection({ summary }: { summary: ImportSummary }): ReactNode {
    const openSheet = useOpenSheet();
    const [rowNoun, pluralRowNoun] = SOURCE_GUIDES[summary.source].rowNouns;
    const hasRowNumbers = rowNoun === "row";
    if (summary.skippedRows.length === 0) {
        return null;
    }

    const showRows = (reason: SkipReason, rows: SkippedRow[]): void =>
        openSheet(
            <RowListSheet
                {...SKIP_REASON_LABELS[reason]}
                rows={hasRowNumbers ? describeEachRow(rows) : describeEachBook(rows)}
            />,
        );

    const formatGroupSize = (rows: SkippedRow[]): string =>
        hasRowNumbers && rows.length === 1
            ? rows.map(formatRowNumber).join()
            : formatCount(rows.length, rowNoun, pluralRowNoun);

    return (
        <Section title={`Skipped ${pluralRowNoun}`}>
            <RowGroup>
                {[...groupByKey(summary.skippedRows, (row) => row.reason)].map(([reason, rows]) => (
                    <ListRow
                        key={reason}
                        title={SKIP_REASON_LABELS[reason].title}
                        value={formatGroupSize(rows)}
                        onPress={() => showRows(reason, rows)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
