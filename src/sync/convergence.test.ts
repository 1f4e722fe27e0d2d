import fc from "fast-check";

import { isNewerVersion } from "@/models/records";
import { listRecords } from "@/storage/record-queries";
import { deleteRecords, upsertRecord } from "@/storage/record-writes";
import { compareStrings } from "@/utils/collections";
import {
    countUnsynced,
    createSignedInDevice,
    createTestServer,
    dropResponse,
    freezeSyncTimers,
    interceptResponse,
    listServerRecords,
    loadRecord,
    syncDevices,
} from "@tests/support/sync-devices";

import { encodeRecord } from "./record-codec";

const MINUTE_MS = 60_000;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const FIELD_FACTORIES = {
    book: (label) => ({ title: label }),
    note: (label) => ({ bookId: "book-0", date: "2026-01-01", text: label }),
    read: (label) => ({ bookId: "book-0", outcome: "in_progress", format: "print", review: label }),
    shelf: () => ({ name: "Book club" }),
};

async function rememberVersion(simulation, device, type, id) {
    const record = await loadRecord(device, type, id);
    // A version that is further ahead may be restamped, so its timestamp decides nothing.
    if (record && record.updatedAt <= simulation.server.clock.getTime() + MAX_CLOCK_SKEW_MS) {
        simulation.writtenVersions.push(record);
    }
}

async function applyEdit(simulation, device, { type, id, label }) {
    await device.database.write((transaction) =>
        upsertRecord(transaction, type, { id, ...FIELD_FACTORIES[type](label) }),
    );
    await rememberVersion(simulation, device, type, id);
}

const OPERATIONS = {
    edit: applyEdit,
    delete: async (simulation, device, { type, id }) => {
        await device.database.write((transaction) => deleteRecords(transaction, type, [id]));
        await rememberVersion(simulation, device, type, id);
    },
    sync: (_simulation, device) => syncDevices(device),
    losePushResponse: (_simulation, device) => dropResponse(device, "/sync/push"),
    losePullResponse: (_simulation, device) => dropResponse(device, "/sync/pull"),
    editDuringPush: (simulation, device, step) =>
        interceptResponse(device, "/sync/push", () => applyEdit(simulation, device, step)),
    disconnect: (_simulation, device) => device.transport.fetch.mockRejectedValue(new TypeError("Offline")),
    reconnect: ({ server }, device) => device.transport.fetch.mockImplementation(server.fetch),
    skewClock: (_simulation, device, { skewMinutes }) => device.setClockSkew(skewMinutes * MINUTE_MS),
    backUpServer: (simulation) => (simulation.restoreBackup = simulation.server.createBackup()),
    restoreServer: (simulation) => simulation.restoreBackup(),
};

const stepArbitrary = fc.record({
    operation: fc.oneof(fc.constantFrom("edit", "sync"), fc.constantFrom(...Object.keys(OPERATIONS))),
    deviceIndex: fc.nat(2),
    type: fc.constantFrom(...Object.keys(FIELD_FACTORIES)),
    recordIndex: fc.nat(1),
    skewMinutes: fc.constantFrom(-1440, -3, 0, 3, 1440),
    elapsedMs: fc.constantFrom(0, 1000, 10 * MINUTE_MS),
});

async function runSimulation(steps) {
    const server = createTestServer();
    const devices = [
        await createSignedInDevice(server),
        await createSignedInDevice(server),
        await createSignedInDevice(server),
    ];
    const simulation = { server, devices, writtenVersions: [], restoreBackup: server.createBackup() };

    for (const [stepIndex, step] of steps.entries()) {
        server.clock.advanceTime(step.elapsedMs);
        const details = { ...step, id: `${step.type}-${step.recordIndex}`, label: `Step ${stepIndex}.` };
        await OPERATIONS[step.operation](simulation, devices[step.deviceIndex], details);
    }
    devices.forEach((device) => OPERATIONS.reconnect(simulation, device));
    await syncDevices(...devices, ...devices, ...devices);
    return simulation;
}

function sortById(records) {
    return records.sort((first, second) => compareStrings(first.id, second.id));
}

async function listDeviceRecords({ database }) {
    const recordLists = Object.keys(FIELD_FACTORIES).map(async (type) =>
        (await listRecords(database.connection, type)).map((record) => encodeRecord(type, record)),
    );
    return sortById((await Promise.all(recordLists)).flat());
}

test("three devices converge on each record's latest version", async () => {
    freezeSyncTimers();
    const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: "max" }), async (steps) => {
        const { server, devices, writtenVersions } = await runSimulation(steps);

        const serverRecords = sortById(await listServerRecords(server));
        for (const device of devices) {
            expect(await listDeviceRecords(device)).toEqual(serverRecords);
            expect(await countUnsynced(device)).toEqual({ pendingCount: 0, rejectedCount: 0 });
        }
        const lostVersions = writtenVersions.filter(
            (version) => !serverRecords.some((record) => record.id === version.id && !isNewerVersion(version, record)),
        );
        expect(lostVersions).toEqual([]);
    });

    await fc.assert(property, { seed: 7, numRuns: 40 });
});
