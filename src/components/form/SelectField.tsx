import type { ReactNode } from "react";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { CONTROL_HEIGHT, RADII, SPACING } from "@/styles/layout";

import { Field, type FieldProps } from "./Field";

export interface SelectFieldProps extends Pick<FieldProps, "hint" | "error" | "style"> {
    label: string;
    /** Null shows `placeholder`. */
    valueText: string | null;
    placeholder: string;
    icon?: IconName;
    onPress: () => void;
}

const useStyles = createStylesHook((colors) => ({
    box: {
        minHeight: CONTROL_HEIGHT,
        padding: SPACING.md,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceMuted,
    },
    value: { flex: 1 },
}));

/** A field that shows its value and opens a picker when pressed. */
export function SelectField({ valueText, placeholder, icon, onPress, ...fieldProps }: SelectFieldProps): ReactNode {
    const styles = useStyles();
    return (
        <Field {...fieldProps}>
            <Touchable label={`${fieldProps.label}, ${valueText ?? placeholder}`} onPress={onPress} style={styles.box}>
                {icon && <Icon name={icon} size={19} color="textMuted" />}
                <AppText color={valueText === null ? "textMuted" : "text"} numberOfLines={2} style={styles.value}>
                    {valueText ?? placeholder}
                </AppText>
                {!icon && <Icon name="chevron-down" size={16} color="textMuted" />}
            </Touchable>
        </Field>
    );
}
