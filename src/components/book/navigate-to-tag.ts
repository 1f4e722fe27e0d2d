import { router } from "expo-router";

import type { TagKind } from "@/models/book";

/** Opens the list of the books that have the tag `label` of `kind`. */
export function navigateToTag(kind: Exclude<TagKind, "shelf">, label: string): void {
    router.navigate({ pathname: "/tag", params: { kind, label } });
}
