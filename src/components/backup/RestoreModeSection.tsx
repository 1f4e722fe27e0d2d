import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceCard } from "@/components/controls/ChoiceCard";
import { Section } from "@/components/ui/Section";
import type { RestoreOptions } from "@/storage/backup/restore-backup";
import { SPACING } from "@/styles/layout";

interface RestoreModeSectionProps {
    mode: RestoreOptions["mode"];
    onChange: (mode: RestoreOptions["mode"]) => void;
}

const MODE_CHOICES = [
    { value: "merge", icon: "git-merge-outline", title: "Merge", subtitle: "Keep both. The later edit wins." },
    {
        value: "replace",
        icon: "swap-horizontal-outline",
        title: "Replace",
        subtitle: "Keep only what’s in the backup.",
    },
] as const;

/** The choice between Merge and Replace. */
export function RestoreModeSection({ mode, onChange }: RestoreModeSectionProps): ReactNode {
    return (
        <Section title="How to restore">
            <View role="radiogroup" aria-label="How to restore" style={{ gap: SPACING.sm }}>
                {MODE_CHOICES.map(({ value, ...choice }) => (
                    <ChoiceCard key={value} {...choice} isSelected={value === mode} onPress={() => onChange(value)} />
                ))}
            </View>
        </Section>
    );
}
