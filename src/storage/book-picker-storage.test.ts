import { createMemoryDatabase } from "@dev/stand-ins/memory-database";
import { createRecord } from "@tests/support/factories";

import { listBookChoices } from "./book-picker-storage";

test.each(["Bronte, Charlotte", "0-14-144114-3"])("finds a book by %s", async (query) => {
    const database = await createMemoryDatabase();
    await createRecord(database, "book", {
        title: "Jane Eyre",
        authors: ["Charlotte Brontë"],
        isbn13: "9780141441146",
    });

    expect(await listBookChoices(database.connection, query)).toMatchObject([{ title: "Jane Eyre" }]);
});
