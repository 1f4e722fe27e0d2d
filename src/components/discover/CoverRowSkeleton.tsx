import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { COVER_ASPECT_RATIO } from "@/styles/cover-design";
import { SPACING } from "@/styles/layout";

interface CoverRowSkeletonProps {
    coverCount: number;
    coverWidth: number;
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: SPACING.md, overflow: "hidden" } });

/** The loading state of a row of covers. */
export function CoverRowSkeleton({ coverCount, coverWidth }: CoverRowSkeletonProps): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.row}>
            {Array.from({ length: coverCount }, (_, index) => (
                <SkeletonBlock key={index} width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
            ))}
        </View>
    );
}
