import { randomUUID } from "expo-crypto";

import { systemClock } from "@/services/clock";
import type { ServerTransport } from "@/services/server-transport";
import { computeSha256 } from "@/services/sha256";

import { createMemoryServer, type ServerSwitches } from "./memory-server/memory-server";

export interface DevServerOptions extends ServerSwitches {
    isMemoryServerSelected: boolean;
}

const memoryServer = createMemoryServer({
    clock: systemClock,
    createId: randomUUID,
    computeSha256,
    resendIntervalSeconds: 5,
});
let isMemoryServerSelected = false;

/** Returns which server is selected, and the in-memory server's switches. A reload resets them and its data. */
export function getDevServerOptions(): DevServerOptions {
    return { ...memoryServer.switches, isMemoryServerSelected };
}

/** Applies `options` from the next request. */
export function setDevServerOptions({ isMemoryServerSelected: isSelected, ...switches }: DevServerOptions): void {
    isMemoryServerSelected = isSelected;
    Object.assign(memoryServer.switches, switches);
}

/** Returns a transport that reaches `networkTransport`, or the in-memory server while the dev panel selects it. */
export function createDevServerTransport(networkTransport: ServerTransport): ServerTransport {
    const getTransport = (): ServerTransport => (isMemoryServerSelected ? memoryServer : networkTransport);
    return {
        get baseUrl() {
            return getTransport().baseUrl;
        },
        fetch: (request) => getTransport().fetch(request),
        openSocket: (path, handlers) => getTransport().openSocket(path, handlers),
    };
}
