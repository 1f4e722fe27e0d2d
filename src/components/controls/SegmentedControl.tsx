import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { applyOpacity, SHADOWS } from "@/styles/colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/styles/layout";

import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
    label: string;
    /** An option with an `icon` shows it in place of its label. */
    options: readonly { value: Value; label: string; icon?: IconName }[];
    value: Value;
    /** Sizes each segment to its content, for a control that shares a row. */
    isCompact?: boolean;
    onChange: (value: Value) => void;
}

const SEGMENT_INSET = 3;

const useStyles = createStylesHook((colors) => ({
    track: { flexDirection: "row", borderRadius: RADII.control, backgroundColor: colors.surfaceMuted },
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
    stretchedTarget: { flex: 1 },
    segment: {
        flexGrow: 1,
        paddingHorizontal: SPACING.sm,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADII.control - SEGMENT_INSET,
    },
    selectedSegment: {
        backgroundColor: colors.surface,
        boxShadow: `0 0 0 1px ${applyOpacity(colors.text, 0.14)}, ${SHADOWS.control}`,
    },
}));

/** Chooses one of a few options. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
    const { label, options, value, isCompact, onChange } = props;
    const styles = useStyles();

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? "text" : "textMuted";
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.target, !isCompact && styles.stretchedTarget]}
                    >
                        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                            {option.icon ? (
                                <Icon name={option.icon} size={19} color={color} />
                            ) : (
                                <AppText
                                    variant={isSelected ? "secondaryStrong" : "secondary"}
                                    color={color}
                                    maxFontSizeMultiplier={1.4}
                                    isCentered
                                >
                                    {option.label}
                                </AppText>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
