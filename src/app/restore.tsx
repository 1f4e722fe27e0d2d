import type { ReactNode } from "react";

import { ChooseBackupStep } from "@/components/backup/ChooseBackupStep";
import { RefusedBackupStep } from "@/components/backup/RefusedBackupStep";
import { RestorePreviewStep } from "@/components/backup/RestorePreviewStep";
import { Screen } from "@/components/ui/Screen";
import { useBackupChoice } from "@/hooks/backup/use-restore";

export default function RestoreScreen(): ReactNode {
    const { choice, chooseFile } = useBackupChoice();
    return (
        <Screen title="Restore">
            {(choice.status === "none" || choice.status === "checking") && (
                <ChooseBackupStep isChecking={choice.status === "checking"} onChooseFile={chooseFile} />
            )}
            {choice.status === "refused" && (
                <RefusedBackupStep fileName={choice.fileName} message={choice.message} onChooseFile={chooseFile} />
            )}
            {choice.status === "valid" && <RestorePreviewStep preview={choice.preview} onChooseFile={chooseFile} />}
        </Screen>
    );
}
