import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SkeletonBlock } from "@/components/skeletons/SkeletonBlock";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/styles/layout";

const styles = StyleSheet.create({ list: { gap: SPACING.md } });

/** The loading state of `cardCount` EntryCards. */
export function EntryCardsSkeleton({ cardCount, style }: { cardCount: number; style?: ViewProps["style"] }): ReactNode {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
            {Array.from({ length: cardCount }, (_, index) => (
                <Card key={index}>
                    <SkeletonBlock height={17} />
                    <SkeletonBlock width="75%" height={17} />
                    <SkeletonBlock width="35%" height={13} />
                </Card>
            ))}
        </View>
    );
}
