import { FAKE_BOOK } from "@dev/stand-ins/fake-book-source";
import { createRecord } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

import { listLibraryMatchesByIsbn } from "./library-match-storage";

test.each([
    ["the same ISBN", { isbn13: FAKE_BOOK.isbn13 }, true],
    ["another edition", { title: "example", authors: ["A Writer"], isbn13: "9780141439549" }, true],
    ["the same title by another author", { title: "Example" }, false],
])("reports whether %s matches a catalog book", async (_, fields, isMatchExpected) => {
    const { database } = await createTestDevice();
    await createRecord(database, "book", fields);

    const matchByIsbn = await listLibraryMatchesByIsbn(database.connection, [FAKE_BOOK]);

    expect(matchByIsbn.has(FAKE_BOOK.isbn13)).toBe(isMatchExpected);
});

test("looks books up through the title and ISBN indexes", async () => {
    const { database, driver } = await createTestDevice();
    const executeSql = jest.spyOn(driver, "executeSql");
    await listLibraryMatchesByIsbn(database.connection, [FAKE_BOOK]);
    const [statement, parameters] = executeSql.mock.lastCall;

    const plan = await driver.executeSql(`explain query plan ${statement}`, parameters);

    expect(plan.join()).toMatch(/books_title_key.*books_isbn13/);
});
