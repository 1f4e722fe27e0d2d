import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library";

import type { OutgoingFile } from "./outgoing-file";
import { cacheOutgoingFile } from "./outgoing-file-cache";

/** False in a browser, where `saveImage` downloads the file. */
export const HAS_PHOTO_LIBRARY: boolean = true;

/** Adds `file` to Photos. Returns false when the add-only permission is denied. */
export async function saveImage(file: OutgoingFile): Promise<boolean> {
    // With `writeOnly` and no granular permissions, no read access is requested. Android 13 and later show no prompt.
    const { granted } = await requestPermissionsAsync(true, []);
    if (granted) {
        await saveToLibraryAsync(cacheOutgoingFile(file));
    }
    return granted;
}
