import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { CoverFan } from "@/components/cover/CoverFan";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";

interface ChooseBackupStepProps {
    isChecking: boolean;
    onChooseFile: () => void;
}

/** Explains a restore, and asks for the file. */
export function ChooseBackupStep({ isChecking, onChooseFile }: ChooseBackupStepProps): ReactNode {
    return (
        <>
            <ScrollBody>
                <EmptyState
                    illustration={<CoverFan coverWidth={88} />}
                    title="Bring your library&nbsp;back"
                    message="Books, progress, journal and covers, just as you left them."
                />
                <RowGroup>
                    <ListRow
                        icon="folder-outline"
                        title="Find your backup"
                        titleVariant="bodyStrong"
                        subtitle="A zip file whose name starts with deckle-backup."
                    />
                    <ListRow
                        icon="eye-outline"
                        title="See what’s inside first"
                        titleVariant="bodyStrong"
                        subtitle="Nothing changes until you confirm."
                    />
                </RowGroup>
            </ScrollBody>
            <ActionFooter>
                <Button
                    label={isChecking ? "Checking your backup…" : "Choose a backup file"}
                    isBusy={isChecking}
                    onPress={onChooseFile}
                />
            </ActionFooter>
        </>
    );
}
