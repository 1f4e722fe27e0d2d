import { ImageManipulator } from "expo-image-manipulator";
import { extractTextFromImage, isSupported } from "expo-text-extractor";

import { deletePhoto, type Photo } from "./photo-picker";

/** Wide enough for the small print of a full page; larger images only slow recognition down. */
const MAX_WIDTH_PIXELS = 2400;

export const IS_TEXT_RECOGNITION_AVAILABLE: boolean = isSupported;

/** Saves a copy with the EXIF orientation applied to its pixels, because the iOS recognizer ignores that tag. */
async function saveUprightCopy(photo: Photo): Promise<Photo> {
    const context = ImageManipulator.manipulate(photo.uri);
    try {
        if (photo.width > MAX_WIDTH_PIXELS) {
            context.resize({ width: MAX_WIDTH_PIXELS });
        }
        const image = await context.renderAsync();
        return await image.saveAsync().finally(() => image.release());
    } finally {
        context.release();
    }
}

/** Returns one entry per printed line in `photo`, recognized on the device. The caller still owns `photo`. */
export async function recognizeTextLines(photo: Photo): Promise<string[]> {
    const uprightCopy = await saveUprightCopy(photo);
    try {
        // iOS returns single lines, and Android returns blocks whose lines are separated by "\n".
        const blocks = await extractTextFromImage(uprightCopy.uri);
        return blocks
            .flatMap((block) => block.split("\n"))
            .map((line) => line.trim())
            .filter((line) => line !== "");
    } finally {
        deletePhoto(uprightCopy.uri);
    }
}
