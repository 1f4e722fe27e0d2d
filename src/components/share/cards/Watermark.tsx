import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_LAYOUT_WIDTH, WATERMARK_COLORS } from "@/styles/card-design";

import { CardText } from "./CardText";

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFillObject, alignItems: "center", justifyContent: "center" },
    band: {
        width: CARD_LAYOUT_WIDTH * 1.4,
        paddingVertical: 16,
        backgroundColor: WATERMARK_COLORS.band,
        transform: [{ rotate: "-24deg" }],
    },
    text: { color: WATERMARK_COLORS.text, letterSpacing: 3 },
});

/** The band across the middle of a card in a locked style. */
export function Watermark(): ReactNode {
    return (
        <View style={styles.overlay}>
            <View style={styles.band}>
                <CardText variant="label" fontSize={27} isCentered style={styles.text}>
                    Supporter Pack preview
                </CardText>
            </View>
        </View>
    );
}
