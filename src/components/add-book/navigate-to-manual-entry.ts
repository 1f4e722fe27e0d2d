import { router } from "expo-router";

import { toManualEntryParams } from "@/models/catalog-search";

/** Opens the manual form, prefilled with the title or ISBN in `query`. */
export function navigateToManualEntry(query: string): void {
    router.navigate({ pathname: "/add/manual", params: toManualEntryParams(query) });
}
