import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/context/today-context";
import { useSettings } from "@/hooks/settings/use-settings";
import { formatBackupDate } from "@/models/backup-reminder";

/** The row in More that opens Export and restore, with the last backup's date. */
export function BackupRow(): ReactNode {
    const { lastBackupAt } = useSettings();
    const today = useToday();
    return (
        <ListRow
            icon="archive-outline"
            title="Export and restore"
            value={lastBackupAt === null ? "No backup" : formatBackupDate(lastBackupAt, today)}
            onPress={() => router.navigate("/backup")}
        />
    );
}
