import { Input, InputField } from "@gluestack-ui/themed";
import type { ComponentProps, ReactNode, Ref } from "react";
import { StyleSheet, type TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { SPACING } from "@/styles/layout";
import { MAX_FONT_SCALE } from "@/styles/typography";

import { Field, type FieldProps } from "./Field";
import { useCursorColors } from "./use-cursor-colors";

export interface TextFieldProps extends Omit<TextInputProps, "style">, Pick<FieldProps, "hint" | "error" | "style"> {
    label: string;
    /** Keeps `label` for screen readers only. */
    isLabelHidden?: boolean;
    icon?: IconName;
    trailing?: ReactNode;
    inputStyle?: TextInputProps["style"];
    ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
    icon: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
    multilineIcon: { alignSelf: "flex-start", paddingTop: SPACING.md + 1 },
    // Safari zooms in on an input whose text is smaller than 16.
    input: { padding: SPACING.md, fontSize: 16 },
    multilineInput: { minHeight: 104, textAlignVertical: "top" },
});

/** A labelled text input. */
export function TextField(props: TextFieldProps): ReactNode {
    const { label, isLabelHidden, hint, error, icon, trailing, style, inputStyle, ref, ...inputProps } = props;
    const { colors } = useTheme();
    const cursorColors = useCursorColors();

    return (
        <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} style={style}>
            <Input isInvalid={Boolean(error)}>
                {icon && (
                    <View style={[styles.icon, inputProps.multiline && styles.multilineIcon]}>
                        <Icon name={icon} size={19} color="textMuted" />
                    </View>
                )}
                <InputField
                    // gluestack types this ref as the input's props, although it receives the TextInput.
                    ref={ref as ComponentProps<typeof InputField>["ref"]}
                    aria-label={label}
                    placeholderTextColor={colors.textMuted}
                    {...cursorColors}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
                    {...inputProps}
                />
                {trailing}
            </Input>
        </Field>
    );
}
