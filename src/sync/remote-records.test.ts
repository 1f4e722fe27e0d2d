import { createSyncApi } from "@/api/sync-api";
import { buildRecord } from "@tests/support/factories";
import {
    createCredentials,
    createSignedInDevice,
    createTestServer,
    editRecord,
    freezeSyncTimers,
    listServerRecords,
    syncDevices,
} from "@tests/support/sync-devices";

import { encodeRecord } from "./record-codec";

let server, phone;

beforeEach(async () => {
    freezeSyncTimers();
    server = createTestServer();
    phone = await createSignedInDevice(server);
});

async function pushFromOtherClient(...syncRecords) {
    const { token } = await createCredentials(server);
    await createSyncApi(server, token).pushRecords(syncRecords, null);
}

describe("records from a newer release", () => {
    const book = encodeRecord("book", buildRecord("book"));

    test("an unknown field survives an edit", async () => {
        await pushFromOtherClient({ ...book, data: { ...book.data, translator: "Ann Goldstein" } });
        await syncDevices(phone);

        await editRecord(phone, "book", { id: book.id, title: "Edited" });
        await syncDevices(phone);

        expect(await listServerRecords(server)).toMatchObject([
            { data: { title: "Edited", translator: "Ann Goldstein" } },
        ]);
    });

    test("a restored server gets the latest version of an unknown type", async () => {
        const latestLoan = { ...book, type: "loan", updatedAt: book.updatedAt + 1, changeId: "latest" };
        await pushFromOtherClient({ ...book, type: "loan" });
        const restoreBackup = server.createBackup();
        await pushFromOtherClient(latestLoan);
        await syncDevices(phone);
        restoreBackup();

        await syncDevices(phone);

        expect(await listServerRecords(server)).toEqual([latestLoan]);
    });

    test.each([
        ["type", { ...book, type: "loan" }],
        ["status", { ...book, data: { ...book.data, status: "lent" } }],
    ])("a record with an unknown %s is returned unchanged to a restored server", async (_name, syncRecord) => {
        const restoreBackup = server.createBackup();
        await pushFromOtherClient(syncRecord);
        await syncDevices(phone);
        restoreBackup();

        await syncDevices(phone);

        expect(await listServerRecords(server)).toEqual([syncRecord]);
    });
});
