import { eq, type SQL } from "drizzle-orm";
import type { z } from "zod";

import { localValues } from "./schema/local-values";
import type { Connection, Transaction } from "./transaction";

/** Names a value that is neither synced nor backed up, such as a draft, the timer or the sync cursor. */
export interface LocalValue<Value> {
    key: string;
    schema: z.ZodType<Value>;
}

/** Returns the stored value, or null when it is absent or does not match its schema. */
export async function getLocalValue<Value>(
    connection: Connection,
    { key, schema }: LocalValue<Value>,
): Promise<Value | null> {
    const [row] = await connection.select().from(localValues).where(eq(localValues.key, key));
    return row ? (schema.safeParse(row.value).data ?? null) : null;
}

/** Stores `value`; null removes it. */
export async function setLocalValue<Value>(
    { connection, changedScopes }: Transaction,
    { key }: LocalValue<Value>,
    value: Value | null,
): Promise<void> {
    changedScopes.add(`localValue:${key}`);
    if (value === null) {
        await connection.delete(localValues).where(eq(localValues.key, key));
        return;
    }
    await connection
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
}

/** Removes the values that match `condition`, or all of them. */
export async function deleteLocalValues({ connection, changedScopes }: Transaction, condition?: SQL): Promise<void> {
    const deletedRows = await connection.delete(localValues).where(condition).returning({ key: localValues.key });
    deletedRows.forEach(({ key }) => changedScopes.add(`localValue:${key}`));
}
