import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ScrollRow } from "@/components/ui/ScrollRow";
import { SPACING } from "@/styles/layout";

interface ChipRowProps {
    isScrollable?: boolean;
    children: ReactNode;
}

const styles = StyleSheet.create({ content: { columnGap: SPACING.sm } });

/** Lays out Chips. They wrap, or with `isScrollable` on a phone stay on one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable = false, children }: ChipRowProps): ReactNode {
    return (
        <ScrollRow isScrollable={isScrollable} contentStyle={styles.content}>
            {children}
        </ScrollRow>
    );
}
