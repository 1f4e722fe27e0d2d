import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { type CardOptions, getCardAspectRatio } from "@/models/card-options";
import { CARD_LAYOUT_WIDTH, CARD_MARGIN, CARD_VERTICAL_PADDING, getCardColors } from "@/styles/card-design";

import { CardContext } from "./card-context";
import { CardText, FittedCardText } from "./CardText";
import { Watermark } from "./Watermark";

export interface CardFrameProps extends CardOptions {
    /** The width to draw the card at, in points. */
    width: number;
    handle: string;
    hasWatermark: boolean;
    ref?: Ref<View>;
    children: ReactNode;
}

const HANDLE_WIDTH = 340;

const styles = StyleSheet.create({
    viewport: { overflow: "hidden" },
    card: { position: "absolute", width: CARD_LAYOUT_WIDTH, paddingHorizontal: CARD_MARGIN, gap: 14 },
    border: { position: "absolute", inset: 18, borderWidth: 1.5 },
    body: { flex: 1 },
    footer: { height: 30, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});

/** The background, border and signature of a card. Lays `children` out at CARD_LAYOUT_WIDTH and scales to `width`. */
export function CardFrame(props: CardFrameProps): ReactNode {
    const { format, cardStyle, width, handle, hasWatermark, ref, children } = props;
    const colors = getCardColors(cardStyle);
    const height = width / getCardAspectRatio(format);
    const layoutHeight = CARD_LAYOUT_WIDTH / getCardAspectRatio(format);
    const scaledLayout = {
        height: layoutHeight,
        left: (width - CARD_LAYOUT_WIDTH) / 2,
        top: (height - layoutHeight) / 2,
        transform: [{ scale: width / CARD_LAYOUT_WIDTH }],
    };

    return (
        <CardContext value={{ format, colors }}>
            <View
                ref={ref}
                aria-hidden
                collapsable={false}
                style={[styles.viewport, { width, height, backgroundColor: colors.background }]}
            >
                <View style={[styles.card, CARD_VERTICAL_PADDING[format], scaledLayout]}>
                    <View style={[styles.border, { borderColor: colors.frame }]} />
                    <View style={styles.body}>{children}</View>
                    <View style={styles.footer}>
                        <FittedCardText color="textMuted" fontSize={19} width={HANDLE_WIDTH}>
                            {handle}
                        </FittedCardText>
                        <CardText variant="wordmark" color="textMuted" fontSize={23}>
                            Deckle
                        </CardText>
                    </View>
                    {hasWatermark && <Watermark />}
                </View>
            </View>
        </CardContext>
    );
}
