import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { TextButton } from "@/components/controls/TextButton";
import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { createStylesHook } from "@/hooks/theme/create-styles-hook";
import type { CategoryCount } from "@/models/statistics";
import { listIntensityColors } from "@/styles/chart-colors";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/styles/layout";
import { formatCount, formatNumber } from "@/utils/number-format";

import { RatingBadge } from "./RatingBadge";

export interface RankingMeasure {
    /** Sets the length of the bar. */
    amount: number;
    text: string;
    /** Replaces `text` and `rating` for screen readers. */
    description: string;
    rating: number | null;
}

interface RankingSectionProps<Item> {
    title: string;
    items: readonly Item[];
    /** Defaults to the item's number of books. */
    measureItem?: (item: Item) => RankingMeasure;
    onSelect: (item: Item) => void;
}

const COLLAPSED_ROW_COUNT = 5;

const useStyles = createStylesHook((colors) => ({
    card: { paddingVertical: SPACING.sm, gap: 0 },
    row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 7, gap: 5 },
    text: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    label: { flex: 1 },
    bar: { height: 6, minWidth: 6, borderRadius: RADII.round, backgroundColor: listIntensityColors(colors)[1] },
    longestBar: { backgroundColor: colors.accent },
}));

function measureReadCount({ readCount }: CategoryCount): RankingMeasure {
    return {
        amount: readCount,
        text: formatNumber(readCount),
        description: formatCount(readCount, "book"),
        rating: null,
    };
}

/** A titled card of horizontal bars, each a button. It renders nothing when `items` is empty. */
export function RankingSection<Item extends CategoryCount>(props: RankingSectionProps<Item>): ReactNode {
    const { title, items, measureItem = measureReadCount, onSelect } = props;
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    if (items.length === 0) {
        return null;
    }

    const rows = (isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map((item) => ({
        item,
        ...measureItem(item),
    }));
    const maxAmount = Math.max(1, ...rows.map((row) => row.amount));
    const hasSingleLeader = rows.filter((row) => row.amount === maxAmount).length === 1;
    const toggleLabel = isExpanded ? "Show fewer" : "Show more";
    const toggleButton = (
        <TextButton
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
            onPress={() => setIsExpanded(!isExpanded)}
        />
    );

    return (
        <Section title={title} action={items.length > COLLAPSED_ROW_COUNT && toggleButton}>
            <Card style={styles.card}>
                {rows.map(({ item, amount, text, description, rating }) => (
                    <Touchable
                        key={item.key}
                        label={`${item.label}, ${description}`}
                        onPress={() => onSelect(item)}
                        style={styles.row}
                    >
                        <View style={styles.text}>
                            <AppText numberOfLines={2} style={styles.label}>
                                {item.label}
                            </AppText>
                            <RatingBadge rating={rating} />
                            <AppText variant="bodyStrong">{text}</AppText>
                        </View>
                        <View
                            style={[
                                styles.bar,
                                hasSingleLeader && amount === maxAmount && styles.longestBar,
                                { width: `${(amount / maxAmount) * 100}%` },
                            ]}
                        />
                    </Touchable>
                ))}
            </Card>
        </Section>
    );
}
