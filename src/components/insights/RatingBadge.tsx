import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatNumber } from "@/utils/number-format";

const styles = StyleSheet.create({ badge: { flexDirection: "row", alignItems: "center", gap: 3 } });

/** One star and the value of `rating`; nothing when it is null. */
export function RatingBadge({ rating }: { rating: number | null }): ReactNode {
    if (rating === null) {
        return null;
    }
    return (
        <View style={styles.badge}>
            <Icon name="star" size={13} color="star" />
            <AppText variant="secondary" color="textMuted">
                {formatNumber(rating)}
            </AppText>
        </View>
    );
}
