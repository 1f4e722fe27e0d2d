import { createHash, randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";
import WebSocket from "ws";

import { deleteServerAccount, redeemCode, requestCode, revokeToken } from "@/api/account-api";
import { createApiClient } from "@/api/api-client";
import { createSyncApi } from "@/api/sync-api";
import { systemClock } from "@/services/clock";
import { createNetworkTransport } from "@/services/server-transport";
import { subscribeToLiveUpdates } from "@/sync/live-updates";
import { TEST_LOGIN } from "@dev/stand-ins/memory-server/auth";
import { createMemoryServer } from "@dev/stand-ins/memory-server/memory-server";

import { API_URLS, createEmailAddress, fetchEmailedCode } from "./support/server-stack";

// Node 20 has no WebSocket of its own.
globalThis.WebSocket ??= WebSocket;

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0x0d, 0x0a, 0x0d, 0x0a, 0x2d, 0x2d, 0x00]);
const COVER_KEY = { bookId: "book", coverHash: computeHash(JPEG_BYTES) };

const SERVERS = {
    "the in-memory server": {
        transport: createMemoryServer({
            clock: systemClock,
            createId: randomUUID,
            computeSha256: async (bytes) => computeHash(bytes),
        }),
        getCode: async () => TEST_LOGIN.code,
    },
    "the real server": { transport: createNetworkTransport(API_URLS[0]), getCode: fetchEmailedCode },
};

function computeHash(bytes) {
    return createHash("sha256").update(bytes).digest("hex");
}

function buildSyncRecord(fields = {}) {
    return {
        type: "book",
        id: "book",
        updatedAt: 1000,
        changeId: "b",
        deleted: false,
        data: { title: "Emma" },
        ...fields,
    };
}

function expectErrorCode(request, code) {
    return expect(request).rejects.toHaveProperty("code", code);
}

