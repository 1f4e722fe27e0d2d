import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useOpenSheet } from "@/context/sheet-context";
import type { ImportSummary } from "@/importers/import-summary";
import type { OmittedField, OptionalField } from "@/importers/plan/validate-candidates";
import { groupByKey } from "@/utils/collections";
import { formatCount, formatNumber } from "@/utils/number-format";

import { RowListSheet } from "./RowListSheet";
import { SOURCE_GUIDES } from "./source-guides";

const FIELD_LABELS: Record<OptionalField, string> = {
    authors: "Author",
    narrators: "Narrator",
    genres: "Genre",
    moods: "Mood",
    pageCount: "Page count",
    runtimeMinutes: "Runtime",
    publicationYear: "Publication year",
    asin: "ASIN",
    coverUrl: "Cover link",
    seriesName: "Series",
    publisher: "Publisher",
    rating: "Rating",
    narrationRating: "Narration rating",
    review: "Review",
    comment: "Note on a highlight",
    location: "Highlight location",
};

/** The values that could not be stored, grouped by field. Renders nothing when there are none. */
export function OmittedFieldsSection({ summary }: { summary: ImportSummary }): ReactNode {
    const openSheet = useOpenSheet();
    const [rowNoun, pluralRowNoun] = SOURCE_GUIDES[summary.source].rowNouns;
    if (summary.omittedFields.length === 0) {
        return null;
    }

    const showRows = (field: OptionalField, rows: OmittedField[]): void =>
        openSheet(
            <RowListSheet
                title={`${FIELD_LABELS[field]} left out`}
                explanation="This detail is too long, out of range or unreadable, so these books come without it. You can add it yourself afterwards."
                rows={rows.map(({ title, rowNumber }) => ({
                    title,
                    value: rowNoun === "row" ? `Row ${formatNumber(rowNumber)}` : undefined,
                }))}
            />,
        );

    return (
        <Section title="Details left out">
            <RowGroup>
                {[...groupByKey(summary.omittedFields, (row) => row.field)].map(([field, rows]) => (
                    <ListRow
                        key={field}
                        title={FIELD_LABELS[field]}
                        value={formatCount(rows.length, rowNoun, pluralRowNoun)}
                        onPress={() => showRows(field, rows)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
