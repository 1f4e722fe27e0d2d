import Ionicons from "@expo/vector-icons/Ionicons";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PaletteSwatch } from "@/components/settings/PaletteSwatch";
import { useIsStyleLocked } from "@/hooks/share/use-is-style-locked";
import { PALETTE_NAMES, type PaletteName } from "@/models/settings";
import { SWATCH_LOCK_COLOR } from "@/styles/card-design";
import { SPACING } from "@/styles/layout";

interface StyleSwatchesProps {
    value: PaletteName;
    onChange: (cardStyle: PaletteName) => void;
}

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm } });

function StyleSwatch({ cardStyle, value, onChange }: StyleSwatchesProps & { cardStyle: PaletteName }): ReactNode {
    const isLocked = useIsStyleLocked(cardStyle);
    const isSelected = cardStyle === value;
    return (
        <PaletteSwatch
            palette={cardStyle}
            isSelected={isSelected}
            onPress={() => (isLocked && isSelected ? router.navigate("/support") : onChange(cardStyle))}
        >
            {isLocked && <Ionicons name="lock-closed" size={16} color={SWATCH_LOCK_COLOR} aria-hidden />}
        </PaletteSwatch>
    );
}

/** Chooses a card style. A locked style is previewed first, and its lock then opens Support. */
export function StyleSwatches(props: StyleSwatchesProps): ReactNode {
    return (
        <View role="radiogroup" aria-label="Card style" style={styles.row}>
            {PALETTE_NAMES.map((cardStyle) => (
                <StyleSwatch key={cardStyle} cardStyle={cardStyle} {...props} />
            ))}
        </View>
    );
}
