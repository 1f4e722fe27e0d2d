import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/styles/layout";

import { Touchable } from "./Touchable";

interface ChipProps {
    label: string;
    accessibilityLabel?: string;
    /** "radio" and "checkbox" announce `isSelected`. */
    role?: "button" | "radio" | "checkbox";
    icon?: IconName;
    trailingIcon?: IconName;
    isSelected?: boolean;
    /** Without it, the chip is a plain label. */
    onPress?: () => void;
}

const useStyles = createStylesHook((colors) => ({
    target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
    chip: {
        minHeight: 34,
        paddingHorizontal: SPACING.md,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xs,
        borderRadius: RADII.round,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
    label: { flexShrink: 1, fontWeight: "500" },
}));

/** A rounded tag, filter or choice. */
export function Chip(props: ChipProps): ReactNode {
    const { label, role = "button", icon, trailingIcon, isSelected = false, onPress } = props;
    const styles = useStyles();
    const textColor = isSelected ? "onAccent" : "text";
    const chip = (
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
            {icon && <Icon name={icon} size={15} color={isSelected ? "onAccent" : "accent"} />}
            {label !== "" && (
                <AppText variant="secondary" color={textColor} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            )}
            {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
        </View>
    );

    if (!onPress) {
        return <View style={styles.target}>{chip}</View>;
    }
    return (
        <Touchable
            label={props.accessibilityLabel ?? label}
            role={role}
            aria-checked={role === "button" ? undefined : isSelected}
            onPress={onPress}
            style={styles.target}
        >
            {chip}
        </Touchable>
    );
}
