import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import { PALETTE_LABELS, type PaletteName } from "@/models/settings";
import { PALETTE_SWATCHES } from "@/styles/colors";
import { RADII, SPACING } from "@/styles/layout";

interface PaletteSwatchProps {
    palette: PaletteName;
    isSelected: boolean;
    onPress: () => void;
    /** Drawn in the middle of the swatch. */
    children?: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
    target: { flexGrow: 1, alignItems: "center", gap: SPACING.xs },
    ring: { padding: 2, borderWidth: 2, borderRadius: RADII.round, borderColor: "transparent" },
    selectedRing: { borderColor: colors.accent },
    swatch: { width: 42, height: 42, alignItems: "center", justifyContent: "center", borderRadius: RADII.round },
    label: { fontSize: 11, letterSpacing: -0.3 },
}));

/** A palette's color and name, as a radio button. */
export function PaletteSwatch({ palette, isSelected, onPress, children }: PaletteSwatchProps): ReactNode {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            label={PALETTE_LABELS[palette]}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: PALETTE_SWATCHES[palette] }]}>{children}</View>
            </View>
            <AppText variant="caption" color={isSelected ? "text" : "textMuted"} style={styles.label}>
                {PALETTE_LABELS[palette]}
            </AppText>
        </Touchable>
    );
}
