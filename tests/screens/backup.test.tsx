import { screen, waitFor } from "@testing-library/react-native";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { pickFile } from "@/services/file-picker";
import { setBooksDeleted } from "@/storage/deleted-book-storage";
import { dumpLibrary, editBackupFixture, readBackupFixture, restoreDevice } from "@tests/support/backups";
import { createFinishedBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@/services/file-picker");
jest.mock("@/services/sha256", () => ({ computeSha256: require("@tests/support/backups").computeSha256 }));

const BACKUP_BYTES = readBackupFixture("version-1-backup.zip");
const DAY_MS = 24 * 60 * 60 * 1000;
const EXPORT_LABEL = Platform.OS === "android" ? "Export to a folder" : "Export everything";

let device, writeFile;

beforeEach(async () => {
    // JSZip schedules its work with setImmediate, and the previous test's router left fake timers on.
    jest.useRealTimers();
    device = await createTestDevice();
    writeFile = jest.spyOn(Object.getPrototypeOf(File.prototype), "write").mockReset();
    jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({ createFile: () => new File("file:///backup.zip") });
});

async function chooseBackup(bytes = BACKUP_BYTES) {
    pickFile.mockResolvedValue({ name: "deckle-backup.zip", size: bytes.length, readBytes: async () => bytes });
    await pressButton("Choose a backup file");
}

async function listTitles() {
    return (await listLiveRecords(device.database, "book")).map((book) => book.title);
}

test("acceptance 8: a backup restored after a reinstall returns all records and covers", async () => {
    await restoreDevice(device, BACKUP_BYTES);
    const reinstalledDevice = await createTestDevice({ settings: { isOnboarded: false } });
    await renderApp(device, "/more");
    await pressButton(/^Export and restore/);
    await pressButton(EXPORT_LABEL);
    await screen.findByText("Backup exported");

    await restartApp(reinstalledDevice);
    await pressButton("Restore from a backup");
    await chooseBackup(writeFile.mock.lastCall[0]);
    await pressButton("Restore backup");
    await pressButton("Go to my library");

    expect(await screen.findByRole("button", { name: "Log progress in The Warden" })).toBeOnTheScreen();
    const restoredLibrary = await dumpLibrary(reinstalledDevice);
    expect(restoredLibrary).toEqual(await dumpLibrary(device));
    expect(Object.keys(restoredLibrary.covers)).toHaveLength(1);
});

describe("a review counts as a Journal entry", () => {
    beforeEach(async () => {
        await createFinishedBook(device.database, {}, { review: "Worth every page." });
        await renderApp(device, "/backup");
    });

    test("in the library's summary", async () => {
        expect(await screen.findByLabelText("1 in Journal")).toBeOnTheScreen();
    });

    test("in a backup's preview", async () => {
        await pressButton(EXPORT_LABEL);
        await screen.findByText("Backup exported");
        await restartApp(device, "/restore");

        await chooseBackup(writeFile.mock.lastCall[0]);

        expect(await screen.findByLabelText("1 in Journal")).toBeOnTheScreen();
    });
});

describe("export", () => {
    test("shows the date of the last backup in More", async () => {
        await renderApp(device, "/more");

        await pressButton("Export and restore, No backup");
        await pressButton(EXPORT_LABEL);
        await screen.findByText("Backup exported");
        await pressButton("Back");

        expect(await screen.findByRole("button", { name: "Export and restore, Today" })).toBeOnTheScreen();
    });

    test("records no backup when the system dialog is cancelled", async () => {
        Share.share.mockResolvedValue({ action: Share.dismissedAction });
        Directory.pickDirectoryAsync.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
        await renderApp(device, "/backup");

        await pressButton(EXPORT_LABEL);
        await waitFor(() => expect(screen.getByRole("button", { name: EXPORT_LABEL })).not.toBeBusy());

        expect(screen.getByText("Never")).toBeOnTheScreen();
        expect(screen.queryByText(/Couldn’t export/)).toBeNull();
    });

    test("reports a failed write, and records no backup", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        writeFile.mockImplementation(() => {
            throw new Error("ENOSPC");
        });
        await renderApp(device, "/backup");

        await pressButton(EXPORT_LABEL);

        expect(await screen.findByText(/Couldn’t export/)).toBeOnTheScreen();
        expect(screen.getByText("Never")).toBeOnTheScreen();
    });

    if (Platform.OS === "ios") {
        test("exports again after a share sheet that reported no result", async () => {
            Share.share.mockClear().mockReturnValueOnce(new Promise(() => {}));
            await renderApp(device, "/backup");
            await pressButton(EXPORT_LABEL);
            await waitFor(() => expect(Share.share).toHaveBeenCalled());
            await waitFor(() => expect(screen.getByRole("button", { name: EXPORT_LABEL })).not.toBeBusy());

            await pressButton(EXPORT_LABEL);

            expect(await screen.findByText("Backup exported")).toBeOnTheScreen();
        });
    }

    if (Platform.OS === "android") {
        test("also sends the file to another app", async () => {
            await renderApp(device, "/backup");

            await pressButton("Send to another app");

            await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toMatch(/deckle-backup-2026-06-17\.zip$/));
        });
    }
});

