import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import type { Book } from "@/models/book";
import { applyOpacity } from "@/styles/colors";
import { getCoverDesign } from "@/styles/cover-design";

/** A gradient in the generated cover's color at the top of Book Detail. A photographed cover gets the accent color. */
export function CoverTint({ book }: { book: Book }): ReactNode {
    const { colors } = useTheme();
    const color = book.coverLocalPath ? colors.accent : getCoverDesign(book).background;
    return (
        <LinearGradient
            colors={[applyOpacity(color, 0.26), applyOpacity(color, 0)]}
            style={{ position: "absolute", width: "100%", height: 320, pointerEvents: "none" }}
        />
    );
}
