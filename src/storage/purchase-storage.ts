import { desc } from "drizzle-orm";

import type { Purchase } from "@/models/purchase";

import { purchases } from "./schema/profile";
import { upsertRows } from "./sql-helpers";
import type { Connection, Transaction } from "./transaction";

/** Returns the purchases recorded on this device, latest first. */
export function listPurchases(connection: Connection): Promise<Purchase[]> {
    return connection.select().from(purchases).orderBy(desc(purchases.date));
}

/** Records `verifiedPurchases`. Each `receiptId` is stored once, however often it is restored. */
export async function savePurchases(transaction: Transaction, verifiedPurchases: readonly Purchase[]): Promise<void> {
    await upsertRows(transaction.connection, purchases, verifiedPurchases);
    transaction.changedScopes.add("purchase");
}
