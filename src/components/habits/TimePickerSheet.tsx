import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { useCloseSheet } from "@/context/sheet-context";
import { useTheme } from "@/context/theme-context";
import { type ReminderTime, toReminderDate, toReminderTime } from "@/models/reminder";

export interface TimePickerSheetProps {
    initialTime: ReminderTime;
    onSelect: (time: ReminderTime) => void;
}

/** Picks a time of day with the iOS wheels. */
export function TimePickerSheet({ initialTime, onSelect }: TimePickerSheetProps): ReactNode {
    const closeSheet = useCloseSheet();
    const { colorScheme } = useTheme();
    const [time, setTime] = useState(initialTime);

    function handleDone(): void {
        closeSheet();
        onSelect(time);
    }

    return (
        <Sheet title="Remind me at" footer={<Button label="Done" onPress={handleDone} />}>
            <DateTimePicker
                mode="time"
                display="spinner"
                value={toReminderDate(time)}
                themeVariant={colorScheme}
                style={{ alignSelf: "center" }}
                onChange={(_event, date) => date && setTime(toReminderTime(date))}
            />
        </Sheet>
    );
}
