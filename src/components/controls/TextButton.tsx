import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";
import { MAX_TITLE_FONT_SCALE } from "@/styles/typography";

import { Touchable } from "./Touchable";

interface TextButtonProps {
    label: string;
    accessibilityLabel?: string;
    icon?: IconName;
    onPress: () => void;
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
    },
    label: { flexShrink: 1, fontSize: 14 },
});

/** An action shown as accent-colored text, such as the one beside a section label. */
export function TextButton({ label, accessibilityLabel, icon, onPress }: TextButtonProps): ReactNode {
    return (
        <Touchable label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
            {icon && <Icon name={icon} size={18} color="accent" />}
            <AppText
                variant="bodyStrong"
                color="accent"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
}
