import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput } from "react-native";

import { SheetScrollView } from "./SheetScrollView";

test("scrolls to the focused input when the viewport shrinks, on iOS only", () => {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_ancestor, onMeasured) => onMeasured(0, 250, 300, 48),
    });
    render(<SheetScrollView />);

    fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", { nativeEvent: { layout: { height: 200 } } });

    const expectedCalls = Platform.OS === "ios" ? [[{ y: 146, animated: false }]] : [];
    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual(expectedCalls);
});
