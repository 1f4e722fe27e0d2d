import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { saveFile } from "./file-saving";
import { shareFile } from "./file-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { fileName: "backup.zip", mimeType: "application/zip", content: Uint8Array.of(1, 2, 3) };
const CACHED_URI = "file:///mock/cache/outgoing/backup.zip";
// The native classes that expo-file-system's File and Directory extend.
const nativeFile = Object.getPrototypeOf(File.prototype);

let writeFile;

beforeEach(() => {
    jest.restoreAllMocks();
    writeFile = jest.spyOn(nativeFile, "write");
});

test("shareFile shares a copy in the cache directory", async () => {
    await shareFile(FILE);

    expect(writeFile).toHaveBeenCalledWith(FILE.content);
    expect(shareAsync).toHaveBeenCalledWith(CACHED_URI, { mimeType: "application/zip", dialogTitle: "backup.zip" });
});

if (Platform.OS === "ios") {
    test("saveFile offers the cached copy in the share sheet", async () => {
        jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });

        expect(await saveFile(FILE)).toBe(true);
        expect(Share.share).toHaveBeenCalledWith({ url: CACHED_URI });
    });
} else {
    function mockChosenDirectory() {
        const createFile = jest.fn(() => new File("content://documents/backup.zip"));
        jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({ createFile });
        return createFile;
    }

    test("saveFile writes a new file in the chosen directory", async () => {
        const createFile = mockChosenDirectory();

        expect(await saveFile(FILE)).toBe(true);
        expect(createFile).toHaveBeenCalledWith("backup.zip", "application/zip");
        expect(writeFile).toHaveBeenCalledWith(FILE.content);
    });

    test("saveFile leaves no partial file when the write fails", async () => {
        mockChosenDirectory();
        const deleteFile = jest.spyOn(nativeFile, "delete");
        writeFile.mockImplementation(() => {
            throw new Error("ENOSPC");
        });

        await expect(saveFile(FILE)).rejects.toThrow("ENOSPC");
        expect(deleteFile).toHaveBeenCalledTimes(1);
    });
}
