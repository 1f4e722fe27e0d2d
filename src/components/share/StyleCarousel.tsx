import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/controls/Chip";
import { useIsStyleLocked } from "@/hooks/share/use-is-style-locked";
import { usePreviewSize } from "@/hooks/share/use-preview-size";
import { CARD_FORMAT_LABELS, type CardOptions, getCardAspectRatio } from "@/models/card-options";
import { createCaption } from "@/models/card-text";
import { PALETTE_LABELS, PALETTE_NAMES, type PaletteName } from "@/models/settings";
import { CARD_NAMES, type CardContent } from "@/models/share-card";
import { SHADOWS } from "@/styles/colors";
import { SPACING } from "@/styles/layout";

import { ShareCardView } from "./cards/ShareCardView";
import { CenteredCarousel } from "./CenteredCarousel";

interface StyleCarouselProps extends CardOptions {
    content: CardContent;
    handle: string;
    /** False draws only the card in `cardStyle`. */
    showsNeighbors: boolean;
    onChange: (cardStyle: PaletteName) => void;
}

const CARD_STYLES = [...PALETTE_NAMES];

/** The share of the width that a card may take, which leaves the edges of its neighbors in view. */
const MAX_CARD_WIDTH_RATIO = 0.8;
const SHADOW_CLEARANCE = 32;

const styles = StyleSheet.create({
    container: { marginVertical: -SPACING.sm },
    card: { marginBottom: SPACING.md, boxShadow: SHADOWS.floating },
    unlock: { position: "absolute", bottom: 0, alignSelf: "center" },
});

/** Previews the card, one style a page. A locked style has a button that opens Support. */
export function StyleCarousel(props: StyleCarouselProps): ReactNode {
    const { content, handle, format, cardStyle, showsNeighbors, onChange } = props;
    const { width, height, isBesideControls } = usePreviewSize();
    const isLocked = useIsStyleLocked(cardStyle);
    const aspectRatio = getCardAspectRatio(format);
    const cardWidth = Math.floor(Math.min(width * MAX_CARD_WIDTH_RATIO, (height - SHADOW_CLEARANCE) * aspectRatio));
    // Beside the controls, the carousel ends in the middle of the screen, so the neighbors stay out of view.
    const itemWidth = isBesideControls ? width : cardWidth;
    const appearance = `${PALETTE_LABELS[cardStyle]} ${CARD_FORMAT_LABELS[format]}${isLocked ? ", watermarked" : ""}`;

    const renderCard = (itemStyle: PaletteName): ReactNode =>
        (showsNeighbors || itemStyle === cardStyle) && (
            <View style={styles.card}>
                <ShareCardView
                    content={content}
                    handle={handle}
                    format={format}
                    cardStyle={itemStyle}
                    width={cardWidth}
                />
            </View>
        );

    return (
        <View style={styles.container}>
            <View
                accessible
                role="img"
                aria-label={`${CARD_NAMES[content.kind]}, ${appearance}. ${createCaption(content)}`}
            >
                <CenteredCarousel
                    items={CARD_STYLES}
                    selectedIndex={CARD_STYLES.indexOf(cardStyle)}
                    width={width}
                    height={height}
                    itemWidth={itemWidth}
                    onSelect={(index) => onChange(CARD_STYLES[index] ?? cardStyle)}
                    renderItem={renderCard}
                />
            </View>
            {isLocked && (
                <View style={styles.unlock}>
                    <Chip
                        icon="lock-closed"
                        label={`Unlock ${PALETTE_LABELS[cardStyle]}`}
                        onPress={() => router.navigate("/support")}
                    />
                </View>
            )}
        </View>
    );
}
