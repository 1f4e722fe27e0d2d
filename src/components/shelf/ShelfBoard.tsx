import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SHELF_BOARD_COLORS } from "@/styles/spine-design";
import { memoizeByKey } from "@/utils/memoize";

/** At a scale of 1. */
export const BOARD_HEIGHT = 9;

const getStyles = memoizeByKey((scale: number) =>
    StyleSheet.create({
        board: {
            alignSelf: "stretch",
            height: BOARD_HEIGHT * scale,
            borderRadius: 2 * scale,
            backgroundColor: SHELF_BOARD_COLORS.face,
            boxShadow: `0 ${4 * scale}px ${5 * scale}px ${-scale}px ${SHELF_BOARD_COLORS.shadow}`,
        },
    }),
);

/** The board under a row of BookSpines of the same `scale`. It fills its parent's width. */
export function ShelfBoard({ scale = 1 }: { scale?: number }): ReactNode {
    return <View style={getStyles(scale).board} />;
}
