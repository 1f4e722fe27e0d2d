import { type EntryTarget, findTargetDraft } from "@/models/entry-draft";
import { createEntryValues, type EntryValues, toNoteValues, toQuoteValues } from "@/models/entry-form";
import type { EntryKind } from "@/models/journal-entry";
import { getPositionUnit } from "@/models/position";
import { findOpenRead } from "@/models/read-order";
import { findBookDetail } from "@/storage/book-detail-storage";
import { listCurrentReads } from "@/storage/home-storage";
import { findRecord } from "@/storage/record-queries";
import type { Connection } from "@/storage/transaction";
import type { CalendarDate } from "@/utils/dates";

import { listDrafts } from "./draft-storage";

/** What the entry editor starts from. */
export interface EditorState {
    kind: EntryKind;
    entryId: string;
    isNew: boolean;
    /** The stored entry, or the empty inputs of a new one. */
    savedValues: EntryValues;
    /** `savedValues` with the draft or the captured text applied. */
    initialValues: EntryValues;
    isDraftRestored: boolean;
}

async function findStoredValues(
    connection: Connection,
    kind: EntryKind,
    entryId: string,
): Promise<Partial<EntryValues> | null> {
    if (kind === "quote") {
        const quote = await findRecord(connection, "quote", entryId);
        return quote && toQuoteValues(quote);
    }
    if (kind === "note") {
        const note = await findRecord(connection, "note", entryId);
        return note && toNoteValues(note);
    }
    const read = await findRecord(connection, "read", entryId);
    return read && { bookId: read.bookId, text: read.review ?? "" };
}

/**
 * Loads the editor's state for `target`; a new entry gets `defaults.entryId` and `defaults.today`.
 * Returns null when `target.entryId` has neither a record nor a draft.
 */
export async function loadEditorState(
    connection: Connection,
    target: EntryTarget,
    defaults: { entryId: string; today: CalendarDate },
): Promise<EditorState | null> {
    const { kind, capturedText } = target;
    const draft = findTargetDraft(await listDrafts(connection), target);
    const entryId = target.entryId ?? draft?.entryId;
    const storedValues = entryId ? await findStoredValues(connection, kind, entryId) : null;
    if (entryId !== undefined && !storedValues && !draft) {
        return null;
    }

    const bookId = storedValues?.bookId ?? target.bookId ?? draft?.values.bookId;
    const detail = bookId ? await findBookDetail(connection, bookId) : (await listCurrentReads(connection))[0];
    const latestRead = detail?.reads.at(-1);
    if (kind === "review" && entryId === undefined && latestRead) {
        return loadEditorState(connection, { kind, entryId: latestRead.id }, defaults);
    }

    const format = detail ? (findOpenRead(detail.reads) ?? detail.book).format : "print";
    const savedValues = createEntryValues(defaults.today, {
        bookId: detail?.book.id ?? "",
        positionUnit: kind === "note" ? getPositionUnit(format) : "pages",
        ...storedValues,
    });
    const capturedValues: Partial<EntryValues> = capturedText ? { text: capturedText, origin: "camera" } : {};
    return {
        kind,
        entryId: entryId ?? defaults.entryId,
        isNew: savedValues.text === "",
        savedValues,
        initialValues: draft?.values ?? { ...savedValues, ...capturedValues },
        isDraftRestored: draft !== undefined,
    };
}
