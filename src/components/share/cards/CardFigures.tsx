import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CardFigure } from "@/models/card-text";
import { CARD_CONTENT_WIDTH } from "@/styles/card-design";

import { CardText, FittedCardText } from "./CardText";

interface CardFiguresProps {
    figures: readonly CardFigure[];
    /** Stacks the figures in a column of this width. Without it they form a row across the card. */
    columnWidth?: number;
}

const FIGURE_GAP = 14;
const VALUE_HEIGHT = 40;

const styles = StyleSheet.create({
    fullRow: { flexDirection: "row", justifyContent: "space-between" },
    shortRow: { flexDirection: "row", gap: 3 * FIGURE_GAP },
    column: { gap: 22 },
    value: { height: VALUE_HEIGHT, justifyContent: "flex-end" },
});

/** Up to four values, each above its label. */
export function CardFigures({ figures, columnWidth }: CardFiguresProps): ReactNode {
    const figureWidth = columnWidth ?? (CARD_CONTENT_WIDTH + FIGURE_GAP) / Math.max(3, figures.length) - FIGURE_GAP;
    const rowStyle = figures.length < 3 ? styles.shortRow : styles.fullRow;

    return (
        <View style={columnWidth ? [styles.column, { width: columnWidth }] : rowStyle}>
            {figures.map(({ value, label, remainder }) => (
                <View key={label} style={{ maxWidth: figureWidth }}>
                    <View style={styles.value}>
                        <FittedCardText
                            variant="serif"
                            fontSize={30}
                            lineHeight={1.25}
                            width={figureWidth}
                            maxHeight={VALUE_HEIGHT}
                            maxLineCount={2}
                        >
                            {value}
                        </FittedCardText>
                    </View>
                    <CardText color="textMuted" fontSize={14}>
                        {label}
                    </CardText>
                    {remainder !== undefined && (
                        <CardText color="textMuted" fontSize={14}>
                            {remainder}
                        </CardText>
                    )}
                </View>
            ))}
        </View>
    );
}
