import { getDocumentAsync } from "expo-document-picker";

import { pickFile } from "./file-picker";

const mockCachedFile = { size: 2, bytes: async () => new Uint8Array([1, 2]), delete: jest.fn() };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockCachedFile) }));

beforeEach(() => {
    mockCachedFile.delete.mockClear();
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "a.csv", uri: "file:///cache/a.csv" }] });
});

test("offers files of every MIME type", async () => {
    await pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("returns null when the reader cancels", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickFile()).toBeNull();
});

test("deletes the cached copy after reading it", async () => {
    const file = await pickFile();

    expect(await file.readBytes()).toEqual(new Uint8Array([1, 2]));
    expect(mockCachedFile.delete).toHaveBeenCalledTimes(1);
});
