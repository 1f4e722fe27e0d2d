import JSZip from "jszip";

import { computeSha256, editBackupFixture, openBackup, readBackupFixture } from "@tests/support/backups";

/** Returns the fixture with the books that `editBooks` returns, and a checksum that matches them. */
function createBackupWithBooks(editBooks) {
    return editBackupFixture(async (zip, manifest) => {
        const file = manifest.recordFiles.find(({ type }) => type === "book");
        const content = JSON.stringify(editBooks(JSON.parse(await zip.file(file.name).async("string"))));
        zip.file(file.name, content);
        file.sha256 = await computeSha256(content);
    });
}

test("refuses a newer schema version, whatever else its manifest holds", async () => {
    const bytes = await editBackupFixture((_, manifest) =>
        Object.assign(manifest, { schemaVersion: 99, recordFiles: 0 }),
    );

    await expect(openBackup(bytes)).rejects.toThrow("made by a newer version of Deckle");
});

test("refuses an empty file", async () => {
    await expect(openBackup(new Uint8Array())).rejects.toThrow("isn’t a zip file");
});

test("refuses a zip file from another app", async () => {
    const bytes = await new JSZip().file("manifest.json", "{}").generateAsync({ type: "uint8array" });

    await expect(openBackup(bytes)).rejects.toThrow("isn’t a Deckle backup");
});

test("refuses a backup that lacks a record file", async () => {
    const bytes = await editBackupFixture((zip) => zip.remove("records/quotes.json"));

    await expect(openBackup(bytes)).rejects.toThrow("“records/quotes.json” is missing");
});

test("refuses a record file with one changed byte", async () => {
    const bytes = readBackupFixture("version-1-backup.zip");
    bytes.write("w", bytes.indexOf("net ensnares"));

    await expect(openBackup(bytes)).rejects.toThrow("“records/quotes.json” has changed since it was exported");
});

test("refuses malformed JSON", async () => {
    const bytes = await editBackupFixture((zip) => zip.file("settings.json", "{"));

    await expect(openBackup(bytes)).rejects.toThrow("“settings.json” can’t be read");
});

test.each([{ pageCount: -1 }, { title: "" }, { coverLocalPath: "../deckle.db" }])(
    "refuses a book with %j",
    async (fields) => {
        const bytes = await createBackupWithBooks(([book]) => [{ ...book, ...fields }]);

        await expect(openBackup(bytes)).rejects.toThrow(
            "“records/books.json” holds something Deckle doesn’t recognize",
        );
    },
);

test("refuses a repeated id", async () => {
    const bytes = await createBackupWithBooks(([book]) => [book, book]);

    await expect(openBackup(bytes)).rejects.toThrow("repeats an entry");
});

test("refuses a backup that is larger than the free space", async () => {
    await expect(openBackup(readBackupFixture("version-1-backup.zip"), 1000)).rejects.toThrow("free on this device");
});

test("reports a cover that does not match its hash, and accepts the rest", async () => {
    const bytes = await editBackupFixture((zip) => zip.file(zip.file(/\.jpg$/)[0].name, "other bytes"));

    expect(await openBackup(bytes)).toMatchObject({ coverPaths: [], damagedCoverCount: 1 });
});

test("ignores settings other than the appearance", async () => {
    const settings = { theme: "dark", palette: "plum", supporter: true, storageMode: "account" };
    const bytes = await editBackupFixture((zip) => zip.file("settings.json", JSON.stringify(settings)));

    expect((await openBackup(bytes)).appearance).toEqual({ theme: "dark", palette: "plum" });
});
