import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { OutgoingFile } from "@/services/outgoing-file";

/** Opens the system share sheet with the file. Resolves when the sheet closes, whether or not a target was chosen. */
export async function shareFile({ fileName, mimeType, content }: OutgoingFile): Promise<void> {
    // An Android target may read the file after the sheet has closed, so it is deleted by the next share instead.
    const directory = new Directory(Paths.cache, "outgoing");
    if (directory.exists) {
        directory.delete();
    }
    directory.create();

    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
