import { createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { getCardOptions, saveCardOptions } from "./card-options-storage";

let database;

function saveStyle(kind, cardStyle) {
    return database.write((transaction) => saveCardOptions(transaction, kind, { format: "story", cardStyle }));
}

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

test("keeps the Reader Card's style when another card uses a different one", async () => {
    await createRecord(database, "readerCard", { id: "reader-card" });

    await saveStyle("reader", "plum");
    await saveStyle("year", "midnight");

    expect(await getCardOptions(database.connection, "reader")).toEqual({ format: "story", cardStyle: "plum" });
});

test("creates no Reader Card when another card is exported", async () => {
    await saveStyle("year", "midnight");

    expect(await listLiveRecords(database, "readerCard")).toEqual([]);
});

test("opens an unknown style as Parchment", async () => {
    await createRecord(database, "readerCard", { id: "reader-card", style: "marbled" });

    expect(await getCardOptions(database.connection, "reader")).toEqual({ format: "post", cardStyle: "parchment" });
});
