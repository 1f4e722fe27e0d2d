import type { ReactNode } from "react";
import { View } from "react-native";

import { RADII, SCREEN_MARGIN, SPACING } from "@/styles/layout";

import { BookRowsSkeleton } from "./BookRowsSkeleton";
import { SkeletonBlock } from "./SkeletonBlock";

/** The loading state of Book Detail. */
export function BookDetailSkeleton(): ReactNode {
    return (
        <View style={{ marginTop: -SPACING.md }}>
            <BookRowsSkeleton rowCount={1} coverWidth={124} />
            <View style={{ paddingHorizontal: SCREEN_MARGIN, gap: SPACING.lg }}>
                <SkeletonBlock width="70%" height={34} borderRadius={RADII.round} />
                <SkeletonBlock height={88} borderRadius={RADII.card} />
            </View>
        </View>
    );
}
