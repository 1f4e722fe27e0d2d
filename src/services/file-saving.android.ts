import { Directory } from "expo-file-system";

import type { OutgoingFile } from "./outgoing-file";

async function pickDirectory(): Promise<Directory | null> {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") {
            return null;
        }
        throw error;
    }
}

/** Writes the file to a directory that the reader chooses. Returns false when the reader cancels. */
export async function saveFile({ fileName, mimeType, content }: OutgoingFile): Promise<boolean> {
    const directory = await pickDirectory();
    if (!directory) {
        return false;
    }
    // The storage provider numbers a name that is taken, so an earlier file is never overwritten.
    const file = directory.createFile(fileName, mimeType);
    try {
        file.write(content);
    } catch (error) {
        file.delete();
        throw error;
    }
    return true;
}
