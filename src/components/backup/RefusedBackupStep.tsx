import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";

interface RefusedBackupStepProps {
    fileName: string;
    message: string;
    onChooseFile: () => void;
}

/** Says why the chosen file cannot be restored. */
export function RefusedBackupStep({ fileName, message, onChooseFile }: RefusedBackupStepProps): ReactNode {
    return (
        <>
            <ScrollBody role="alert">
                <EmptyState icon="alert-circle-outline" title="This file can’t be restored" message={message} />
                <RowGroup>
                    <ListRow icon="document-outline" title={fileName} subtitle="Nothing in your library has changed." />
                </RowGroup>
            </ScrollBody>
            <ActionFooter>
                <Button label="Choose another file" onPress={onChooseFile} />
                <Button label="Import from another app" variant="secondary" onPress={() => router.replace("/import")} />
            </ActionFooter>
        </>
    );
}
