import { router } from "expo-router";
import type { ReactNode } from "react";

import { ToggleRow } from "@/components/controls/ToggleRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useToday } from "@/context/today-context";
import { useSettings, useUpdateSettings } from "@/hooks/settings/use-settings";
import { BACKUP_REMINDER_DAY_COUNT, formatBackupDate } from "@/models/backup-reminder";

/** The last backup's date, the reminder switch, and the way to Restore. */
export function BackupSettings(): ReactNode {
    const { lastBackupAt, storageMode, isBackupReminderEnabled } = useSettings();
    const updateSettings = useUpdateSettings();
    const today = useToday();

    return (
        <RowGroup>
            <ListRow icon="time-outline" title="Last backup" value={formatBackupDate(lastBackupAt, today)} />
            {storageMode === "device" && (
                <ToggleRow
                    icon="notifications-outline"
                    title="Remind me to back up"
                    subtitle={`On Home, after ${BACKUP_REMINDER_DAY_COUNT} days`}
                    value={isBackupReminderEnabled}
                    onChange={(isEnabled) => updateSettings.run({ isBackupReminderEnabled: isEnabled })}
                />
            )}
            <ListRow icon="refresh-outline" title="Restore from a backup" onPress={() => router.navigate("/restore")} />
        </RowGroup>
    );
}
