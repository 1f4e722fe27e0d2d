import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BookRowsSkeleton } from "@/components/skeletons/BookRowsSkeleton";
import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import type { ShelfLayout } from "@/models/shelf-query";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { getGridColumns, GRID_CAPTION_HEIGHT, GRID_GAP } from "./GridLayoutRow";
import { SPINE_ROW_HEIGHT } from "./SpinesLayoutRow";

const ROW_COUNT = 3;

const styles = StyleSheet.create({
    list: { padding: SCREEN_MARGIN, gap: SPACING.lg },
    gridRow: { flexDirection: "row", gap: GRID_GAP, marginBottom: GRID_CAPTION_HEIGHT },
});

/** The loading state of `layout` in a list that is `width` points wide. */
export function LayoutSkeleton({ layout, width }: { layout: ShelfLayout; width: number }): ReactNode {
    if (layout === "list") {
        return <BookRowsSkeleton />;
    }
    const { columnCount, coverWidth } = getGridColumns(width);
    const covers = Array.from({ length: columnCount }, (_, index) => (
        <SkeletonBlock key={index} width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
    ));

    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
            <SkeletonBlock width={96} height={12} />
            {Array.from({ length: ROW_COUNT }, (_, index) =>
                layout === "spines" ? (
                    <SkeletonBlock key={index} height={SPINE_ROW_HEIGHT - SPACING.lg} />
                ) : (
                    <View key={index} style={styles.gridRow}>
                        {covers}
                    </View>
                ),
            )}
        </View>
    );
}
