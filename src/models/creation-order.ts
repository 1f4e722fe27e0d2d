import { compareStrings } from "@/utils/collections";

import type { RecordMetadata } from "./fields";

type CreationKey = Pick<RecordMetadata, "createdAt" | "id">;

/** Orders records oldest first. Both fields are immutable, so the order is the same on every device. */
export function compareByCreation(first: CreationKey, second: CreationKey): number {
    return first.createdAt - second.createdAt || compareStrings(first.id, second.id);
}
