import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/controls/Touchable";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import type { Product } from "@/services/billing";
import { SPACING } from "@/styles/layout";

interface TipJarProps {
    tips: readonly Product[];
    isDisabled: boolean;
    onBuy: (productId: string) => void;
}

const styles = StyleSheet.create({
    tips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    target: { flexGrow: 1, minWidth: "30%" },
    tip: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACING.sm, gap: 0 },
});

/** One button per tip amount. */
export function TipJar({ tips, isDisabled, onBuy }: TipJarProps): ReactNode {
    return (
        <Section title="Leave a tip">
            <View style={styles.tips}>
                {tips.map(({ productId, title, displayPrice }) => (
                    <Touchable
                        key={productId}
                        label={`Tip ${displayPrice}, ${title}`}
                        disabled={isDisabled}
                        onPress={() => onBuy(productId)}
                        style={styles.target}
                    >
                        <Card style={styles.tip}>
                            <AppText variant="heading" color="accent">
                                {displayPrice}
                            </AppText>
                            <AppText variant="secondary" color="textMuted">
                                {title}
                            </AppText>
                        </Card>
                    </Touchable>
                ))}
            </View>
            <AppText variant="secondary" color="textMuted">
                A tip is a one-time thank-you, and unlocks nothing.
            </AppText>
        </Section>
    );
}
