import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY } from "@/styles/layout";

const styles = StyleSheet.create({ stale: { opacity: DISABLED_OPACITY } });

/** Dims `children` and marks them busy while `isStale`, which is while their replacement loads. */
export function StaleView({ isStale, children }: { isStale: boolean; children: ReactNode }): ReactNode {
    return (
        <View aria-busy={isStale} style={isStale && styles.stale}>
            {children}
        </View>
    );
}
