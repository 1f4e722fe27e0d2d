import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

/** Returns true once the screen is focused and has been drawn. For work that must not delay its first frame. */
export function useDeferredFocus(): boolean {
    return useDeferredValue(useIsFocused(), false);
}
