import { createDeviceCoverStore } from "./device-cover-store";

const mockFiles = new Map();
const mockDirectories = new Set();
const mockWriteFile = jest.fn((uri, bytes) => mockFiles.set(uri, bytes));

// An in-memory file system that throws where the iOS and Android modules do.
jest.mock("expo-file-system", () => {
    const assert = require("node:assert");

    class Directory {
        constructor(parent, name) {
            this.uri = `${parent.uri}/${name}`;
        }
        get exists() {
            return mockDirectories.has(this.uri);
        }
        create(options) {
            assert(!this.exists || options?.idempotent, "Directory exists");
            mockDirectories.add(this.uri);
        }
        list() {
            assert(this.exists, "Directory does not exist");
            return [...mockFiles.keys()].map((uri) => ({ name: uri.split("/").at(-1) }));
        }
    }

    class File {
        constructor(parent, name) {
            this.parentDirectory = parent;
            this.uri = `${parent.uri}/${name}`;
        }
        get exists() {
            return mockFiles.has(this.uri);
        }
        write(bytes) {
            assert(this.parentDirectory.exists, "Directory does not exist");
            mockWriteFile(this.uri, bytes);
        }
        rename(name) {
            const destination = new File(this.parentDirectory, name);
            assert(!destination.exists, "Destination exists");
            mockFiles.set(destination.uri, mockFiles.get(this.uri));
            this.delete();
        }
        delete() {
            assert(mockFiles.delete(this.uri), "File does not exist");
        }
        bytes() {
            assert(this.exists, "File does not exist");
            return Promise.resolve(mockFiles.get(this.uri));
        }
    }

    return { Directory, File, Paths: { document: { uri: "file:///documents" } } };
});
jest.mock("expo-crypto", () => ({
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: (algorithm, bytes) => require("node:crypto").webcrypto.subtle.digest(algorithm, bytes),
}));

const BYTES = Uint8Array.of(1, 2, 3);
const HASH = "039058c6f2c0cb492c533b0a4d14ef77cc0f78abccced5287d84a1a2011cfb81";
const PATH = `${HASH}.jpg`;

const store = createDeviceCoverStore();

beforeEach(() => {
    mockFiles.clear();
    mockDirectories.clear();
});

test("names a cover by its SHA-256, relative to the store", async () => {
    expect(await store.saveCover(BYTES)).toEqual({ coverHash: HASH, coverLocalPath: PATH });
});

test("reads back a saved cover", async () => {
    await store.saveCover(BYTES);

    expect(await store.readCover(PATH)).toEqual(BYTES);
});

test("resolves a path inside the document directory", async () => {
    await store.saveCover(BYTES);

    expect(await store.getCoverUri(PATH)).toBe(`file:///documents/covers/${PATH}`);
});

test("stores one file when the same cover is saved concurrently", async () => {
    await Promise.all([store.saveCover(BYTES), store.saveCover(BYTES)]);

    expect(await store.listCoverPaths()).toEqual([PATH]);
});

test("stores the whole cover when an interrupted write is retried", async () => {
    mockWriteFile.mockImplementationOnce((uri, bytes) => {
        mockFiles.set(uri, bytes.slice(0, 1));
        throw new Error("ENOSPC");
    });
    await expect(store.saveCover(BYTES)).rejects.toThrow("ENOSPC");

    await store.saveCover(BYTES);

    expect(await store.readCover(PATH)).toEqual(BYTES);
});

test("deletes a cover", async () => {
    await store.saveCover(BYTES);

    await store.deleteCover(PATH);

    expect(await store.listCoverPaths()).toEqual([]);
});

test.each([
    ["readCover", null],
    ["getCoverUri", null],
    ["deleteCover", undefined],
    ["listCoverPaths", []],
])("%s returns %p before any cover is saved", async (methodName, expectedResult) => {
    expect(await store[methodName](PATH)).toEqual(expectedResult);
});
