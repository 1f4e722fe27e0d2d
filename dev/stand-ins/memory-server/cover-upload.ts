import { HttpError } from "./errors";

const MAX_COVER_BYTES = 2 * 1024 * 1024;
const MAX_PART_HEADER_BYTES = 512;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const HEADER_TERMINATOR = "\r\n\r\n";

/** Returns the JPEG in the single-part multipart body of `request`. React Native's Request cannot parse multipart. */
export async function readUploadedCover(request: Request): Promise<Uint8Array<ArrayBuffer>> {
    const boundary = request.headers.get("Content-Type")?.split("boundary=")[1];
    const body = new Uint8Array(await request.arrayBuffer());
    const headerText = String.fromCharCode(...body.subarray(0, MAX_PART_HEADER_BYTES));
    const startIndex = headerText.indexOf(HEADER_TERMINATOR) + HEADER_TERMINATOR.length;
    const bytes = body.slice(startIndex, -`\r\n--${boundary}--\r\n`.length);

    if (bytes.length > MAX_COVER_BYTES) {
        throw new HttpError("payload_too_large");
    }
    if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new HttpError("unsupported_cover_type");
    }
    return bytes;
}
