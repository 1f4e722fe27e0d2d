import { router } from "expo-router";
import type { ReactNode } from "react";

import { IconButton } from "@/components/controls/IconButton";

/** The header button that opens Discover. */
export function DiscoverButton(): ReactNode {
    return (
        <IconButton
            icon="compass-outline"
            label="Discover small-press books"
            onPress={() => router.navigate("/discover")}
        />
    );
}
