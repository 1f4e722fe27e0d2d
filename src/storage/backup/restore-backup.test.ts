import JSZip from "jszip";

import { getLocalValue, setLocalValue } from "@/storage/local-value-storage";
import { getTimerValue } from "@/storage/reading-timer-storage";
import { dumpLibrary, editBackupFixture, readBackupFixture, restoreDevice } from "@tests/support/backups";
import { createReadingBook } from "@tests/support/factories";
import { createTestDevice } from "@tests/support/test-device";

const BACKUP_BYTES = readBackupFixture("version-1-backup.zip");

/** Returns a device whose one book has a cover and an open Read of its own, and the id of a book in the backup. */
async function createDeviceWithBook(settings = {}) {
    const device = await createTestDevice({ settings });
    const cover = await device.services.coverStore.saveCover(Uint8Array.of(1, 2, 3));
    await createReadingBook(device.database, { id: "book-2", ...cover });
    return device;
}

test("replace leaves the same records and covers as a restore to a fresh install", async () => {
    const device = await createDeviceWithBook();
    const freshDevice = await createTestDevice();
    await restoreDevice(freshDevice, BACKUP_BYTES);

    await restoreDevice(device, BACKUP_BYTES, { mode: "replace" });

    expect(await dumpLibrary(device)).toEqual(await dumpLibrary(freshDevice));
});

test("replace deletes the timer of a book that it removes", async () => {
    const device = await createTestDevice();
    const { book } = await createReadingBook(device.database);
    const timerValue = getTimerValue(book.id);
    await device.database.write((transaction) =>
        setLocalValue(transaction, timerValue, { resumedAt: 1, accumulatedMs: 0 }),
    );

    await restoreDevice(device, BACKUP_BYTES, { mode: "replace" });

    expect(await getLocalValue(device.database.connection, timerValue)).toBeNull();
});

test("restores a backup that was unpacked to a directory and zipped again", async () => {
    const zip = new JSZip();
    for (const entry of (await JSZip.loadAsync(BACKUP_BYTES)).file(/./)) {
        zip.file(`deckle-backup-2026-06-10/${entry.name}`, entry.async("uint8array"));
    }
    const device = await createTestDevice();
    const referenceDevice = await createTestDevice();
    await restoreDevice(referenceDevice, BACKUP_BYTES);

    await restoreDevice(device, await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }));

    expect(await dumpLibrary(device)).toEqual(await dumpLibrary(referenceDevice));
});

test("replace is refused in account mode", async () => {
    const device = await createDeviceWithBook({ storageMode: "account" });

    await expect(restoreDevice(device, BACKUP_BYTES, { mode: "replace" })).rejects.toThrow("can’t be replaced");
});

test("replace takes the appearance and the date of the backup", async () => {
    const device = await createDeviceWithBook();

    await restoreDevice(device, BACKUP_BYTES, { mode: "replace" });

    const lastBackupAt = Date.parse("2026-06-10T12:00:00Z");
    expect(device.settingsStore.getSettings()).toMatchObject({ theme: "dark", palette: "plum", lastBackupAt });
});

test("a merge into an existing library leaves the settings as they are", async () => {
    const device = await createDeviceWithBook();
    const expected = device.settingsStore.getSettings();

    await restoreDevice(device, BACKUP_BYTES);

    expect(device.settingsStore.getSettings()).toEqual(expected);
});

test("a book whose cover is not in the backup refers to no file", async () => {
    const device = await createTestDevice();

    await restoreDevice(device, await editBackupFixture((zip) => zip.remove("covers")));

    expect((await dumpLibrary(device)).records.book[0]).toMatchObject({ title: "The Warden", coverLocalPath: null });
});

test("a failure to delete an old cover does not fail a committed restore", async () => {
    const device = await createDeviceWithBook();
    jest.spyOn(device.services.coverStore, "deleteCover").mockRejectedValue(new Error("file is busy"));
    jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());

    await expect(restoreDevice(device, BACKUP_BYTES, { mode: "replace" })).resolves.toBeUndefined();
});

describe.each(["merge", "replace"])("a failure during %s", (mode) => {
    const options = { mode, shouldUndelete: true, shouldApplyAppearance: true };

    /** Makes call number `callIndex` to `store[method]` reject. */
    function injectFailure(store, method, callIndex) {
        const original = store[method];
        let callCount = 0;
        store[method] = (...args) =>
            callCount++ === callIndex ? Promise.reject(new Error("injected")) : original(...args);
    }

    async function dumpDevice(device) {
        return { ...(await dumpLibrary(device)), settings: device.settingsStore.getSettings() };
    }

    test.each([
        ["executeSql", (device) => device.driver],
        ["listCoverPaths", (device) => device.services.coverStore],
        ["saveCover", (device) => device.services.coverStore],
        ["setItem", (device) => device.services.keyValueStore],
    ])(
        "in any call to %s up to the commit leaves records, covers and settings as they were",
        async (method, getStore) => {
            const referenceDevice = await createDeviceWithBook();
            const spy = jest.spyOn(getStore(referenceDevice), method);
            let callCountAtCommit = 0;
            referenceDevice.database.subscribe(() => (callCountAtCommit = spy.mock.calls.length));
            await restoreDevice(referenceDevice, BACKUP_BYTES, options);
            expect(callCountAtCommit).toBeGreaterThan(0);

            for (let callIndex = 0; callIndex < callCountAtCommit; callIndex += 1) {
                const device = await createDeviceWithBook();
                const expected = await dumpDevice(device);
                injectFailure(getStore(device), method, callIndex);

                await expect(restoreDevice(device, BACKUP_BYTES, options)).rejects.toThrow(/injected|Failed query/);

                expect(await dumpDevice(device)).toEqual(expected);
            }
        },
    );
});
