import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { SPACING } from "@/styles/layout";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface StatTileProps {
    value: string;
    label: string;
    onPress?: () => void;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    tile: { flexGrow: 1, minWidth: "28%" },
    card: { flexGrow: 1, gap: 0, paddingHorizontal: SPACING.md },
});

/** Lays out StatTiles side by side, wrapping when large text needs the room. */
export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.row}>{children}</View>;
}

/** A large number above its label. */
export function StatTile({ value, label, onPress }: StatTileProps): ReactNode {
    const card = (
        <Card style={styles.card}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="secondary" color="textMuted">
                {label}
            </AppText>
        </Card>
    );

    return onPress ? (
        <Touchable label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
            {card}
        </Touchable>
    ) : (
        <View accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
            {card}
        </View>
    );
}
