import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { Field } from "@/components/form/Field";

interface ChoiceChipsFieldProps<Value extends string> {
    label: string;
    hint?: string;
    /** The choices in display order, with their labels. */
    labels: Record<Value, string>;
    value: Value | null;
    onSelect: (value: Value) => void;
}

/** Chooses one of several values, shown as chips that wrap. */
export function ChoiceChipsField<Value extends string>(props: ChoiceChipsFieldProps<Value>): ReactNode {
    const { label, hint, labels, value, onSelect } = props;
    return (
        <Field label={label} hint={hint}>
            <View role="radiogroup" aria-label={label}>
                <ChipRow>
                    {(Object.keys(labels) as Value[]).map((choice) => (
                        <Chip
                            key={choice}
                            role="radio"
                            label={labels[choice]}
                            isSelected={choice === value}
                            onPress={() => onSelect(choice)}
                        />
                    ))}
                </ChipRow>
            </View>
        </Field>
    );
}
