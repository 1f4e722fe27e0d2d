import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { OpenSettingsButton } from "@/components/controls/OpenSettingsButton";
import { ToggleRow } from "@/components/controls/ToggleRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useOpenSheet } from "@/context/sheet-context";
import { useReminder } from "@/hooks/insights/use-reminder";
import { formatReminderTime } from "@/models/reminder";
import { type ReminderScheduler, reminderScheduler } from "@/services/reminder-scheduler";
import { SPACING } from "@/styles/layout";

import { TimePickerSheet } from "./TimePickerSheet";

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.md } });

function ReminderSettings({ scheduler }: { scheduler: ReminderScheduler }): ReactNode {
    const openSheet = useOpenSheet();
    const { isEnabled, isPermissionDenied, time, setEnabled, setTime } = useReminder(scheduler);

    return (
        <RowGroup>
            <ToggleRow
                icon="notifications-outline"
                title="Reading reminder"
                subtitle={isEnabled ? "One gentle note a day" : "Off unless you want one"}
                value={isEnabled}
                onChange={setEnabled}
            />
            {isEnabled && (
                <ListRow
                    icon="time-outline"
                    title="Time"
                    value={formatReminderTime(time)}
                    onPress={() => openSheet(<TimePickerSheet initialTime={time} onSelect={setTime} />)}
                />
            )}
            {isPermissionDenied && (
                <View role="alert" style={styles.notice}>
                    <ListRow
                        icon="notifications-off-outline"
                        title="Notifications are off for Deckle"
                        subtitle="Allow them in Settings to get a reminder."
                    />
                    <OpenSettingsButton />
                </View>
            )}
        </RowGroup>
    );
}

/** The daily reminder's settings, or a notice where the platform has no scheduler. */
export function ReminderCard(): ReactNode {
    if (reminderScheduler) {
        return <ReminderSettings scheduler={reminderScheduler} />;
    }
    return (
        <RowGroup>
            <ListRow
                icon="notifications-outline"
                title="Reading reminder"
                subtitle="Available in the iPhone and Android apps, and off unless you want one."
            />
        </RowGroup>
    );
}
