import { useToday } from "@/context/today-context";
import { useLibraryMutation } from "@/hooks/library/use-library-mutation";
import { useLibraryQuery } from "@/hooks/library/use-library-query";
import { useSettings } from "@/hooks/settings/use-settings";
import { isPastReminderInterval } from "@/models/backup-reminder";
import { RECORD_TYPES } from "@/models/records";
import { BACKUP_REMINDER_DISMISSED_AT, hasRecordsChangedAfter } from "@/storage/backup/library-status";
import { getLocalValue, setLocalValue } from "@/storage/local-value-storage";

/** Says whether Home should remind the reader to export. Dismissing hides the reminder for 14 days. */
export function useBackupReminder(): { isDue: boolean; dismissReminder: () => void } {
    const today = useToday();
    const { isBackupReminderEnabled, storageMode, lastBackupAt } = useSettings();
    const isBackupOverdue =
        isBackupReminderEnabled && storageMode === "device" && isPastReminderInterval(lastBackupAt, today);

    const query = useLibraryQuery({
        queryKey: ["backupReminder", isBackupOverdue, lastBackupAt, today],
        scopes: [...RECORD_TYPES, `localValue:${BACKUP_REMINDER_DISMISSED_AT.key}`],
        loadData: async (connection) =>
            isBackupOverdue &&
            isPastReminderInterval(await getLocalValue(connection, BACKUP_REMINDER_DISMISSED_AT), today) &&
            hasRecordsChangedAfter(connection, lastBackupAt ?? 0),
    });
    const dismissal = useLibraryMutation((transaction) =>
        setLocalValue(transaction, BACKUP_REMINDER_DISMISSED_AT, transaction.now),
    );

    return { isDue: query.data === true, dismissReminder: () => dismissal.run() };
}
