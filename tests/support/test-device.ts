import { randomUUID } from "node:crypto";

import { createBundledBookSource } from "@/services/bundled-book-source";
import { openDatabase } from "@/storage/open-database";
import { openSettingsStore } from "@/storage/settings/settings-storage";
import {
    createMemoryCoverStore,
    createMemoryKeyValueStore,
    createMemoryTokenStore,
} from "@dev/stand-ins/memory-stores";
import { createSqlJsDriver } from "@dev/stand-ins/sqljs-driver";

/** A Wednesday. */
export const TODAY = "2026-06-17";

/** Returns a clock that starts at noon on TODAY and moves 1 ms per reading, so that records keep their order. */
export function createTestClock(startTime = new Date(`${TODAY}T12:00:00`).getTime()) {
    let time = startTime;
    return {
        getTime: () => time++,
        advanceTime: (durationMs) => {
            time += durationMs;
        },
    };
}

/** Returns the in-memory services of an onboarded device, with its database open for set-up and assertions. */
export async function createTestDevice({ settings = {}, services: serviceOverrides = {} } = {}) {
    const driver = await createSqlJsDriver();
    const services = {
        // The indirection lets a test spy on `driver.executeSql` after the app has opened the database.
        openSqlDriver: async () => ({ ...driver, executeSql: (...args) => driver.executeSql(...args) }),
        keyValueStore: createMemoryKeyValueStore(),
        coverStore: createMemoryCoverStore(),
        tokenStore: createMemoryTokenStore(),
        clock: createTestClock(),
        createId: randomUUID,
        bookSource: createBundledBookSource(),
        serverTransport: null,
        billing: null,
        ...serviceOverrides,
    };
    const settingsStore = await openSettingsStore(services.keyValueStore);
    await settingsStore.updateSettings({ isOnboarded: true, ...settings });
    const database = await openDatabase({ ...services, driver: await services.openSqlDriver() });
    return { services, database, settingsStore, driver, clock: services.clock };
}

/** Makes every statement on `device` that matches `pattern` fail, as a full disk does. Returns the spy. */
export function failStatements(device, pattern) {
    const { executeSql } = device.driver;
    return jest.spyOn(device.driver, "executeSql").mockImplementation(async (statement, parameters) => {
        if (pattern.test(statement)) {
            throw new Error("database or disk is full");
        }
        return executeSql(statement, parameters);
    });
}
