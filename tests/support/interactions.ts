import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ActionSheetIOS, Platform } from "react-native";

import { INPUT_STAR_SIZE } from "@/components/rating/RatingInput";
import { parseDate } from "@/utils/dates";

import { advanceTimers } from "./render-app";

/** Presses the control with `role` and the accessible `name`, once it appears. */
export async function pressControl(role, name) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await advanceTimers();
}

export function pressButton(name) {
    return pressControl("button", name);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTimers();
}

/** Chooses `label` in the open ActionSheet, which is native on iOS. */
export async function chooseAction(label) {
    if (Platform.OS !== "ios") {
        await pressButton(label);
        return;
    }
    const showActionSheet = jest.mocked(ActionSheetIOS.showActionSheetWithOptions);
    await waitFor(() => expect(showActionSheet.mock.lastCall?.[0].options).toContain(label));
    const [{ options }, onSelect] = showActionSheet.mock.lastCall;
    showActionSheet.mockClear();
    act(() => onSelect(options.indexOf(label)));
    await advanceTimers();
}

/** Runs `openPicker`, then picks the calendar `date` in the platform's date picker. */
export async function pickDate(openPicker, date) {
    await openPicker();
    if (Platform.OS === "android") {
        const openDialog = jest.mocked(DateTimePickerAndroid.open);
        act(() => openDialog.mock.lastCall[0].onChange({ type: "set" }, parseDate(date)));
        await advanceTimers();
        return;
    }
    fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "change", { type: "set" }, parseDate(date));
    await pressButton("Done");
}

/** Taps the RatingInput labelled `label` just inside `rating`, a multiple of 0.5. */
export async function tapStars(label, rating) {
    const slider = await screen.findByRole("adjustable", { name: label });
    const offset = rating * INPUT_STAR_SIZE - 1;
    fireEvent(slider, "responderGrant", { nativeEvent: { pageX: offset, locationX: offset } });
    fireEvent(slider, "responderRelease", { nativeEvent: { pageX: offset } });
    await advanceTimers();
}
