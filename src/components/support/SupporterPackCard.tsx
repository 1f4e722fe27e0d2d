import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BookCardBody } from "@/components/share/cards/BookCardBody";
import { CardFrame } from "@/components/share/cards/CardFrame";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useSettings } from "@/hooks/settings/use-settings";
import type { BookCoverFields } from "@/models/book";
import { MAX_RATING } from "@/models/rating";
import { PALETTE_LABELS, type PaletteName } from "@/models/settings";
import { CONTENT_MAX_WIDTHS, SPACING } from "@/styles/layout";

const STYLE_SAMPLES: { cardStyle: PaletteName; book: BookCoverFields }[] = [
    { cardStyle: "midnight", book: { title: "Passing", authors: ["Nella Larsen"] } },
    { cardStyle: "evergreen", book: { title: "My Ántonia", authors: ["Willa Cather"] } },
    { cardStyle: "terracotta", book: { title: "Orlando", authors: ["Virginia Woolf"] } },
    { cardStyle: "plum", book: { title: "Ethan Frome", authors: ["Edith Wharton"] } },
];

/** The screen margins, the card's padding and the gaps between the samples. */
const HORIZONTAL_SPACING = 86;

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    heading: { gap: SPACING.xs },
    samples: { flexDirection: "row", justifyContent: "space-between" },
    sample: { alignItems: "center", gap: SPACING.xs },
});

function StyleSamples(): ReactNode {
    const contentWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTHS.narrow);
    const width = (contentWidth - HORIZONTAL_SPACING) / STYLE_SAMPLES.length;
    return (
        <View style={styles.samples}>
            {STYLE_SAMPLES.map(({ cardStyle, book }) => (
                <View key={cardStyle} style={styles.sample}>
                    <CardFrame format="story" cardStyle={cardStyle} width={width} handle="" hasWatermark={false}>
                        <BookCardBody
                            content={{
                                kind: "book",
                                book,
                                heading: "Just finished",
                                summary: null,
                                rating: MAX_RATING,
                            }}
                        />
                    </CardFrame>
                    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
                        {PALETTE_LABELS[cardStyle]}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

/** Shows what the Supporter Pack adds. `children` is the offer, which is replaced by thanks once the pack is owned. */
export function SupporterPackCard({ children }: { children?: ReactNode }): ReactNode {
    const { supporter } = useSettings();
    return (
        <Card style={styles.card}>
            <View style={styles.heading}>
                <AppText role="heading" aria-level={2} variant="heading">
                    Supporter Pack
                </AppText>
                <AppText variant="secondary" color="textMuted">
                    Four more styles for every card you share. Pay once and keep them.
                </AppText>
            </View>
            <StyleSamples />
            {supporter ? (
                <ListRow
                    icon="checkmark-circle"
                    title="You have the Supporter Pack"
                    titleVariant="bodyStrong"
                    subtitle="Every style saves without a watermark."
                />
            ) : (
                children
            )}
        </Card>
    );
}
