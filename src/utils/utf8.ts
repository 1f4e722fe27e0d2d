/** Decodes `bytes` as UTF-8 without a leading byte order mark. Throws a TypeError on an invalid sequence. */
export function decodeUtf8(bytes: Uint8Array): string {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
}
