import { useWindowDimensions, type ViewStyle } from "react-native";

/** Returns the style of a field in a FieldRow. `minWidth` is in points, and grows with the text scale. */
export function useRowFieldStyle(minWidth: number): ViewStyle {
    return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
