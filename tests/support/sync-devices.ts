import { randomUUID } from "node:crypto";

import { redeemCode, requestCode } from "@/api/account-api";
import { createSyncApi } from "@/api/sync-api";
import { listRecordsById } from "@/storage/record-queries";
import { updateRecord } from "@/storage/record-writes";
import { countUnsyncedChanges } from "@/storage/unsynced-storage";
import { createAccountStore } from "@/sync/account-store";
import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";
import { createMemoryServer } from "@dev/stand-ins/memory-server/memory-server";

import { computeSha256 } from "./backups";
import { createRecord } from "./factories";
import { createTestClock, createTestDevice } from "./test-device";

/** Freezes timers, so that a device syncs only when a test says so. JSZip needs the real `setImmediate`. */
export function freezeSyncTimers() {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
}

/** Returns an in-memory server. Its `clock` is the true time for its devices. */
export function createTestServer(options = {}) {
    const clock = createTestClock();
    return { ...createMemoryServer({ clock, createId: randomUUID, computeSha256, ...options }), clock };
}

/** Returns a signed-out device that reaches `server`, with its own `transport` to spy on and `setClockSkew`. */
export async function createSyncDevice(server) {
    let skewMs = 0;
    const transport = { baseUrl: server.baseUrl, fetch: jest.fn(server.fetch), openSocket: jest.fn(server.openSocket) };
    const clock = { getTime: () => server.clock.getTime() + skewMs };
    const device = await createTestDevice({ services: { clock, serverTransport: transport } });
    const account = createAccountStore({ ...device.services, ...device });
    return { ...device, account, transport, setClockSkew: (value) => (skewMs = value) };
}

/** Signs in to `server` as `email`, and returns the token and the account. */
export async function createCredentials(server, email = TEST_LOGIN.email) {
    await requestCode(server, email);
    return redeemCode(server, email, TEST_LOGIN.code);
}

/** Signs `device` in as `email`, keeping its library, and waits for the first sync. */
export async function signInDevice(device, email = TEST_LOGIN.email) {
    await device.account.signIn(await createCredentials(device.transport, email), "keep");
    await device.account.requestSync();
    return device;
}

export async function createSignedInDevice(server, email = TEST_LOGIN.email) {
    return signInDevice(await createSyncDevice(server), email);
}

/** Syncs each of `devices` once, in order. */
export async function syncDevices(...devices) {
    for (const device of devices) {
        await device.account.requestSync();
    }
}

/** Creates a record of `type` on the first of `devices`, syncs it to the others, and returns it. */
export async function createSharedRecord(devices, type, fields = {}) {
    const record = await createRecord(devices[0].database, type, fields);
    await syncDevices(...devices);
    return record;
}

export function editRecord(device, type, changes) {
    return device.database.write((transaction) => updateRecord(transaction, type, changes));
}

/** Returns the record with `id` on `device`, even when it is deleted. */
export async function loadRecord(device, type, id) {
    return (await listRecordsById(device.database.connection, type, [id]))[0];
}

export function getPhase(device) {
    return device.account.getState().status.phase;
}

export function countUnsynced(device) {
    return countUnsyncedChanges(device.database.connection);
}

/** Returns the first page of records that `server` holds for `email`. */
export async function listServerRecords(server, email = TEST_LOGIN.email) {
    const { token } = await createCredentials(server, email);
    return (await createSyncApi(server, token).pullRecords(0, null)).records;
}

/** Runs `onResponse` once, after the server has handled the next request of `device` to `path` and before it arrives. */
export function interceptResponse(device, path, onResponse) {
    const sendRequest = device.transport.fetch.getMockImplementation();
    device.transport.fetch.mockImplementation(async (request) => {
        const response = await sendRequest(request);
        if (request.url.includes(path)) {
            device.transport.fetch.mockImplementation(sendRequest);
            await onResponse();
        }
        return response;
    });
}

/** Makes the server handle the next request of `device` to `path`, and loses the response. */
export function dropResponse(device, path) {
    interceptResponse(device, path, () => Promise.reject(new TypeError("Network request failed")));
}

/** Returns bytes that start like a JPEG and differ for each `variant`. */
export function createJpegBytes(variant = 0) {
    return new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0x0d, 0x0a, variant]);
}
