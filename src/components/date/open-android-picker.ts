import { type AndroidNativeProps, DateTimePickerAndroid } from "@react-native-community/datetimepicker";

interface PickerOptions extends Pick<AndroidNativeProps, "mode" | "value" | "maximumDate"> {
    /** Called when the dialog is confirmed, is dismissed or fails to open, and before `onSelect`. */
    onClose: () => void;
    onSelect: (date: Date) => void;
}

/** Opens Android's date or time dialog. */
export function openAndroidPicker({ onClose, onSelect, ...options }: PickerOptions): void {
    DateTimePickerAndroid.open({
        ...options,
        onChange: (event, date) => {
            onClose();
            if (event.type === "set" && date) {
                onSelect(date);
            }
        },
        // The caller's sheet blocks touches until it is closed, even though it draws nothing.
        onError: (error) => {
            console.warn("DateTimePickerAndroid.open failed", error);
            onClose();
        },
    });
}
