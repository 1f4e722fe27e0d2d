import type { RecordByType, RecordType } from "./records";

/** A list of records for each type. */
export type RecordLists = { [Type in RecordType]: RecordByType[Type][] };

/** Returns an empty list for each record type. */
export function createRecordLists(): RecordLists {
    return {
        book: [],
        read: [],
        session: [],
        shelf: [],
        reviewCopy: [],
        quote: [],
        note: [],
        goal: [],
        readerCard: [],
    };
}
