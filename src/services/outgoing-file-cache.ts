import { Directory, File, Paths } from "expo-file-system";

import type { OutgoingFile } from "./outgoing-file";

/** Writes the file to the cache directory for a share sheet, and returns its URI. */
export function cacheOutgoingFile({ fileName, content }: OutgoingFile): string {
    // An Android target may read the file after the sheet has closed, so it is deleted by the next share instead.
    const directory = new Directory(Paths.cache, "outgoing");
    if (directory.exists) {
        directory.delete();
    }
    directory.create();

    const file = new File(directory, fileName);
    file.write(content);
    return file.uri;
}
