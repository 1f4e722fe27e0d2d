import { fromByteArray, toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { deletePhoto } from "./photo-picker";

const MAX_COVER_WIDTH = 600;
const MAX_COVER_HEIGHT = 900;
const JPEG_QUALITY = 0.85;

/**
 * Returns `source`, an image's URI or its encoded bytes, as a JPEG within 600×900. A smaller image is not enlarged.
 * Rejects when `source` cannot be decoded.
 */
export async function createCoverJpeg(source: string | Uint8Array): Promise<Uint8Array> {
    // Image decoders read the format from the bytes, so the media type need not match them.
    const uri = typeof source === "string" ? source : `data:image/jpeg;base64,${fromByteArray(source)}`;
    const context = ImageManipulator.manipulate(uri);
    try {
        const originalImage = await context.renderAsync();
        const { width, height } = originalImage;
        originalImage.release();

        const scale = Math.min(MAX_COVER_WIDTH / width, MAX_COVER_HEIGHT / height);
        if (scale < 1) {
            const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale));
            context.resize({ width: scaleSide(width), height: scaleSide(height) });
        }
        const image = await context.renderAsync();
        const file = await image
            .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
            .finally(() => image.release());
        deletePhoto(file.uri);
        return toByteArray(file.base64 as string);
    } finally {
        context.release();
    }
}
