import { z } from "zod";

import { type EntryDraft, entryDraftSchema } from "@/models/entry-draft";
import { getLocalValue, type LocalValue, setLocalValue } from "@/storage/local-value-storage";
import type { Connection, Transaction } from "@/storage/transaction";

export const ENTRY_DRAFTS: LocalValue<EntryDraft[]> = { key: "entryDrafts", schema: z.array(entryDraftSchema) };

/** Returns every draft, the most recently changed first. */
export async function listDrafts(connection: Connection): Promise<EntryDraft[]> {
    return (await getLocalValue(connection, ENTRY_DRAFTS)) ?? [];
}

/** Stores `draft` for the entry with `entryId`; null removes it. */
export async function setDraft(transaction: Transaction, entryId: string, draft: EntryDraft | null): Promise<void> {
    const drafts = await listDrafts(transaction.connection);
    const otherDrafts = drafts.filter((storedDraft) => storedDraft.entryId !== entryId);
    await setLocalValue(transaction, ENTRY_DRAFTS, draft ? [draft, ...otherDrafts] : otherDrafts);
}
