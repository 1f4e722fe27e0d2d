import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/services-context";
import { playHaptic } from "@/services/haptics";
import { isValidIsbn13 } from "@/utils/isbn";

export const SCAN_COOLDOWN_MS = 2000;

export interface BarcodeHandler {
    handleBarcode: (barcode: { data: string }) => void;
    /** True when the last barcode seen was not an ISBN. */
    hasNonIsbnBarcode: boolean;
}

/** Turns the camera's events, which repeat for every frame that shows a barcode, into one `onIsbn` call per scan. */
export function useBarcodeHandler(onIsbn: (isbn13: string) => void): BarcodeHandler {
    const { clock } = useServices();
    const isFocused = useIsFocused();
    const cooldownStartTime = useRef<number | null>(null);
    const [hasNonIsbnBarcode, setHasNonIsbnBarcode] = useState(false);

    // On returning to the scanner, the previous book may still be in front of the camera.
    useEffect(() => {
        if (isFocused && cooldownStartTime.current !== null) {
            cooldownStartTime.current = clock.getTime();
        }
    }, [isFocused, clock]);

    function handleBarcode({ data }: { data: string }): void {
        if (cooldownStartTime.current !== null && clock.getTime() - cooldownStartTime.current < SCAN_COOLDOWN_MS) {
            return;
        }
        const isIsbn = isValidIsbn13(data);
        setHasNonIsbnBarcode(!isIsbn);
        if (isIsbn) {
            cooldownStartTime.current = clock.getTime();
            playHaptic();
            onIsbn(data);
        }
    }

    return { handleBarcode, hasNonIsbnBarcode };
}
