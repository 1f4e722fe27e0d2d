import type { ReactNode } from "react";
import { View } from "react-native";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { RADII, SPACING } from "@/styles/layout";

/** The shape of a LibraryOverview that is loading. */
export function LibraryOverviewSkeleton(): ReactNode {
    return (
        <View style={{ alignItems: "center", paddingTop: SPACING.sm, gap: SPACING.lg }}>
            <SkeletonBlock width={200} height={128} borderRadius={RADII.control} />
            <SkeletonBlock width="60%" height={34} />
            <SkeletonBlock width="80%" height={42} />
            <SkeletonBlock height={76} borderRadius={RADII.card} />
        </View>
    );
}
