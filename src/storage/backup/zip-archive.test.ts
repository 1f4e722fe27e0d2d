import JSZip from "jszip";

import { ARCHIVE_LIMITS, BYTES_PER_MEGABYTE, limitUnpackedSize, openZipArchive } from "./zip-archive";

function createZip(contentByName) {
    const zip = new JSZip();
    Object.entries(contentByName).forEach(([name, content]) => zip.file(name, content));
    return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}

test("lists file entries without directories", async () => {
    const archive = await openZipArchive(await createZip({ "covers/a.jpg": "a", "b.json": "b" }));

    expect(archive.entryNames).toEqual(["covers/a.jpg", "b.json"]);
});

test("unpacks an entry that spans many chunks", async () => {
    const text = "0123456789".repeat(10_000);
    const archive = await openZipArchive(await createZip({ a: text }));

    expect(Buffer.from(await archive.readEntry("a")).toString()).toBe(text);
});

test("names a missing entry", async () => {
    const archive = await openZipArchive(await createZip({ a: "a" }));

    await expect(archive.readEntry("constructor")).rejects.toThrow("“constructor” is missing");
});

test("refuses a truncated file", async () => {
    const bytes = await createZip({ a: "a" });

    await expect(openZipArchive(bytes.slice(0, -30))).rejects.toThrow("isn’t a zip file, or it’s damaged");
});

test("refuses more entries than the limit", async () => {
    const bytes = await createZip({ a: "a", b: "b", c: "c" });

    await expect(openZipArchive(bytes, { ...ARCHIVE_LIMITS, maxEntryCount: 2 })).rejects.toThrow("more than 2 files");
});

test("refuses an entry that unpacks past the limit", async () => {
    const bytes = await createZip({ a: new Uint8Array(BYTES_PER_MEGABYTE + 1) });
    const archive = await openZipArchive(bytes, { ...ARCHIVE_LIMITS, maxEntryMegabytes: 1 });

    await expect(archive.readEntry("a")).rejects.toThrow("more than 1 MB");
});

test("refuses entries that together exceed the free space", async () => {
    const archive = limitUnpackedSize(await openZipArchive(await createZip({ a: "123", b: "456" })), 5);
    await archive.readEntry("a");

    await expect(archive.readEntry("b")).rejects.toThrow("free on this device");
});
