import type { ReactNode } from "react";

import { BarcodeScanner } from "@/components/add-book/BarcodeScanner";
import { Screen } from "@/components/ui/Screen";
import { useOpenIsbn } from "@/hooks/add-book/use-open-isbn";

export default function ScanBarcodeScreen(): ReactNode {
    const openIsbn = useOpenIsbn();
    return (
        <Screen title="Scan barcode">
            <BarcodeScanner onIsbn={openIsbn} />
        </Screen>
    );
}
