import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { SkeletonBlock } from "./SkeletonBlock";

const styles = StyleSheet.create({
    list: { padding: SCREEN_MARGIN, gap: SPACING.lg },
    row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    lines: { flex: 1, gap: SPACING.sm },
});

/** The loading state of rows that each have a cover and two lines of text. */
export function BookRowsSkeleton({
    rowCount = 6,
    coverWidth = 48,
}: {
    rowCount?: number;
    coverWidth?: number;
}): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <SkeletonBlock width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
                    <View style={styles.lines}>
                        <SkeletonBlock width="70%" height={16} />
                        <SkeletonBlock width="45%" height={12} />
                    </View>
                </View>
            ))}
        </View>
    );
}
