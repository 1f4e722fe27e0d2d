import JSZip from "jszip";

import { insertRecords } from "@/storage/record-writes";
import { exportDevice, openBackup } from "@tests/support/backups";
import { createRecord } from "@tests/support/factories";
import { createTestDevice, failStatements } from "@tests/support/test-device";

import { serializeRecordFiles } from "./record-files";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

test("holds a manifest, settings, a CSV, a file per record type and the covers in use", async () => {
    const cover = await device.services.coverStore.saveCover(Uint8Array.of(1));
    await device.services.coverStore.saveCover(Uint8Array.of(2));
    await createRecord(device.database, "book", cover);

    const { archive } = await openBackup(await exportDevice(device));

    expect(archive.entryNames.sort()).toEqual([
        `covers/${cover.coverLocalPath}`,
        "library.csv",
        "manifest.json",
        "records/books.json",
        "records/goals.json",
        "records/notes.json",
        "records/quotes.json",
        "records/reader_cards.json",
        "records/reads.json",
        "records/review_copies.json",
        "records/sessions.json",
        "records/shelves.json",
        "settings.json",
    ]);
});

test("holds no setting but the theme and palette", async () => {
    await device.settingsStore.updateSettings({ supporter: true, storageMode: "account", palette: "plum" });

    const zip = await JSZip.loadAsync(await exportDevice(device));

    expect(JSON.parse(await zip.file("settings.json").async("string"))).toEqual({ theme: "system", palette: "plum" });
});

test("holds no token or sync state", async () => {
    await device.services.tokenStore.saveToken("secret-token");
    await createRecord(device.database, "book");

    const zip = await JSZip.loadAsync(await exportDevice(device));
    const texts = await Promise.all(zip.file(/./).map((entry) => entry.async("string")));

    expect(texts.join()).not.toMatch(/secret-token|dirty|sync/i);
});

test("exports a book whose cover file is missing", async () => {
    const cover = await device.services.coverStore.saveCover(Uint8Array.of(1));
    await createRecord(device.database, "book", cover);
    await device.services.coverStore.deleteCover(cover.coverLocalPath);

    const backup = await openBackup(await exportDevice(device));

    expect(backup.records.book).toMatchObject([{ title: "Middlemarch" }]);
});

test("fails when the CSV cannot be built", async () => {
    failStatements(device, /currently-reading/);

    await expect(exportDevice(device)).rejects.toThrow("Failed query");
});

test("continues in a second file after 10,000 records", async () => {
    const shelves = Array.from({ length: 10_001 }, (_, index) => ({ name: `Shelf ${index}` }));
    await device.database.write((transaction) => insertRecords(transaction, "shelf", shelves));

    const backup = await openBackup(await exportDevice(device));

    expect(backup.archive.entryNames).toContain("records/shelves-2.json");
    expect(backup.records.shelf).toHaveLength(10_001);
});

test("splits a record file that would be too large to restore", async () => {
    for (const id of ["a", "b", "c"]) {
        await createRecord(device.database, "note", { id, text: "x".repeat(1000) });
    }

    const files = await serializeRecordFiles(device.database.connection, "note", 3000);

    const idsByFile = files.map(({ bytes }) => JSON.parse(Buffer.from(bytes)).map((note) => note.id));
    expect(idsByFile).toEqual([["a", "b"], ["c"]]);
});
