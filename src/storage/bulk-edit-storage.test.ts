import { createRecord, listLiveRecords } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { applyBulkEdit } from "./bulk-edit-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
    await createRecord(database, "book", { id: "a", tropes: ["Slow-Burn", "heist"], heat: "mild" });
    await createRecord(database, "book", { id: "b" });
});

function editBooks(edit) {
    return database.write((transaction) => applyBulkEdit(transaction, ["a", "b"], edit));
}

test("adds a tag to the books that lack it in any spelling", async () => {
    await editBooks({ field: "tropes", operation: "add", values: ["slow burn"] });

    expect(await listLiveRecords(database, "book")).toMatchObject([
        { tropes: ["Slow-Burn", "heist"] },
        { tropes: ["slow burn"] },
    ]);
});

test("removes a tag in any spelling and keeps the others", async () => {
    await editBooks({ field: "tropes", operation: "remove", values: ["slow burn"] });

    expect(await listLiveRecords(database, "book")).toMatchObject([{ tropes: ["heist"] }, { tropes: [] }]);
});

test("returns the previous value of only the books that changed", async () => {
    expect(await editBooks({ field: "heat", value: null })).toEqual([{ id: "a", heat: "mild" }]);
});
