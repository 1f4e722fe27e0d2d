import type { OutgoingFile } from "@/services/outgoing-file";

// The browser reads the object URL after `click` returns.
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the file. */
export function shareFile({ fileName, mimeType, content }: OutgoingFile): Promise<void> {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
}
