import { router } from "expo-router";

import type { Period } from "@/models/period";
import type { ReadFilter, ReadFilterKind } from "@/models/read-filter";
import type { CategoryCount } from "@/models/statistics";

/** Opens the list of the books behind the figure of `kind` in `period`, narrowed to `category` when given. */
export function navigateToReads(period: Period, kind: ReadFilterKind, category?: CategoryCount): void {
    const filter: ReadFilter = { period, kind, ...(category && { value: category.key, label: category.label }) };
    router.navigate({ pathname: "/reads", params: filter });
}
