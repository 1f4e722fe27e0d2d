import { eraseBooks } from "@/storage/deleted-book-storage";
import { deleteRecords, insertRecords, updateRecords } from "@/storage/record-writes";
import { updateSyncState } from "@/storage/sync-state-storage";
import { exportDevice, restoreDevice } from "@tests/support/backups";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import {
    createSharedRecord,
    createSignedInDevice,
    createSyncDevice,
    createTestServer,
    editRecord,
    freezeSyncTimers,
    interceptResponse,
    signInDevice,
    syncDevices,
} from "@tests/support/sync-devices";

const HOUR_MS = 60 * 60 * 1000;

let server, phone, tablet;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
    tablet = await createSignedInDevice(server);
});

async function listNoteTexts(device) {
    return (await listLiveRecords(device.database, "note")).map((note) => note.text).sort();
}

describe("unsynced text that loses to a newer version", () => {
    async function editOnBothDevices(type, losingChanges, winningChanges) {
        await editRecord(phone, type, losingChanges);
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, type, winningChanges);
        await syncDevices(tablet, phone, tablet);
    }

    test("is kept as a second Note", async () => {
        const { id } = await createSharedRecord([phone, tablet], "note");

        await editOnBothDevices("note", { id, text: "Earlier" }, { id, text: "Later" });

        expect(await listNoteTexts(tablet)).toEqual(["Earlier", "Later"]);
    });

    test("is kept as a Note when it was a review", async () => {
        const { id } = await createSharedRecord([phone, tablet], "read");

        await editOnBothDevices("read", { id, review: "Wise and funny." }, { id, rating: 5 });

        expect(await listNoteTexts(tablet)).toEqual(["Wise and funny."]);
    });

    test("is not repeated when the winner contains it", async () => {
        const { id } = await createSharedRecord([phone, tablet], "read", { review: "Wise." });

        await editOnBothDevices("read", { id, rating: 4 }, { id, review: "Wise. Funny too." });

        expect(await listNoteTexts(tablet)).toEqual([]);
    });

    test("is kept when the winner is a tombstone", async () => {
        const { id } = await createSharedRecord([phone, tablet], "note");
        await editRecord(phone, "note", { id, text: "Edited" });
        server.clock.advanceTime(HOUR_MS);
        await tablet.database.write((transaction) => deleteRecords(transaction, "note", [id]));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Edited"]);
    });

    test("is discarded when its book was deleted forever", async () => {
        const book = await createSharedRecord([phone, tablet], "book");
        const { id } = await createSharedRecord([phone, tablet], "note", { bookId: book.id });
        await editRecord(phone, "note", { id, text: "Edited" });
        server.clock.advanceTime(HOUR_MS);
        await tablet.database.write((transaction) => eraseBooks(transaction, [book.id]));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual([]);
    });
});

