import { shareAsync } from "expo-sharing";

import type { OutgoingFile } from "./outgoing-file";
import { cacheOutgoingFile } from "./outgoing-file-cache";

/** Opens the system share sheet with `file`. Resolves when the sheet closes, whether or not a target was chosen. */
export async function shareFile(file: OutgoingFile): Promise<void> {
    await shareAsync(cacheOutgoingFile(file), { mimeType: file.mimeType, dialogTitle: file.fileName });
}
