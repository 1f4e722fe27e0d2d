import { useState } from "react";

import { useServices } from "@/context/services-context";
import { useAction } from "@/hooks/library/use-action";
import { UserFacingError } from "@/models/user-facing-error";
import { createCoverJpeg } from "@/services/cover-image";
import type { StoredCover } from "@/services/cover-store";
import { deletePhoto, type Photo, type PhotoSource, pickPhoto } from "@/services/photo-picker";
import { IS_TEXT_RECOGNITION_AVAILABLE, recognizeTextLines } from "@/services/text-recognizer";
import { deduplicateLabels } from "@/utils/text";

export interface CoverPicker {
    pickCover: (source: PhotoSource) => void;
    isPending: boolean;
    /** True between choosing a photo and `onPicked`, when saving the form would miss the cover. */
    isStoringCover: boolean;
    isCameraDenied: boolean;
    /** The text on the photographed cover. Null until recognition has run, and after `clearLines`. */
    lines: string[] | null;
    clearLines: () => void;
}

async function recognizeCoverLines(photo: Photo): Promise<string[]> {
    try {
        return deduplicateLabels(await recognizeTextLines(photo));
    } catch (error) {
        throw new UserFacingError("The cover is set, but its text couldn't be read.", { cause: error });
    }
}

/**
 * Stores a photo as a cover and passes it to `onPicked`, then recognizes the text of a camera photo.
 * A cover that no book ends up referring to is deleted at the next launch.
 */
export function useCoverPicker(onPicked: (cover: StoredCover) => void): CoverPicker {
    const { coverStore } = useServices();
    const [isStoringCover, setIsStoringCover] = useState(false);
    const [isCameraDenied, setIsCameraDenied] = useState(false);
    const [lines, setLines] = useState<string[] | null>(null);

    async function applyPhoto(photo: Photo, source: PhotoSource): Promise<void> {
        setIsStoringCover(true);
        await createCoverJpeg(photo.uri)
            .then(coverStore.saveCover)
            .then(onPicked)
            .finally(() => setIsStoringCover(false));
        setLines(null);
        if (source === "camera" && IS_TEXT_RECOGNITION_AVAILABLE) {
            setLines(await recognizeCoverLines(photo));
        }
    }

    const { run, isPending } = useAction(async (source: PhotoSource) => {
        const result = await pickPhoto(source);
        setIsCameraDenied(result.status === "denied");
        if (result.status === "picked") {
            await applyPhoto(result.photo, source).finally(() => deletePhoto(result.photo.uri));
        }
    }, "Couldn't use that picture. Try another one.");

    return { pickCover: run, isPending, isStoringCover, isCameraDenied, lines, clearLines: () => setLines(null) };
}
