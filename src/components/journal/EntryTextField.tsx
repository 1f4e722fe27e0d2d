import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/form/FormTextField";
import { AppText } from "@/components/ui/AppText";
import { type EntryValues, MAX_ENTRY_LENGTHS } from "@/models/entry-form";
import type { EntryKind } from "@/models/journal-entry";
import { ENTRY_KIND_LABELS } from "@/models/journal-labels";
import { MAX_QUOTE_LENGTH } from "@/models/quote";
import { SPACING } from "@/styles/layout";
import { TEXT_VARIANTS } from "@/styles/typography";

import { CharacterCounter } from "./CharacterCounter";

interface EntryTextFieldProps {
    control: Control<EntryValues>;
    kind: EntryKind;
    autoFocus: boolean;
}

/** The counter appears once this many characters or fewer remain, so a quote always has one. */
const COUNTER_THRESHOLD = MAX_QUOTE_LENGTH;

const PLACEHOLDERS: Record<EntryKind, string> = {
    quote: "Type or paste the passage",
    note: "What are you thinking?",
    review: "What stayed with you?",
};

const styles = StyleSheet.create({
    field: { gap: SPACING.xs + 2 },
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
    // A long quote scrolls inside its field, which keeps the counter in view.
    quote: { ...TEXT_VARIANTS.quote, minHeight: 180, maxHeight: 258 },
    note: { minHeight: 208, lineHeight: 23 },
    review: { minHeight: 254, lineHeight: 23 },
});

/** An entry's text and its counter. It has no `maxLength`, which would cut pasted text silently. */
export function EntryTextField({ control, kind, autoFocus }: EntryTextFieldProps): ReactNode {
    const { length } = useWatch({ control, name: "text" }).trim();
    const maxLength = MAX_ENTRY_LENGTHS[kind];

    return (
        <View style={styles.field}>
            <View style={styles.header}>
                <AppText variant="label" color="textMuted">
                    {ENTRY_KIND_LABELS[kind]}
                </AppText>
                {maxLength - length <= COUNTER_THRESHOLD && <CharacterCounter length={length} maxLength={maxLength} />}
            </View>
            <FormTextField
                control={control}
                name="text"
                label={ENTRY_KIND_LABELS[kind]}
                isLabelHidden
                placeholder={PLACEHOLDERS[kind]}
                multiline
                autoFocus={autoFocus}
                inputStyle={styles[kind]}
            />
        </View>
    );
}
