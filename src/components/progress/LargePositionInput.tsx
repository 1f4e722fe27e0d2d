import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { useCursorColors } from "@/components/form/use-cursor-colors";
import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { PositionUnit } from "@/models/position";
import type { PositionText } from "@/models/position-text";
import { applyOpacity } from "@/styles/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/layout";
import { FONT_FAMILIES } from "@/styles/typography";

interface LargePositionInputProps {
    /** Names the input when the unit is pages. */
    label: string;
    unit: PositionUnit;
    value: PositionText;
    placeholder: PositionText;
    /** Follows the number, such as "of 880". */
    suffix: string;
    onChange: (value: PositionText) => void;
    onSubmit: () => void;
}

const DIGIT_WIDTH = 33;

const useStyles = createStylesHook((colors) => ({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "flex-end",
        justifyContent: "center",
        columnGap: SPACING.xs,
    },
    input: {
        height: 68,
        padding: 0,
        fontFamily: FONT_FAMILIES.serif,
        fontSize: 52,
        textAlign: "center",
        includeFontPadding: false,
        color: colors.text,
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    suffix: { fontSize: 17, paddingBottom: SPACING.sm },
}));

/** The Log Progress number: a page or percentage, or hours and minutes. It takes the focus when it mounts. */
export function LargePositionInput(props: LargePositionInputProps): ReactNode {
    const { label, unit, value, suffix, onChange, onSubmit } = props;
    const styles = useStyles();
    const { colors } = useTheme();
    const cursorColors = useCursorColors();
    // An empty part counts as zero once the other is typed, so it must stop suggesting the last position.
    const placeholder = value.hours || value.minutes ? { pages: "", hours: "0", minutes: "0" } : props.placeholder;

    const renderPart = (part: keyof PositionText, partLabel: string, partSuffix: string): ReactNode => (
        <>
            <TextInput
                aria-label={partLabel}
                inputMode="numeric"
                autoFocus={part !== "minutes"}
                selectTextOnFocus
                allowFontScaling={false}
                maxLength={part === "pages" ? 6 : 3}
                value={value[part]}
                placeholder={placeholder[part]}
                placeholderTextColor={applyOpacity(colors.textMuted, 0.45)}
                {...cursorColors}
                onChangeText={(text) => onChange({ ...value, [part]: text })}
                onSubmitEditing={onSubmit}
                style={[
                    styles.input,
                    {
                        width: Math.max(
                            MIN_TOUCH_SIZE,
                            (value[part] || placeholder[part]).length * DIGIT_WIDTH + SPACING.sm,
                        ),
                    },
                ]}
            />
            <AppText color="textMuted" style={styles.suffix}>
                {partSuffix}
            </AppText>
        </>
    );

    return (
        <View style={styles.row}>
            {unit === "pages" && renderPart("pages", label, suffix)}
            {unit === "minutes" && renderPart("hours", "Hours", "h")}
            {unit === "minutes" && renderPart("minutes", "Minutes", `m ${suffix}`)}
        </View>
    );
}
