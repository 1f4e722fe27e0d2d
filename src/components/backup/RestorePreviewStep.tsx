import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { TextButton } from "@/components/controls/TextButton";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useOpenSheet } from "@/context/sheet-context";
import { useRestoreBackup } from "@/hooks/backup/use-restore";
import { useSetting } from "@/hooks/settings/use-settings";
import type { RestoreOptions } from "@/storage/backup/restore-backup";
import type { RestorePreview } from "@/storage/backup/restore-preview";
import { formatDate } from "@/utils/date-format";
import { toCalendarDate } from "@/utils/dates";
import { formatCount } from "@/utils/number-format";

import { BackupDetailsSection } from "./BackupDetailsSection";
import { LibraryOverview } from "./LibraryOverview";
import { MergeChangesSection } from "./MergeChangesSection";
import { RestoreModeSection } from "./RestoreModeSection";
import { RestoreResultStep } from "./RestoreResultStep";

interface RestorePreviewStepProps {
    preview: RestorePreview;
    onChooseFile: () => void;
}

/** Shows what a valid backup holds and what restoring it changes, then restores it. */
export function RestorePreviewStep({ preview, onChooseFile }: RestorePreviewStepProps): ReactNode {
    const { backup, backupSummary, mergeSummary, deviceBookCount } = preview;
    const storageMode = useSetting("storageMode");
    const openSheet = useOpenSheet();
    const restore = useRestoreBackup(backup);
    // A reader with no books left expects the whole backup.
    const [options, setOptions] = useState<RestoreOptions>({
        mode: "merge",
        shouldUndelete: deviceBookCount === 0,
        shouldApplyAppearance: deviceBookCount === 0,
    });
    const changeOptions = (changes: Partial<RestoreOptions>): void => setOptions({ ...options, ...changes });

    function confirmReplace(): void {
        openSheet(
            <ConfirmSheet
                title="Replace your library?"
                message={`This device has ${formatCount(deviceBookCount, "book")}, and the backup has ${formatCount(backupSummary.bookCount, "book")}. Anything that isn’t in the backup will be gone for good.`}
                confirmLabel="Replace"
                isDestructive
                onConfirm={() => restore.run(options)}
            />,
        );
    }

    if (restore.isSuccess) {
        return <RestoreResultStep />;
    }
    return (
        <>
            <ScrollBody contentContainerStyle={restore.isPending && { pointerEvents: "none" }}>
                <LibraryOverview
                    summary={backupSummary}
                    title="Ready to restore"
                    message={`Backed up on ${formatDate(toCalendarDate(backup.exportedAt))}`}
                />
                {backup.damagedCoverCount > 0 && (
                    <RowGroup>
                        <ListRow
                            icon="image-outline"
                            title={`${formatCount(backup.damagedCoverCount, "cover")} missing or damaged`}
                            subtitle="Everything else will be restored."
                            isDestructive
                        />
                    </RowGroup>
                )}
                {!mergeSummary && <BackupDetailsSection backup={backup} />}
                {mergeSummary && storageMode === "device" && (
                    <RestoreModeSection mode={options.mode} onChange={(mode) => changeOptions({ mode })} />
                )}
                {mergeSummary && options.mode === "merge" && (
                    <MergeChangesSection
                        summary={mergeSummary}
                        appearance={backup.appearance}
                        options={options}
                        onChange={changeOptions}
                    />
                )}
                {!restore.isPending && <TextButton label="Choose another file" onPress={onChooseFile} />}
            </ScrollBody>
            <ActionFooter>
                {options.mode === "replace" ? (
                    <Button
                        label="Replace my library"
                        variant="danger"
                        isBusy={restore.isPending}
                        onPress={confirmReplace}
                    />
                ) : (
                    <Button label="Restore backup" isBusy={restore.isPending} onPress={() => restore.run(options)} />
                )}
            </ActionFooter>
        </>
    );
}
