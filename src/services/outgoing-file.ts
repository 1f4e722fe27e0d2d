/** A file that leaves the app. String `content` is written as UTF-8. */
export interface OutgoingFile {
    /** A name with its extension and no directory separator. */
    fileName: string;
    mimeType: string;
    content: Uint8Array | string;
}
