export interface SocketHandlers {
    onOpen: () => void;
    onMessage: (text: string) => void;
    onClose: (code: number) => void;
}

export interface Socket {
    send: (text: string) => void;
    close: () => void;
}

/** The only way by which the app reaches a network. */
export interface ServerTransport {
    /** The API's origin and path prefix, without a trailing slash. */
    baseUrl: string;
    fetch: (request: Request) => Promise<Response>;
    /** Opens a WebSocket to `path`, which starts with a slash. */
    openSocket: (path: string, handlers: SocketHandlers) => Socket;
}

/** Returns the HTTP and WebSocket transport for the server at `apiUrl`. */
export function createNetworkTransport(apiUrl: string): ServerTransport {
    const baseUrl = apiUrl.replace(/\/$/, "");
    return {
        baseUrl,
        fetch: (request) => fetch(request),
        openSocket: (path, { onOpen, onMessage, onClose }) => {
            const socket = new WebSocket(`${baseUrl.replace(/^http/, "ws")}${path}`);
            socket.onopen = onOpen;
            socket.onmessage = (event) => onMessage(String(event.data));
            socket.onclose = (event) => onClose(event.code);
            return socket;
        },
    };
}