describe("synced text that an unsynced edit replaces", () => {
    test("is kept as a Note when the editing device had not received it", async () => {
        const { id } = await createSharedRecord([phone, tablet], "read");
        await editRecord(phone, "read", { id, review: "Wise and funny." });
        await syncDevices(phone);
        server.clock.advanceTime(HOUR_MS);

        await editRecord(tablet, "read", { id, rating: 5 });
        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Wise and funny."]);
    });

    test("is kept as a Note when it reached the server between the editing device's pull and push", async () => {
        const { id } = await createSharedRecord([phone, tablet], "note");
        await editRecord(phone, "note", { id, text: "Earlier" });
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, "note", { id, text: "Later" });
        interceptResponse(tablet, "/sync/pull", () => syncDevices(phone));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Earlier", "Later"]);
    });

    test("is kept as a Note when the device received only another record of the same write", async () => {
        const first = await createSharedRecord([phone, tablet], "read", { outcome: "finished" });
        const second = await createSharedRecord([phone, tablet], "read", { outcome: "finished" });
        await editRecord(tablet, "read", { id: first.id, rating: 3 });
        server.clock.advanceTime(HOUR_MS);
        const reviews = [first, second].map(({ id }) => ({ id, review: "Wise and funny." }));
        await phone.database.write((transaction) => updateRecords(transaction, "read", reviews));
        server.clock.advanceTime(HOUR_MS);
        await editRecord(tablet, "read", { id: second.id, rating: 4 });
        interceptResponse(tablet, "/sync/pull", () => syncDevices(phone));

        await syncDevices(tablet, phone);

        expect(await listNoteTexts(phone)).toEqual(["Wise and funny."]);
    });

    test("is discarded when the edit was made while the device was pushing it", async () => {
        const { id } = await createRecord(phone.database, "note", { text: "Earlier" });
        interceptResponse(phone, "/sync/push", () => editRecord(phone, "note", { id, text: "Later" }));

        await syncDevices(phone, tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Later"]);
    });

    test("is discarded when the editing device had pushed it", async () => {
        const { id } = await createSharedRecord([phone, tablet], "note", { text: "Earlier" });

        await editRecord(phone, "note", { id, text: "Later" });
        await syncDevices(phone);

        expect(await listNoteTexts(phone)).toEqual(["Later"]);
    });

    test("is discarded when a restored server returns it", async () => {
        const { id } = await createSharedRecord([phone, tablet], "note", { text: "Earlier" });
        const restoreBackup = server.createBackup();
        await editRecord(tablet, "note", { id, text: "Later" });
        await syncDevices(tablet);
        restoreBackup();

        await syncDevices(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Later"]);
    });
});

describe("an edit made while signed out", () => {
    let id;

    beforeEach(async () => {
        const book = await createSharedRecord([phone, tablet], "book");
        ({ id } = await createSharedRecord([phone, tablet], "read", { bookId: book.id, review: "First draft." }));
    });

    async function syncReviewFromPhone() {
        await editRecord(phone, "read", { id, review: "Wise and funny." });
        await syncDevices(phone);
    }

    async function editReviewAndSignIn(device) {
        server.clock.advanceTime(HOUR_MS);
        await editRecord(device, "read", { id, review: "Too long." });
        await signInDevice(device);
    }

    test("keeps as a Note the text that another device synced meanwhile", async () => {
        await tablet.account.signOut("keep");
        await syncReviewFromPhone();

        await editReviewAndSignIn(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Wise and funny."]);
    });

    test("keeps that text when the server no longer knows the device's checkpoint", async () => {
        await tablet.account.signOut("keep");
        await tablet.database.write((transaction) => updateSyncState(transaction, { checkpoint: "expired" }));
        await syncReviewFromPhone();

        await editReviewAndSignIn(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Wise and funny."]);
    });

    test("keeps text that is newer than the backup that a new device restored", async () => {
        const laptop = await createSyncDevice(server);
        await restoreDevice(laptop, await exportDevice(phone));
        await syncReviewFromPhone();

        await editReviewAndSignIn(laptop);

        expect(await listNoteTexts(laptop)).toEqual(["Wise and funny."]);
    });

    test("keeps the device's own text when an older backup has replaced the library", async () => {
        const backupBytes = await exportDevice(phone);
        await syncReviewFromPhone();
        await phone.account.signOut("keep");
        await restoreDevice(phone, backupBytes, { mode: "replace" });

        await editReviewAndSignIn(phone);

        expect(await listNoteTexts(phone)).toEqual(["Wise and funny."]);
    });

    test("discards the text that the device had pulled", async () => {
        await tablet.account.signOut("keep");

        await editReviewAndSignIn(tablet);

        expect(await listNoteTexts(tablet)).toEqual([]);
    });

    test("discards the text that the device had pushed", async () => {
        await phone.account.signOut("keep");

        await editReviewAndSignIn(phone);

        expect(await listNoteTexts(phone)).toEqual([]);
    });
});

describe("an interrupted sync after an unknown checkpoint", () => {
    let id;

    beforeEach(async () => {
        ({ id } = await createSharedRecord([phone, tablet], "note", { text: "Earlier" }));
        await tablet.database.write((transaction) => updateSyncState(transaction, { checkpoint: "expired" }));
    });

    async function syncTabletWithFailure(failingUrlPattern) {
        tablet.transport.fetch.mockImplementation((request) =>
            failingUrlPattern.test(request.url) && !request.url.includes("expired")
                ? Promise.reject(new TypeError("Network request failed"))
                : server.fetch(request),
        );
        await syncDevices(tablet);
        tablet.transport.fetch.mockImplementation(server.fetch);
    }

    test("does not bring back a note that another device then deletes", async () => {
        await syncTabletWithFailure(/sync\/push/);
        await phone.database.write((transaction) => deleteRecords(transaction, "note", [id]));

        await syncDevices(phone, tablet, phone);

        expect(await listNoteTexts(phone)).toEqual([]);
    });

    test("keeps replaced text once when the pull is repeated", async () => {
        await phone.database.write((transaction) =>
            insertRecords(
                transaction,
                "book",
                Array.from({ length: 1200 }, (_, index) => ({ title: `Volume ${index}` })),
            ),
        );
        await syncDevices(phone);
        await editRecord(tablet, "note", { id, text: "Later" });

        await syncTabletWithFailure(/since=[1-9]/);
        await syncDevices(tablet);

        expect(await listNoteTexts(tablet)).toEqual(["Earlier", "Later"]);
    });
});
