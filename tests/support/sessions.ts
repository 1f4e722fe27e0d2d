import { createRecord } from "./factories";

/** Stores a Session of the Read with `ids` for each entry of `positionByDate`. */
export async function createSessions(database, ids, positionByDate) {
    for (const [date, toPos] of Object.entries(positionByDate)) {
        await createRecord(database, "session", { ...ids, date, toPos });
    }
}
