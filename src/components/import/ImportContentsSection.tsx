import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import type { ImportSummary } from "@/importers/import-summary";
import type { ImportResult } from "@/importers/importer";
import { formatNumber } from "@/utils/number-format";

interface ImportContentsSectionProps {
    title: string;
    summary: ImportSummary & Partial<ImportResult>;
}

interface CountRow {
    icon: IconName;
    title: string;
    subtitle?: string;
    count: number;
}

/** Counts what comes with the books, and the values that could not be read. Renders nothing when all are 0. */
export function ImportContentsSection({ title, summary }: ImportContentsSectionProps): ReactNode {
    const countRows: CountRow[] = [
        { icon: "checkmark-circle-outline", title: "Finished reads", count: summary.finishedReadCount },
        { icon: "calendar-outline", title: "Reading sessions", count: summary.sessionCount },
        { icon: "chatbox-ellipses-outline", title: "Highlights", count: summary.highlightCount },
        { icon: "create-outline", title: "Notes", count: summary.noteCount },
        { icon: "library-outline", title: "New shelves", count: summary.shelfCount },
        { icon: "image-outline", title: "Covers", count: summary.coverCount ?? 0 },
        {
            icon: "alert-circle-outline",
            title: "Dates or numbers left empty",
            subtitle: `Deckle couldn’t read values such as “${summary.unreadableCells[0]?.slice(0, 40)}”.`,
            count: summary.unreadableCells.length,
        },
        {
            icon: "alert-circle-outline",
            title: "Covers left out",
            subtitle: "Their pictures are damaged.",
            count: summary.unreadableCoverCount ?? 0,
        },
    ];
    const visibleRows = countRows.filter((row) => row.count > 0);
    if (visibleRows.length === 0) {
        return null;
    }

    return (
        <Section title={title}>
            <RowGroup>
                {visibleRows.map(({ count, ...row }) => (
                    <ListRow key={row.title} {...row} value={formatNumber(count)} />
                ))}
            </RowGroup>
        </Section>
    );
}
