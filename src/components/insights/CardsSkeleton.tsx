import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { RADII, SPACING } from "@/styles/layout";

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });

/** The loading state of a stack of cards with the given `heights`. */
export function CardsSkeleton({ heights }: { heights: readonly number[] }): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
            {heights.map((height, index) => (
                <SkeletonBlock key={index} height={height} borderRadius={RADII.card} />
            ))}
        </View>
    );
}
