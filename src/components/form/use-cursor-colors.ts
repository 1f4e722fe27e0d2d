import { Platform, type TextInputProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import { applyOpacity } from "@/styles/colors";

/** Returns the TextInput props that draw the cursor and the selection in the accent color. */
export function useCursorColors(): Pick<TextInputProps, "cursorColor" | "selectionColor" | "selectionHandleColor"> {
    const { accent } = useTheme().colors;
    // iOS derives all three from `selectionColor`. Android draws that color behind the text at its own opacity.
    return Platform.OS === "ios"
        ? { selectionColor: accent }
        : { cursorColor: accent, selectionHandleColor: accent, selectionColor: applyOpacity(accent, 0.3) };
}
