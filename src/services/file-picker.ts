import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedFile {
    name: string;
    /** The length in bytes, known before the file is read. */
    size: number;
    /** Returns the content. Call it once: it deletes the picker's copy in the cache directory. */
    readBytes: () => Promise<Uint8Array>;
}

/** Opens the system file picker. Returns null when the reader cancels. */
export async function pickFile(): Promise<PickedFile | null> {
    // Providers report many MIME types for the same CSV or zip, so any filter would hide valid files.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
        return null;
    }

    const cachedFile = new File(asset.uri);
    return {
        name: asset.name,
        size: cachedFile.size,
        readBytes: async () => {
            try {
                return await cachedFile.bytes();
            } finally {
                cachedFile.delete();
            }
        },
    };
}
