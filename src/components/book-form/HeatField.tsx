import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { Field } from "@/components/form/Field";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { HEAT_LEVELS, type HeatLevel } from "@/models/book";
import { HEAT_LABELS } from "@/models/book-labels";

interface HeatFieldProps {
    value: HeatLevel | null;
    onChange: (heat: HeatLevel | null) => void;
}

const HEAT_DESCRIPTIONS: Record<HeatLevel, string> = {
    clean: "Nothing beyond a kiss",
    mild: "Implied, behind a closed door",
    moderate: "On the page, with little detail",
    steamy: "Several detailed scenes",
    explicit: "Frequent and graphic",
};

/** Chooses a heat level. Pressing the chosen one clears it. */
export function HeatField({ value, onChange }: HeatFieldProps): ReactNode {
    return (
        <Field label="Heat" hint={value ? "Tap it again to clear." : undefined}>
            <View role="radiogroup" aria-label="Heat">
                <RowGroup>
                    {HEAT_LEVELS.map((level) => (
                        <Touchable
                            key={level}
                            role="radio"
                            label={`${HEAT_LABELS[level]}. ${HEAT_DESCRIPTIONS[level]}`}
                            aria-checked={level === value}
                            onPress={() => onChange(level === value ? null : level)}
                        >
                            <ListRow
                                title={HEAT_LABELS[level]}
                                subtitle={HEAT_DESCRIPTIONS[level]}
                                trailing={
                                    level === value ? (
                                        <Icon name="checkmark-circle" color="accent" />
                                    ) : (
                                        <Icon name="ellipse-outline" color="textMuted" />
                                    )
                                }
                            />
                        </Touchable>
                    ))}
                </RowGroup>
            </View>
        </Field>
    );
}
