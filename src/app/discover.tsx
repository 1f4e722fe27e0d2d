import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DiscoverGrid } from "@/components/discover/DiscoverGrid";
import { Screen } from "@/components/ui/Screen";

export default function DiscoverScreen(): ReactNode {
    const { genre } = useLocalSearchParams<{ genre?: string }>();
    return (
        <Screen title="Discover" width="wide">
            <DiscoverGrid key={genre} initialGenre={genre || null} />
        </Screen>
    );
}
