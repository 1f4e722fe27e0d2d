import type { RecordByType, RecordInput, RecordType } from "./records";

const EMPTY_DATE = "1970-01-01";

/** For each type, the fields of a tombstone. Every field that is not listed returns to its default. */
const TOMBSTONE_FACTORIES: { [Type in RecordType]: (record: RecordByType[Type]) => RecordInput<Type> } = {
    book: ({ importKeys }) => ({ importKeys, title: "", isErased: true }),
    read: ({ bookId, importKey, outcome, format }) => ({ bookId, importKey, outcome, format }),
    session: ({ bookId, readId, importKey }) => ({ bookId, readId, importKey, date: EMPTY_DATE, toPos: 0 }),
    shelf: () => ({ name: "" }),
    reviewCopy: ({ bookId }) => ({ bookId, source: "", dueAt: EMPTY_DATE }),
    quote: ({ bookId, importKey }) => ({ bookId, importKey, text: "" }),
    note: ({ bookId, importKey }) => ({ bookId, importKey, date: EMPTY_DATE, text: "" }),
    goal: ({ year }) => ({ year, targetBookCount: 1 }),
    readerCard: () => ({}),
};

/** Returns the fields that remain of `record` after deletion: its references and import key, and no reader content. */
export function getTombstoneFields<Type extends RecordType>(type: Type, record: RecordByType[Type]): RecordInput<Type> {
    return TOMBSTONE_FACTORIES[type](record);
}
