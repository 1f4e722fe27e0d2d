import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { SPACING } from "@/styles/layout";
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from "@/styles/typography";
import { estimateTextWidth } from "@/utils/text-fit";

import { AppText } from "./AppText";
import { Card, CARD_BORDER_WIDTH } from "./Card";

interface Tile {
    value: string;
    label: string;
    onPress?: () => void;
}

const MAX_COLUMN_COUNT = 3;
const TILE_INSET_WIDTH = 2 * (SPACING.md + CARD_BORDER_WIDTH);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    tile: { flexGrow: 1 },
    halfRowTile: { minWidth: "40%" },
    card: { flexGrow: 1, gap: 0, paddingHorizontal: SPACING.md },
});

function estimateLongestWordWidth(text: string, variant: TextVariant, fontScale: number): number {
    const fontSize = TEXT_VARIANTS[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
    return fontSize * Math.max(...text.split(" ").map(estimateTextWidth));
}

/** Returns the width at which none of `tiles` breaks its value or a word of its label. */
function estimateTileWidth(tiles: readonly Tile[], fontScale: number): number {
    const wordWidths = tiles.flatMap(({ value, label }) => [
        estimateLongestWordWidth(value, "heading", fontScale),
        estimateLongestWordWidth(label, "secondary", fontScale),
    ]);
    return Math.max(...wordWidths) + TILE_INSET_WIDTH;
}

function StatTile({ value, label, onPress, style }: Tile & { style: StyleProp<ViewStyle> }): ReactNode {
    const card = (
        <Card style={styles.card}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="secondary" color="textMuted">
                {label}
            </AppText>
        </Card>
    );

    return onPress ? (
        <Touchable label={`${value} ${label}`} onPress={onPress} style={style}>
            {card}
        </Touchable>
    ) : (
        <View accessible role="group" aria-label={`${value} ${label}`} style={style}>
            {card}
        </View>
    );
}

/** Large numbers above their labels, in tiles of equal width. They wrap when one needs the room, and four form two rows. */
export function StatTiles({ tiles }: { tiles: readonly Tile[] }): ReactNode {
    const { fontScale } = useWindowDimensions();
    const tileStyle = [
        styles.tile,
        tiles.length > MAX_COLUMN_COUNT && styles.halfRowTile,
        { flexBasis: estimateTileWidth(tiles, fontScale) },
    ];

    return (
        <View style={styles.row}>
            {tiles.map((tile, index) => (
                <StatTile key={index} {...tile} style={tileStyle} />
            ))}
        </View>
    );
}