describe("restore", () => {
    beforeEach(() => createRecord(device.database, "book"));

    test("writes nothing before the reader confirms", async () => {
        const expected = await dumpLibrary(device);
        await renderApp(device, "/restore");

        await chooseBackup();

        expect(await screen.findByLabelText("3 books")).toBeOnTheScreen();
        expect(await dumpLibrary(device)).toEqual(expected);
    });

    test("merges by default", async () => {
        await renderApp(device, "/restore");

        await chooseBackup();
        await pressButton("Restore backup");

        expect(await screen.findByLabelText("4 books")).toBeOnTheScreen();
    });

    test("replaces the library after a confirmation", async () => {
        await renderApp(device, "/restore");

        await chooseBackup();
        await pressControl("radio", /^Replace/);
        await pressButton("Replace my library");
        await pressButton("Replace");
        await screen.findByText("Backup restored");

        expect(await listTitles()).toEqual(["The Warden", "Jane Eyre", "こころ"]);
    });

    test("does not offer Replace in account mode", async () => {
        await device.settingsStore.updateSettings({ storageMode: "account" });
        await renderApp(device, "/restore");

        await chooseBackup();
        await screen.findByText("Ready to restore");

        expect(screen.queryByRole("radio", { name: /^Replace/ })).toBeNull();
    });

    test("brings back a deleted book when asked to", async () => {
        await restoreDevice(device, BACKUP_BYTES);
        await device.database.write((transaction) => setBooksDeleted(transaction, ["book-2"], true));
        await renderApp(device, "/restore");

        await chooseBackup();
        await pressControl("switch", "Bring back what I’ve deleted");
        await pressButton("Restore backup");
        await screen.findByText("Backup restored");

        expect(await listTitles()).toContain("Jane Eyre");
    });

    test("explains that a newer backup needs an update", async () => {
        const bytes = await editBackupFixture((_, manifest) => (manifest.schemaVersion = 99));
        await renderApp(device, "/restore");

        await chooseBackup(bytes);

        expect(await screen.findByText(/newer version of Deckle\. Update the app/)).toBeOnTheScreen();
    });

    test("can be retried after a failed write", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        await renderApp(device, "/restore");
        await chooseBackup();
        const failure = failStatements(device, /insert into "quotes"/);
        await pressButton("Restore backup");
        await screen.findByText(/nothing was changed/);

        failure.mockRestore();
        await pressButton("Restore backup");

        expect(await screen.findByText("Backup restored")).toBeOnTheScreen();
    });
});

describe("the reminder on Home", () => {
    beforeEach(async () => {
        await device.settingsStore.updateSettings({
            isBackupReminderEnabled: true,
            lastBackupAt: device.clock.getTime(),
        });
        await createRecord(device.database, "book");
    });

    async function queryReminderAfter(dayCount) {
        device.clock.advanceTime(dayCount * DAY_MS);
        await renderApp(device);
        await screen.findByRole("button", { name: "Add a book" });
        await advanceTimers();
        return screen.queryByRole("button", { name: /^Back up your library/ });
    }

    test("appears when the library has changed and the backup is over 14 days old", async () => {
        expect(await queryReminderAfter(15)).toBeOnTheScreen();
    });

    test("appears when there is no backup yet", async () => {
        await device.settingsStore.updateSettings({ lastBackupAt: null });

        expect(await queryReminderAfter(0)).toBeOnTheScreen();
    });

    test("is absent while the backup is recent", async () => {
        expect(await queryReminderAfter(14)).toBeNull();
    });

    test("is absent when nothing has changed since the backup", async () => {
        await device.settingsStore.updateSettings({ lastBackupAt: device.clock.getTime() });

        expect(await queryReminderAfter(15)).toBeNull();
    });

    test("is absent unless the reader chose it", async () => {
        await device.settingsStore.updateSettings({ isBackupReminderEnabled: false });

        expect(await queryReminderAfter(15)).toBeNull();
    });

    test.each([
        [14, false],
        [15, true],
    ])("%i days after it was dismissed, is shown: %s", async (dayCount, expected) => {
        await queryReminderAfter(15);
        await pressButton("Dismiss the backup reminder");
        screen.unmount();

        expect((await queryReminderAfter(dayCount)) !== null).toBe(expected);
    });
});
