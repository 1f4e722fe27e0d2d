import type { ReactNode } from "react";

import { ToggleRow } from "@/components/controls/ToggleRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useSettings } from "@/hooks/settings/use-settings";
import type { MergeSummary } from "@/models/backup-summary";
import { PALETTE_LABELS } from "@/models/settings";
import type { Appearance } from "@/storage/backup/backup-format";
import type { RestoreOptions } from "@/storage/backup/restore-backup";

interface MergeChangesSectionProps {
    summary: MergeSummary;
    appearance: Appearance;
    options: RestoreOptions;
    onChange: (changes: Partial<RestoreOptions>) => void;
}

/** Joins each number in `text` to its noun with a no-break space. */
function keepCountsTogether(text: string): string {
    return text.replace(/(\d) /g, "$1\u00a0");
}

/** What a merge adds, updates and removes, with the switches for what it leaves out by default. */
export function MergeChangesSection({ summary, appearance, options, onChange }: MergeChangesSectionProps): ReactNode {
    const { added, updated, removed, deletedSince } = summary;
    const { theme, palette } = useSettings();

    return (
        <Section title="What will change">
            <RowGroup>
                {added === "" && updated === "" && removed === "" && deletedSince === "" && (
                    <ListRow
                        icon="checkmark-circle-outline"
                        title="Nothing new"
                        subtitle="Your library already has everything in this backup."
                    />
                )}
                {added !== "" && (
                    <ListRow icon="add-circle-outline" title="Added" subtitle={keepCountsTogether(added)} />
                )}
                {updated !== "" && (
                    <ListRow icon="create-outline" title="Updated" subtitle={keepCountsTogether(updated)} />
                )}
                {removed !== "" && (
                    <ListRow
                        icon="trash-outline"
                        title="Deleted, as in the backup"
                        subtitle={keepCountsTogether(removed)}
                        isDestructive
                    />
                )}
                {deletedSince !== "" && (
                    <ToggleRow
                        icon="arrow-undo-outline"
                        title="Bring back what I’ve deleted"
                        subtitle={keepCountsTogether(deletedSince)}
                        value={options.shouldUndelete}
                        onChange={(shouldUndelete) => onChange({ shouldUndelete })}
                    />
                )}
                {(appearance.theme !== theme || appearance.palette !== palette) && (
                    <ToggleRow
                        icon="color-palette-outline"
                        title="Use the backup’s appearance"
                        subtitle={`${PALETTE_LABELS[appearance.palette]}, ${appearance.theme} mode`}
                        value={options.shouldApplyAppearance}
                        onChange={(shouldApplyAppearance) => onChange({ shouldApplyAppearance })}
                    />
                )}
            </RowGroup>
        </Section>
    );
}
