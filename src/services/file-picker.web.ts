import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./file-picker";

/** Opens the browser's file chooser. Returns null when the reader cancels. */
export async function pickFile(): Promise<PickedFile | null> {
    const result = await getDocumentAsync({ type: "*/*", base64: false });
    const file = result.assets?.[0]?.file;
    if (!file) {
        return null;
    }
    return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
