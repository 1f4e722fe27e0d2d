import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LayoutSkeleton } from "@/components/shelf/layouts/LayoutSkeleton";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from "@/styles/layout";

const CHIP_WIDTHS = [44, 112, 116, 72, 80];

const styles = StyleSheet.create({
    chips: {
        height: MIN_TOUCH_SIZE,
        paddingLeft: SCREEN_MARGIN,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.sm,
        overflow: "hidden",
    },
});

/** The loading state of the genre chips, and of a grid that is `width` points wide. */
export function DiscoverSkeleton({ width }: { width: number }): ReactNode {
    return (
        <>
            <View style={styles.chips}>
                {CHIP_WIDTHS.map((chipWidth) => (
                    <SkeletonBlock key={chipWidth} width={chipWidth} height={34} borderRadius={RADII.round} />
                ))}
            </View>
            <LayoutSkeleton layout="grid" width={width} />
        </>
    );
}
