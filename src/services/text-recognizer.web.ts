import type { Photo } from "./photo-picker";

export const IS_TEXT_RECOGNITION_AVAILABLE: boolean = false;

/** Returns no lines: browsers have no on-device text recognition, and photos are never uploaded. */
export async function recognizeTextLines(_photo: Photo): Promise<string[]> {
    return [];
}
