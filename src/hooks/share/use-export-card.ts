import { setStringAsync } from "expo-clipboard";
import type { RefObject } from "react";
import type { View } from "react-native";

import { useLibrary } from "@/context/library-context";
import { useServices } from "@/context/services-context";
import { type Action, useAction } from "@/hooks/library/use-action";
import { CARD_IMAGE_SIZES, type CardOptions } from "@/models/card-options";
import type { CardKind } from "@/models/share-card";
import { shareFile } from "@/services/file-sharing";
import { saveImage } from "@/services/photo-library";
import { capturePng } from "@/services/view-capture";
import { saveCardOptions } from "@/storage/share/card-options-storage";

export interface CardExport {
    /** The view that draws the card at the image's pixel size. */
    surfaceRef: RefObject<View | null>;
    kind: CardKind;
    options: CardOptions;
    caption: string;
    onCaptionCopied: (caption: string) => void;
}

export type ExportDestination = "photos" | "shareSheet";

export interface ExportResult {
    outcome: "saved" | "denied" | "shared";
    isCaptionCopied: boolean;
}

/** Returns the action that copies `caption`, unless it is blank, and sends the card's image to a destination. */
export function useExportCard(cardExport: CardExport): Action<ExportDestination, ExportResult> {
    const { surfaceRef, kind, options, caption, onCaptionCopied } = cardExport;
    const { database } = useLibrary();
    const { clock } = useServices();

    async function exportCard(destination: ExportDestination): Promise<ExportResult> {
        // A browser allows a clipboard write only straight after the tap, so it comes before the capture.
        const isCaptionCopied = caption.trim() !== "" && (await setStringAsync(caption));
        if (isCaptionCopied) {
            onCaptionCopied(caption);
        }
        const file = {
            // Android's MediaStore refuses a display name after 32 files have used it.
            fileName: `deckle-${kind}-${options.format}-${clock.getTime()}.png`,
            mimeType: "image/png",
            content: await capturePng(surfaceRef, CARD_IMAGE_SIZES[options.format]),
        };
        await database.write((transaction) => saveCardOptions(transaction, kind, options));

        if (destination === "shareSheet") {
            await shareFile(file);
            return { outcome: "shared", isCaptionCopied };
        }
        return { outcome: (await saveImage(file)) ? "saved" : "denied", isCaptionCopied };
    }

    return useAction(exportCard, "Couldn't save the card. Try again.");
}