for (const [serverName, { transport, getCode }] of Object.entries(SERVERS)) {
    test.describe(serverName, () => {
        let email, token, account, api;

        async function sendCode(address = email) {
            await requestCode(transport, address);
            return getCode(address.toLowerCase());
        }

        async function signIn(address = email) {
            const credentials = await redeemCode(transport, address, await sendCode(address));
            return { ...credentials, api: createSyncApi(transport, credentials.token) };
        }

        test.beforeEach(async () => {
            email = createEmailAddress();
            ({ token, account, api } = await signIn());
        });

        test("compares addresses in lower case", async () => {
            expect((await signIn(email.toUpperCase())).account).toEqual(account);
        });

        test("accepts a code only once", async () => {
            await expectErrorCode(redeemCode(transport, email, await getCode(email)), "code_expired");
        });

        test("refuses the right code after five wrong ones", async () => {
            const code = await sendCode();
            const wrongCode = code === "00000000" ? "11111111" : "00000000";
            for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
                await expectErrorCode(redeemCode(transport, email, wrongCode), "invalid_code");
            }

            await expectErrorCode(redeemCode(transport, email, code), "too_many_attempts");
        });

        test("refuses a revoked token", async () => {
            await revokeToken(transport, token);

            await expectErrorCode(api.pullRecords(0, null), "unauthorized");
        });

        test("returns tombstones, unknown types and nested data as they were pushed", async () => {
            const records = [
                buildSyncRecord({ deleted: true }),
                buildSyncRecord({ type: "loan", data: { to: { name: "紫式部 📚" }, days: [1, 2.5, null] } }),
            ];

            await api.pushRecords(records, null);

            expect((await api.pullRecords(0, null)).records).toEqual(records);
        });

        for (const [field, value] of Object.entries({ updatedAt: 999, changeId: "a" })) {
            test(`answers a lesser ${field} with the winning record`, async () => {
                await api.pushRecords([buildSyncRecord()], null);

                const { results } = await api.pushRecords([buildSyncRecord({ [field]: value })], null);

                expect(results).toMatchObject([{ status: "stale", record: buildSyncRecord() }]);
            });
        }

        test("accepts a repeated push without storing it again", async () => {
            await api.pushRecords([buildSyncRecord()], null);
            const { cursor } = await api.pullRecords(0, null);

            const { results } = await api.pushRecords([buildSyncRecord()], null);

            expect(results).toMatchObject([{ status: "accepted" }]);
            expect((await api.pullRecords(cursor, null)).records).toEqual([]);
        });

        for (const [description, updatedAt, cursor, expectedResult] of [
            ["rejects an edit to an unpulled version", 2000, 0, { status: "rejected", reason: "cursor_behind" }],
            ["accepts an edit to a pulled version", 2000, 1, { status: "accepted" }],
            ["accepts a repeat of an unpulled version", 1000, 0, { status: "accepted" }],
        ]) {
            test(description, async () => {
                await api.pushRecords([buildSyncRecord()], null);

                const { results } = await api.pushRecords([buildSyncRecord({ updatedAt })], null, cursor);

                expect(results).toMatchObject([expectedResult]);
            });
        }

        test("returns an old edit that was uploaded after the cursor", async () => {
            const lateRecord = buildSyncRecord({ id: "late", updatedAt: 1 });
            await api.pushRecords([buildSyncRecord()], null);
            const { cursor, checkpoint } = await api.pullRecords(0, null);

            await api.pushRecords([lateRecord], checkpoint);

            expect((await api.pullRecords(cursor, checkpoint)).records).toEqual([lateRecord]);
        });

        for (const [reason, fields] of Object.entries({
            clock_ahead: { updatedAt: Date.now() + 24 * 60 * 60 * 1000 },
            invalid_record: { id: "invalid id" },
            record_too_large: { data: { title: "x".repeat(300_000) } },
        })) {
            test(`rejects one record as ${reason} and stores the next`, async () => {
                const { results } = await api.pushRecords([buildSyncRecord(fields), buildSyncRecord()], null);

                expect(results).toMatchObject([{ status: "rejected", reason }, { status: "accepted" }]);
            });
        }

        test("returns 500 records per page", async () => {
            const records = Array.from({ length: 501 }, (_, index) => buildSyncRecord({ id: `book-${index}` }));
            await api.pushRecords(records.slice(0, 500), null);
            await api.pushRecords(records.slice(500), null);

            const firstPage = await api.pullRecords(0, null);
            const secondPage = await api.pullRecords(firstPage.cursor, firstPage.checkpoint);

            expect(firstPage.hasMore).toBe(true);
            expect(secondPage).toMatchObject({ hasMore: false, records: [{ id: "book-500" }] });
        });

        test("refuses an unknown checkpoint", async () => {
            await expectErrorCode(api.pullRecords(0, "unknown"), "unknown_checkpoint");
            await expectErrorCode(api.pushRecords([], "unknown"), "unknown_checkpoint");
            await expectErrorCode(api.uploadCover(COVER_KEY, JPEG_BYTES, "unknown"), "unknown_checkpoint");
        });

        test("returns the checkpoint of a cover upload with the next pull", async () => {
            await api.pushRecords([buildSyncRecord()], null);

            const checkpoint = await api.uploadCover(COVER_KEY, JPEG_BYTES, null);

            expect((await api.pullRecords(0, null)).checkpoint).toBe(checkpoint);
        });

        test("forbids caching a pull", async () => {
            const { response } = await createApiClient(transport, token).GET("/sync/pull");

            expect(response.headers.get("Cache-Control")).toBe("no-store");
        });

        test("returns an uploaded cover byte for byte", async () => {
            await api.uploadCover(COVER_KEY, JPEG_BYTES, null);

            expect(await api.downloadCover(COVER_KEY)).toEqual(JPEG_BYTES);
        });

        test("refuses a cover that does not match its hash", async () => {
            const key = { bookId: "book", coverHash: "0".repeat(64) };

            await expectErrorCode(api.uploadCover(key, JPEG_BYTES, null), "cover_hash_mismatch");
        });

        test("refuses a cover that is not a JPEG", async () => {
            await expectErrorCode(
                api.uploadCover(COVER_KEY, new Uint8Array([1, 2, 3]), null),
                "unsupported_cover_type",
            );
        });

        test("shows another account no record or cover", async () => {
            await api.pushRecords([buildSyncRecord()], null);
            await api.uploadCover(COVER_KEY, JPEG_BYTES, null);

            const { api: otherApi } = await signIn(createEmailAddress());

            expect((await otherApi.pullRecords(0, null)).records).toEqual([]);
            expect(await otherApi.downloadCover(COVER_KEY)).toBeNull();
        });

        test("gives a deleted address a new, empty account", async () => {
            await api.pushRecords([buildSyncRecord()], null);
            await deleteServerAccount(transport, token);

            const { account: newAccount, api: newApi } = await signIn();

            expect(newAccount.id).not.toBe(account.id);
            expect((await newApi.pullRecords(0, null)).records).toEqual([]);
        });

        test("tells another device of the account to pull", async () => {
            let messageCount = 0;
            const unsubscribe = subscribeToLiveUpdates(transport, (await signIn()).token, () => (messageCount += 1));
            await expect.poll(() => messageCount).toBe(1);

            await api.pushRecords([buildSyncRecord()], null);

            await expect.poll(() => messageCount).toBe(2);
            unsubscribe();
        });
    });
}
