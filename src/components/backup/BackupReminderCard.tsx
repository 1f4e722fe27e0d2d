import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/controls/IconButton";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/context/today-context";
import { useBackupReminder } from "@/hooks/backup/use-backup-reminder";
import { useSettings } from "@/hooks/settings/use-settings";
import { formatBackupDate } from "@/models/backup-reminder";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: 0, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
    row: { flex: 1 },
});

/** Home's dismissible reminder to export, for a reader who keeps a backup file. */
export function BackupReminderCard(): ReactNode {
    const { isDue, dismissReminder } = useBackupReminder();
    const { lastBackupAt } = useSettings();
    const today = useToday();
    if (!isDue) {
        return null;
    }

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <ListRow
                    icon="archive-outline"
                    title="Back up your library"
                    titleVariant="bodyStrong"
                    subtitle={
                        lastBackupAt === null
                            ? "Save your first backup file."
                            : `It has changed since ${formatBackupDate(lastBackupAt, today)}.`
                    }
                    hasChevron={false}
                    onPress={() => router.navigate("/backup")}
                />
            </View>
            <IconButton icon="close" label="Dismiss the backup reminder" color="textMuted" onPress={dismissReminder} />
        </Card>
    );
}
