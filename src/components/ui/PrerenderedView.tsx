import { type ReactNode, useDeferredValue } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

interface PrerenderedViewProps {
    isVisible: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

const styles = StyleSheet.create({ hidden: { display: "none" } });

/** While `isVisible` is false, renders `children` hidden and at low priority, so showing them needs no React render. */
export function PrerenderedView({ isVisible, style, children }: PrerenderedViewProps): ReactNode {
    const deferredChildren = useDeferredValue(children, null);
    return <View style={[style, !isVisible && styles.hidden]}>{isVisible ? children : deferredChildren}</View>;
}
