import type { ServerTransport } from "@/services/server-transport";

// SLOT
export function createDevServerTransport(networkTransport: ServerTransport): ServerTransport {
    return networkTransport;
}
