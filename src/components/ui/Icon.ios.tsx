import { type SFSymbol, SymbolView } from "expo-symbols";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";

import { DEFAULT_ICON_SIZE, FontIcon, type IconName, type IconProps } from "./FontIcon";

const SYMBOL_NAMES: Partial<Record<IconName, SFSymbol>> = {
    add: "plus",
    "archive-outline": "archivebox",
    "barcode-outline": "barcode.viewfinder",
    "calendar-outline": "calendar",
    "camera-outline": "camera",
    "compass-outline": "safari",
    create: "square.and.pencil",
    "create-outline": "square.and.pencil",
    "download-outline": "square.and.arrow.down",
    "ellipsis-horizontal": "ellipsis",
    "ellipsis-horizontal-outline": "ellipsis",
    flame: "flame.fill",
    "headset-outline": "headphones",
    "heart-outline": "heart",
    home: "house.fill",
    "home-outline": "house",
    "information-circle-outline": "info.circle",
    library: "books.vertical.fill",
    "library-outline": "books.vertical",
    "moon-outline": "moon",
    "search-outline": "magnifyingglass",
    "share-outline": "square.and.arrow.up",
    shuffle: "shuffle",
    "stats-chart": "chart.bar.fill",
    "stats-chart-outline": "chart.bar",
    "sunny-outline": "sun.max",
    "timer-outline": "timer",
    "trash-outline": "trash",
};

/** A decorative icon: the SF Symbol for `name` where one is mapped, otherwise its Ionicons glyph. */
export function Icon({ name, size = DEFAULT_ICON_SIZE, color = "text" }: IconProps): ReactNode {
    const { colors } = useTheme();
    const symbolName = SYMBOL_NAMES[name];
    if (!symbolName) {
        return <FontIcon name={name} size={size} color={color} />;
    }
    return <SymbolView name={symbolName} size={size} tintColor={colors[color]} accessibilityElementsHidden />;
}
