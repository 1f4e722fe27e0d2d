import { shareFile } from "./file-sharing";
import type { OutgoingFile } from "./outgoing-file";

/** Downloads `file`. Always returns true, because a browser does not report a cancelled download. */
export async function saveFile(file: OutgoingFile): Promise<boolean> {
    await shareFile(file);
    return true;
}
