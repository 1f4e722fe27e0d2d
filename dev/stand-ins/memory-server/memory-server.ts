import type { Account } from "@/api/account-api";
import type { ServerTransport } from "@/services/server-transport";

import { type AuthOptions, createAuth } from "./auth";
import { readUploadedCover } from "./cover-upload";
import { HttpError } from "./errors";
import { createLibrary, pullRecords, pushRecords, type ServerLibrary, verifyCheckpoint } from "./library";
import { createSocketHub } from "./sockets";

export interface ServerSwitches {
    delayMs: number;
    isOffline: boolean;
    /** Refuses every token with 401. */
    isUnauthorized: boolean;
}

export interface MemoryServer extends ServerTransport {
    /** Changes take effect from the next request. */
    switches: ServerSwitches;
    /** Copies every account's library. Returns the function that restores the copy. */
    createBackup: () => () => void;
}

interface MemoryServerOptions extends AuthOptions {
    computeSha256: (bytes: Uint8Array) => Promise<string>;
}

function createJsonResponse(body: unknown, status = 200): Response {
    const headers = { "Content-Type": "application/json", "Cache-Control": "no-store" };
    return new Response(JSON.stringify(body), { status, headers });
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener("abort", () => reject(new Error("Request aborted")));
    });
}

function copyLibraries(libraries: ReadonlyMap<string, ServerLibrary>): Map<string, ServerLibrary> {
    return new Map([...libraries].map(([accountId, library]) => [accountId, createLibrary(library)]));
}

/** Returns a transport that serves the sign-in, sync, cover and account routes from memory. It has no catalog. */
export function createMemoryServer(options: MemoryServerOptions): MemoryServer {
    const { clock, createId, computeSha256 } = options;
    const switches: ServerSwitches = { delayMs: 0, isOffline: false, isUnauthorized: false };
    const auth = createAuth(options);
    const sockets = createSocketHub({
        isOffline: () => switches.isOffline,
        findAccountId: (token) => findAccount(token)?.id,
    });
    let libraryByAccountId = new Map<string, ServerLibrary>();

    function findAccount(token: string): Account | undefined {
        return switches.isUnauthorized ? undefined : auth.findAccount(token);
    }

    async function handleAuthorizedRequest(request: Request, { pathname, searchParams }: URL): Promise<Response> {
        const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
        const account = findAccount(token);
        if (!account) {
            throw new HttpError("unauthorized");
        }
        const library = libraryByAccountId.get(account.id) ?? createLibrary();
        libraryByAccountId.set(account.id, library);
        const coverKey = `${pathname} ${searchParams.get("hash")}`;

        switch (`${request.method} ${pathname.replace(/^\/covers\/.+/, "/covers/{bookId}")}`) {
            case "GET /sync/pull":
                return createJsonResponse(pullRecords(library, searchParams, clock.getTime()));
            case "POST /sync/push": {
                const body = await request.json();
                const previousSequenceNumber = library.lastSequenceNumber;
                const response = pushRecords(library, body, { checkpoint: createId(), serverTime: clock.getTime() });
                if (library.lastSequenceNumber > previousSequenceNumber) {
                    sockets.announceChange(token);
                }
                return createJsonResponse(response);
            }
            case "GET /covers/{bookId}": {
                const bytes = library.coverBytesByKey.get(coverKey);
                if (!bytes) {
                    throw new HttpError("cover_not_found");
                }
                return new Response(bytes, { headers: { "Content-Type": "image/jpeg" } });
            }
            case "PUT /covers/{bookId}": {
                const bytes = await readUploadedCover(request);
                if ((await computeSha256(bytes)) !== searchParams.get("hash")) {
                    throw new HttpError("cover_hash_mismatch");
                }
                verifyCheckpoint(library, searchParams.get("checkpoint"));
                const checkpoint = createId();
                library.checkpoints.push(checkpoint);
                library.coverBytesByKey.set(coverKey, bytes);
                sockets.announceChange(token);
                return createJsonResponse({ checkpoint });
            }
            case "DELETE /auth/session":
                auth.revokeToken(token);
                sockets.closeUnauthorizedSockets();
                break;
            case "DELETE /account":
                auth.deleteAccount(account);
                libraryByAccountId.delete(account.id);
                sockets.closeUnauthorizedSockets();
                break;
            default:
                throw new HttpError("not_found");
        }
        return new Response(null, { status: 204 });
    }

    async function handleRequest(request: Request): Promise<Response> {
        const url = new URL(request.url);
        switch (`${request.method} ${url.pathname}`) {
            case "POST /auth/code":
                return createJsonResponse(auth.sendCode(await request.json()));
            case "POST /auth/session":
                return createJsonResponse(auth.signIn(await request.json()));
            default:
                return handleAuthorizedRequest(request, url);
        }
    }

    return {
        baseUrl: "http://memory-server.invalid",
        switches,
        fetch: async (request) => {
            if (switches.delayMs > 0) {
                await waitUnlessAborted(switches.delayMs, request.signal);
            }
            if (switches.isOffline) {
                throw new TypeError("Network request failed");
            }
            try {
                return await handleRequest(request);
            } catch (error) {
                if (error instanceof HttpError) {
                    return createJsonResponse(error.body, error.status);
                }
                throw error;
            }
        },
        openSocket: (_path, handlers) => sockets.openSocket(handlers),
        createBackup: () => {
            const backup = copyLibraries(libraryByAccountId);
            return () => {
                libraryByAccountId = copyLibraries(backup);
            };
        },
    };
}
