import type { ServerTransport, Socket } from "@/services/server-transport";

import { getRetryDelay } from "./retry-delay";

const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open, and calls `onSyncNeeded` when it connects, when another device changes the library and when
 * `token` is refused. Returns the function that closes it.
 */
export function subscribeToLiveUpdates(
    transport: ServerTransport,
    token: string,
    onSyncNeeded: () => void,
): () => void {
    let socket: Socket;
    let failureCount = 0;
    let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let isUnsubscribed = false;

    function handleMessage(): void {
        failureCount = 0;
        onSyncNeeded();
    }

    function handleClose(code: number): void {
        if (isUnsubscribed) {
            return;
        }
        failureCount += 1;
        reconnectTimeoutId = setTimeout(openSocket, getRetryDelay(failureCount));
        if (code === UNAUTHORIZED_CLOSE_CODE) {
            onSyncNeeded();
        }
    }

    function openSocket(): void {
        socket = transport.openSocket("/sync/live", {
            // The token goes in a message, because URLs are logged.
            onOpen: () => socket.send(JSON.stringify({ type: "authenticate", token })),
            onMessage: handleMessage,
            onClose: handleClose,
        });
    }

    openSocket();
    return () => {
        isUnsubscribed = true;
        clearTimeout(reconnectTimeoutId);
        socket.close();
    };
}
