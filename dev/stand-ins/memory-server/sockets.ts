import type { Socket, SocketHandlers } from "@/services/server-transport";

const CLOSE_CODES = { normal: 1000, abnormal: 1006, unauthorized: 4401 };

interface SocketHubOptions {
    isOffline: () => boolean;
    findAccountId: (token: string) => string | undefined;
}

interface SocketHub {
    openSocket: (handlers: SocketHandlers) => Socket;
    /** Tells the other devices of the account of `sourceToken` to pull. */
    announceChange: (sourceToken: string) => void;
    closeUnauthorizedSockets: () => void;
}

/** Returns the in-memory server's `/sync/live` endpoint. Events arrive in a later task, as they do from a network. */
export function createSocketHub({ isOffline, findAccountId }: SocketHubOptions): SocketHub {
    const tokenByClient = new Map<SocketHandlers, string>();

    function closeSocket(client: SocketHandlers, code: number): void {
        tokenByClient.delete(client);
        setTimeout(() => client.onClose(code), 0);
    }

    function sendMessage(client: SocketHandlers, type: "ready" | "pull"): void {
        setTimeout(() => tokenByClient.has(client) && client.onMessage(JSON.stringify({ type })), 0);
    }

    function closeUnauthorizedSockets(): void {
        for (const [client, token] of tokenByClient) {
            if (!findAccountId(token)) {
                closeSocket(client, CLOSE_CODES.unauthorized);
            }
        }
    }

    return {
        openSocket: (client) => {
            const openTimeoutId = setTimeout(
                () => (isOffline() ? closeSocket(client, CLOSE_CODES.abnormal) : client.onOpen()),
                0,
            );
            return {
                send: (text) => {
                    tokenByClient.set(client, (JSON.parse(text) as { token: string }).token);
                    closeUnauthorizedSockets();
                    sendMessage(client, "ready");
                },
                close: () => {
                    clearTimeout(openTimeoutId);
                    closeSocket(client, CLOSE_CODES.normal);
                },
            };
        },
        announceChange: (sourceToken) => {
            for (const [client, token] of tokenByClient) {
                if (token !== sourceToken && findAccountId(token) === findAccountId(sourceToken)) {
                    sendMessage(client, "pull");
                }
            }
        },
        closeUnauthorizedSockets,
    };
}
