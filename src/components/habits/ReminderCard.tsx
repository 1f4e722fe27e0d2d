import type { ReactNode } from "react";
import { Linking } from "react-native";

import { ToggleRow } from "@/components/controls/ToggleRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useOpenSheet } from "@/context/sheet-context";
import { useReminder } from "@/hooks/insights/use-reminder";
import { useAction } from "@/hooks/library/use-action";
import { formatReminderTime } from "@/models/reminder";
import { type ReminderScheduler, reminderScheduler } from "@/services/reminder-scheduler";

import { TimePickerSheet } from "./TimePickerSheet";

function ReminderSettings({ scheduler }: { scheduler: ReminderScheduler }): ReactNode {
    const openSheet = useOpenSheet();
    const { isEnabled, isPermissionDenied, time, setEnabled, setTime } = useReminder(scheduler);
    const openSettings = useAction(() => Linking.openSettings(), "Couldn't open Settings.");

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
                <ListRow
                    icon="notifications-off-outline"
                    title="Open Settings"
                    subtitle="Notifications are off for Deckle. Allow them to get your reminder."
                    onPress={() => openSettings.run()}
                />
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
