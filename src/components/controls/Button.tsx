import { Button as GluestackButton } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";

const VARIANT_COLORS = {
    primary: { background: "$accent", foreground: "onAccent" },
    secondary: { background: "$accentMuted", foreground: "accent" },
    danger: { background: "$dangerMuted", foreground: "danger" },
    plain: { background: "transparent", foreground: "accent" },
} as const;

interface ButtonProps {
    label: string;
    /** For a screen that repeats `label`, such as one button per book. */
    accessibilityLabel?: string;
    variant?: keyof typeof VARIANT_COLORS;
    icon?: IconName;
    trailingIcon?: IconName;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress: () => void;
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });

/** A 48 pt button. */
export function Button(props: ButtonProps): ReactNode {
    const { label, accessibilityLabel, variant = "primary", icon, trailingIcon, isDisabled, isBusy, onPress } = props;
    const { colors } = useTheme();
    const { background, foreground } = VARIANT_COLORS[variant];

    return (
        <GluestackButton
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            backgroundColor={background}
            style={props.style}
            onPress={() => onPress()}
        >
            {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
            {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
            <AppText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
        </GluestackButton>
    );
}
