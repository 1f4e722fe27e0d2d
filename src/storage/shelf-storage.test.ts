import { createRecord } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { listShelfPreviews, listStatusCovers } from "./shelf-preview-storage";
import { listShelves, moveShelf, saveShelfName } from "./shelf-storage";

let database;

beforeEach(async () => {
    ({ database } = await createTestDevice());
});

function saveName(name, shelfId) {
    return database.write((transaction) => saveShelfName(transaction, { name, shelfId }));
}

async function listNames() {
    return (await listShelves(database.connection)).map((shelf) => shelf.name);
}

async function createBooksInOrder(titles, fields) {
    for (const title of titles) {
        await createRecord(database, "book", { title, ...fields });
    }
}

test("appends new shelves with trimmed names", async () => {
    await saveName(" Winter ");
    await saveName("Autumn");

    expect(await listNames()).toEqual(["Winter", "Autumn"]);
});

test("accepts a name of 40 characters", async () => {
    expect(await saveName("x".repeat(40))).toEqual({ shelfId: expect.any(String) });
});

test.each([
    ["   ", "Give the shelf a name."],
    ["x".repeat(41), "Keep this to 40 characters or fewer."],
    ["BOOK-CLUB", "You already have a shelf with this name."],
])("refuses the name %j", async (name, nameError) => {
    await saveName("Book club");

    expect(await saveName(name)).toEqual({ nameError });
    expect(await listNames()).toEqual(["Book club"]);
});

test("renames a shelf to another spelling of its own name", async () => {
    const { shelfId } = await saveName("book club");

    await saveName("Book Club", shelfId);

    expect(await listNames()).toEqual(["Book Club"]);
});

test.each([
    ["A", 1, ["B", "A", "C"]],
    ["C", -1, ["A", "C", "B"]],
    ["A", -1, ["A", "B", "C"]],
])("moves %s by %i among shelves with equal sortOrder", async (shelfId, offset, expectedNames) => {
    for (const name of ["A", "B", "C"]) {
        await createRecord(database, "shelf", { id: name, name });
    }

    await database.write((transaction) => moveShelf(transaction, shelfId, offset));

    expect(await listNames()).toEqual(expectedNames);
});

test("previews each custom shelf with its count and three newest covers", async () => {
    const { shelfId } = await saveName("Full");
    await saveName("Empty");
    await createBooksInOrder(["A", "B", "C", "D"], { shelfIds: [shelfId, "unknown"] });

    expect(await listShelfPreviews(database.connection)).toMatchObject([
        { name: "Full", bookCount: 4, covers: [{ title: "D" }, { title: "C" }, { title: "B" }] },
        { name: "Empty", bookCount: 0, covers: [] },
    ]);
});

test("previews each status with its three newest covers", async () => {
    await createBooksInOrder(["A"], { status: "dnf" });
    await createBooksInOrder(["B", "C", "D", "E"], { status: "want" });

    const covers = await listStatusCovers(database.connection);

    expect(covers.map(({ status, title }) => `${status} ${title}`)).toEqual(["want E", "want D", "want C", "dnf A"]);
});
