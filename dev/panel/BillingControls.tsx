import { type ReactNode, useState } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipRow } from "@/components/controls/ChipRow";
import { Section } from "@/components/ui/Section";

import { type BillingMode, getBillingMode, setBillingMode } from "../stand-ins/dev-billing";

const MODE_OPTIONS: { mode: BillingMode; label: string }[] = [
    { mode: "succeed", label: "Succeed" },
    { mode: "cancel", label: "Cancel" },
    { mode: "fail", label: "Fail" },
    { mode: "delay", label: "Delay" },
    { mode: "offline", label: "No store" },
];

/** Chooses how the store responds on Support. */
export function BillingControls(): ReactNode {
    const [selectedMode, setSelectedMode] = useState(getBillingMode);

    function changeMode(mode: BillingMode): void {
        setSelectedMode(mode);
        setBillingMode(mode);
    }

    return (
        <Section title="Developer: billing">
            <ChipRow>
                {MODE_OPTIONS.map(({ mode, label }) => (
                    <Chip
                        key={mode}
                        role="radio"
                        label={label}
                        accessibilityLabel={`Billing: ${label}`}
                        isSelected={mode === selectedMode}
                        onPress={() => changeMode(mode)}
                    />
                ))}
            </ChipRow>
        </Section>
    );
}
