import { StyleSheet } from "react-native";

import { SHADOWS } from "@/styles/colors";
import { COVER_EDGE_COLORS } from "@/styles/cover-design";
import { memoizeByKey } from "@/utils/memoize";

/** Returns the styles of a cover with the corner `radius`, and of its bound edge. */
export const getCoverShapeStyles = memoizeByKey((radius: number) =>
    StyleSheet.create({
        cover: { borderRadius: radius, boxShadow: SHADOWS.cover },
        edge: {
            position: "absolute",
            width: "5.5%",
            minWidth: radius,
            height: "100%",
            borderTopLeftRadius: radius,
            borderBottomLeftRadius: radius,
            borderRightWidth: 1,
            borderColor: COVER_EDGE_COLORS.highlight,
            backgroundColor: COVER_EDGE_COLORS.shade,
        },
    }),
);
