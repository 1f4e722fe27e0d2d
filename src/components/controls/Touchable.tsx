import type { ReactNode } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/styles/layout";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
    /** Read by screen readers. */
    label: string;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY }, disabled: { opacity: DISABLED_OPACITY } });

/** The base of every custom tap target: a role, a required label and pressed feedback. */
export function Touchable({ label, style, onPress, ...props }: TouchableProps): ReactNode {
    function handleKeyDown(event: KeyboardEvent): void {
        if (event.key === " ") {
            event.preventDefault();
            if (!event.repeat && !props.disabled) {
                onPress();
            }
        }
    }

    // react-native-web activates only role="button" on Space.
    const isCheckable = props.role === "radio" || props.role === "checkbox";
    const keyboardProps = Platform.OS === "web" && isCheckable && { onKeyDown: handleKeyDown };

    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress()}
            style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
            {...keyboardProps}
            {...props}
        />
    );
}
