import { RECORD_TYPES } from "@/models/records";

import { RECORD_TABLES } from "./record-tables";
import { bookTags } from "./schema/books";
import { syncedCovers, unknownRecords } from "./schema/sync-state";
import type { Transaction } from "./transaction";

/** Removes every record and derived row, and writes no tombstones. Local values, purchases and cover files remain. */
export async function clearLibrary({ connection, changedScopes }: Transaction): Promise<void> {
    for (const table of [...Object.values(RECORD_TABLES), bookTags, unknownRecords, syncedCovers]) {
        await connection.delete(table);
    }
    RECORD_TYPES.forEach((type) => changedScopes.add(type));
}
