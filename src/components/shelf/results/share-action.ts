import { router } from "expo-router";

import type { SheetAction } from "@/components/sheet/ActionSheet";
import type { IconName } from "@/components/ui/Icon";

/** Returns the action that opens the share card of `shelfId`, which is a status or a custom shelf's id. */
export function createShareAction(shelfId: string): SheetAction & { icon: IconName } {
    return {
        label: "Share this shelf",
        icon: "share-outline",
        onPress: () => router.navigate({ pathname: "/share", params: { card: "shelf", shelfId } }),
    };
}
