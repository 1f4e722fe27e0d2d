import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { countLiveRecords } from "@/models/backup-summary";
import { PALETTE_LABELS } from "@/models/settings";
import type { Backup } from "@/storage/backup/read-backup";
import { formatNumber } from "@/utils/number-format";

const RECORD_ROWS = [
    { type: "session", icon: "trending-up-outline", title: "Reading sessions" },
    { type: "shelf", icon: "library-outline", title: "Shelves" },
    { type: "reviewCopy", icon: "time-outline", title: "Review copies" },
] as const;

/** What `backup` holds besides the totals in its LibraryOverview. */
export function BackupDetailsSection({ backup }: { backup: Backup }): ReactNode {
    return (
        <Section title="Also in this backup">
            <RowGroup>
                {RECORD_ROWS.map(({ type, ...row }) => (
                    <ListRow key={type} {...row} value={formatNumber(countLiveRecords(backup.records[type]))} />
                ))}
                <ListRow icon="image-outline" title="Covers" value={formatNumber(backup.coverPaths.length)} />
                <ListRow
                    icon="color-palette-outline"
                    title="Appearance"
                    value={PALETTE_LABELS[backup.appearance.palette]}
                />
            </RowGroup>
        </Section>
    );
}
