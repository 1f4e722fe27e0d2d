import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Card } from "@/components/ui/Card";
import { useSettings, useUpdateSettings } from "@/hooks/settings/use-settings";
import { PALETTE_NAMES } from "@/models/settings";
import { SPACING } from "@/styles/layout";

import { PaletteSwatch } from "./PaletteSwatch";

const MODE_OPTIONS = [
    { value: "system", label: "System" },
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
] as const;

const styles = StyleSheet.create({
    palettes: {
        flexDirection: "row",
        flexWrap: "wrap",
        rowGap: SPACING.sm,
        marginTop: SPACING.xs,
        marginHorizontal: -SPACING.sm,
    },
});

/** Chooses light, dark or system, and the palette. */
export function AppearanceCard(): ReactNode {
    const settings = useSettings();
    const updateSettings = useUpdateSettings();
    return (
        <Card>
            <SegmentedControl
                label="Light or dark"
                options={MODE_OPTIONS}
                value={settings.theme}
                onChange={(theme) => updateSettings.run({ theme })}
            />
            <View role="radiogroup" aria-label="Color theme" style={styles.palettes}>
                {PALETTE_NAMES.map((palette) => (
                    <PaletteSwatch
                        key={palette}
                        palette={palette}
                        isSelected={palette === settings.palette}
                        onPress={() => updateSettings.run({ palette })}
                    />
                ))}
            </View>
        </Card>
    );
}
