import type { ReactNode } from "react";

import type { BarcodeScannerProps } from "./BarcodeScanner";
import { IsbnEntry } from "./IsbnEntry";
import { NoticeCard } from "@/components/ui/NoticeCard";

/** Takes a typed ISBN, because expo-camera's browser scanner downloads its decoder from a third party. */
export function BarcodeScanner({ onIsbn }: BarcodeScannerProps): ReactNode {
    return (
        <IsbnEntry autoFocus onIsbn={onIsbn}>
            <NoticeCard
                icon="phone-portrait-outline"
                title="Camera scanning is in the phone app"
                message="Here you can type or paste the ISBN."
            />
        </IsbnEntry>
    );
}
