import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createBundledBookSource } from "./bundled-book-source";
import { systemClock } from "./clock";
import { createDeviceCoverStore } from "./device-cover-store";
import { deviceTokenStore } from "./device-token-store";
import { openExpoSqlDriver } from "./expo-sql-driver";
import { createNetworkTransport } from "./server-transport";
import type { Services } from "./services";

/** Returns the real services of this phone or browser. Without `apiUrl`, accounts are unavailable. */
export function createDeviceServices(apiUrl: string | undefined): Services {
    return {
        openSqlDriver: openExpoSqlDriver,
        keyValueStore: AsyncStorage,
        coverStore: createDeviceCoverStore(),
        tokenStore: deviceTokenStore,
        clock: systemClock,
        createId: randomUUID,
        bookSource: createBundledBookSource(),
        serverTransport: apiUrl ? createNetworkTransport(apiUrl) : null,
        billing: null,
    };
}
