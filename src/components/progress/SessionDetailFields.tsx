import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { DatePickerSheet } from "@/components/date/DatePickerSheet";
import { TextField } from "@/components/form/TextField";
import { useOpenSheet } from "@/context/sheet-context";
import { useToday } from "@/context/today-context";
import type { ProgressEntryState } from "@/hooks/progress/use-progress-entry";
import { formatShortDate } from "@/utils/date-format";
import { addCalendarDays } from "@/utils/dates";

const styles = StyleSheet.create({
    // A phone sizes a multiline input to its text and font scale. A browser's has two rows.
    emptyThought: { minHeight: 45, height: Platform.OS === "web" ? 45 : undefined },
    thought: { minHeight: 68, maxHeight: 132 },
});

/** The optional parts of a progress entry: its day, the minutes spent, and a thought. */
export function SessionDetailFields({ entry }: { entry: ProgressEntryState }): ReactNode {
    const { values, updateValues } = entry;
    const today = useToday();
    const openSheet = useOpenSheet();
    const [isEditingMinutes, setIsEditingMinutes] = useState(false);
    const yesterday = addCalendarDays(today, -1);
    const otherDayLabel = values.date === today || values.date === yesterday ? "" : formatShortDate(values.date, today);

    function openDatePicker(): void {
        openSheet(
            <DatePickerSheet
                title="When did you read?"
                initialDate={values.date}
                maxDate={today}
                onSelect={(date) => updateValues({ date })}
            />,
        );
    }

    return (
        <>
            <ChipRow isScrollable>
                <Chip
                    role="radio"
                    label="Today"
                    isSelected={values.date === today}
                    onPress={() => updateValues({ date: today })}
                />
                <Chip
                    role="radio"
                    label="Yesterday"
                    isSelected={values.date === yesterday}
                    onPress={() => updateValues({ date: yesterday })}
                />
                <Chip
                    icon="calendar-outline"
                    label={otherDayLabel}
                    accessibilityLabel={otherDayLabel || "Another day"}
                    isSelected={otherDayLabel !== ""}
                    onPress={openDatePicker}
                />
                <Chip
                    icon="timer-outline"
                    label={values.minutesText === "" ? "Time spent" : `${values.minutesText} min`}
                    onPress={() => setIsEditingMinutes(!isEditingMinutes)}
                />
            </ChipRow>
            {(isEditingMinutes || entry.minutesError !== undefined) && (
                <TextField
                    label="Minutes spent"
                    inputMode="numeric"
                    autoFocus
                    value={values.minutesText}
                    error={entry.minutesError}
                    onChangeText={(minutesText) => updateValues({ minutesText })}
                />
            )}
            <TextField
                label="Add a thought"
                isLabelHidden
                icon="create-outline"
                placeholder="Add a thought (optional)"
                multiline
                inputStyle={values.noteText === "" ? styles.emptyThought : styles.thought}
                value={values.noteText}
                error={entry.noteError}
                onChangeText={(noteText) => updateValues({ noteText })}
            />
        </>
    );
}
