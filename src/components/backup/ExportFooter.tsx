import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Button } from "@/components/controls/Button";
import { ActionFooter } from "@/components/ui/ActionFooter";
import { useExportBackup } from "@/hooks/backup/use-export-backup";

/** The export buttons. Android has two, because its share sheet often cannot save a file. */
export function ExportFooter(): ReactNode {
    const saving = useExportBackup("save");
    const sharing = useExportBackup("share");
    const isAndroid = Platform.OS === "android";

    return (
        <ActionFooter>
            <Button
                label={isAndroid ? "Export to a folder" : "Export everything"}
                icon={isAndroid ? "folder-outline" : "share-outline"}
                isBusy={saving.isPending}
                isDisabled={sharing.isPending}
                onPress={() => saving.run()}
            />
            {isAndroid && (
                <Button
                    label="Send to another app"
                    icon="share-social-outline"
                    variant="secondary"
                    isBusy={sharing.isPending}
                    isDisabled={saving.isPending}
                    onPress={() => sharing.run()}
                />
            )}
        </ActionFooter>
    );
}
